import type { CivilDate } from '../calendar/civil-date';
import type { PrayerName } from '../prayer/prayer-times';
import { mergeListsById } from '../storage/merge-lists';
import { mergeFields, mergeValues } from '../storage/merge-values';

export const PRAYER_STATUSES = ['onTime', 'congregation', 'madeUp', 'missed'] as const;

/** "owed" is a day of Ramadan to make up. "notOwed" is a paused day of Ramadan that the user chose not to count. */
export const FAST_STATUSES = ['fasted', 'makeUp', 'owed', 'notOwed'] as const;

export const OPTIONAL_PRAYERS = ['sunnah', 'witr', 'tarawih'] as const;
export const RECORDED_ROUTINES = ['morning', 'evening', 'after-prayer', 'sleep'] as const;

/** Each is either done on a day or unknown. */
export const ACTIVITIES = [...OPTIONAL_PRAYERS, ...RECORDED_ROUTINES] as const;

export type PrayerStatus = (typeof PRAYER_STATUSES)[number];
export type FastStatus = (typeof FAST_STATUSES)[number];
export type OptionalPrayer = (typeof OPTIONAL_PRAYERS)[number];
type RecordedRoutine = (typeof RECORDED_ROUTINES)[number];
export type Activity = (typeof ACTIVITIES)[number];

/** Has no instant, so no change of time zone or of the prayer times can move a record. */
export interface JournalDay {
  /** The date whose timetable lists the prayers, also for an Isha after midnight. */
  date: CivilDate;
  /** A prayer without a status is unknown, not missed. */
  prayers: Partial<Record<PrayerName, PrayerStatus>>;
  fast?: FastStatus;
  activities: Activity[];
  readPageCount: number;
  revisedPageCount: number;
  isPaused: boolean;
}

export function createEmptyDay(date: CivilDate): JournalDay {
  return { date, prayers: {}, activities: [], readPageCount: 0, revisedPageCount: 0, isPaused: false };
}

export function setMembership<Item>(items: Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter((candidate) => candidate !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

export function setActivity(day: JournalDay, activity: Activity, isDone: boolean): JournalDay {
  return { ...day, activities: setMembership(day.activities, activity, isDone) };
}

export function listRoutines({ activities }: JournalDay): RecordedRoutine[] {
  return RECORDED_ROUTINES.filter((routine) => activities.includes(routine));
}

export function isFasted(status: FastStatus | undefined): boolean {
  return status === 'fasted' || status === 'makeUp';
}

export function isPrayed(status: PrayerStatus | undefined): boolean {
  return status !== undefined && status !== 'missed';
}

/** Where both sides have changed a status, `local` has priority, unless only `remote` has the prayer as prayed. */
export function mergeDays(
  local: JournalDay,
  remote: JournalDay,
  base = createEmptyDay(local.date),
): JournalDay {
  return {
    date: local.date,
    prayers: mergeFields(local.prayers, remote.prayers, base.prayers, (localStatus, remoteStatus) =>
      isPrayed(localStatus) ? localStatus : remoteStatus,
    ),
    fast: mergeValues(local.fast, remote.fast, base.fast),
    activities: mergeListsById(local.activities, remote.activities, (activity) => activity, base.activities),
    // Both sides can include the same pages, so a sum would grow with each merge.
    readPageCount: mergeValues(local.readPageCount, remote.readPageCount, base.readPageCount, Math.max),
    revisedPageCount: mergeValues(
      local.revisedPageCount,
      remote.revisedPageCount,
      base.revisedPageCount,
      Math.max,
    ),
    isPaused: mergeValues(local.isPaused, remote.isPaused, base.isPaused),
  };
}
