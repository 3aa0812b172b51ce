import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import type { HijriCalendar } from '../calendar/hijri';
import { sumBy } from '../math/statistics';
import type { PrayerReference } from '../notifications/notification-request';
import { PRAYER_NAMES } from '../prayer/prayer-times';
import { isFasted, isPrayed, listRoutines, type JournalDay, type OptionalPrayer } from './journal-day';

export const TOTAL_NAMES = [
  'fastCount',
  'prayedCount',
  'congregationCount',
  'tarawihCount',
  'pageCount',
  'routineCount',
] as const;

export type JournalTotals = Record<(typeof TOTAL_NAMES)[number] | 'completeDayCount', number>;

/** `latestPrayer` is the latest prayer whose time has begun. */
export function hasPrayerBegun({ date, prayer }: PrayerReference, latestPrayer: PrayerReference): boolean {
  return date === latestPrayer.date
    ? PRAYER_NAMES.indexOf(prayer) <= PRAYER_NAMES.indexOf(latestPrayer.prayer)
    : date < latestPrayer.date;
}

export function isSamePrayer(first: PrayerReference | null, second: PrayerReference): boolean {
  return first?.date === second.date && first.prayer === second.prayer;
}

/** Tarawih is prayed on the evening before each day of Ramadan. */
export function isOptionalPrayerOffered(
  prayer: OptionalPrayer,
  date: CivilDate,
  hijriCalendar: HijriCalendar,
): boolean {
  return prayer !== 'tarawih' || getRamadanCertainty(addCivilDays(date, 1), hijriCalendar) !== 'no';
}

export function countPrayed({ prayers }: JournalDay): number {
  return Object.values(prayers).filter(isPrayed).length;
}

/** Leaves out paused days. */
export function calculateTotals(days: JournalDay[]): JournalTotals {
  const sumDays = (countDay: (day: JournalDay) => number): number =>
    sumBy(days, (day) => (day.isPaused ? 0 : countDay(day)));
  return {
    fastCount: sumDays(({ fast }) => Number(isFasted(fast))),
    prayedCount: sumDays(countPrayed),
    congregationCount: sumDays(
      ({ prayers }) => Object.values(prayers).filter((status) => status === 'congregation').length,
    ),
    tarawihCount: sumDays(({ activities }) => Number(activities.includes('tarawih'))),
    pageCount: sumDays((day) => day.readPageCount + day.revisedPageCount),
    routineCount: sumDays((day) => listRoutines(day).length),
    completeDayCount: sumDays((day) => Number(countPrayed(day) === PRAYER_NAMES.length)),
  };
}

/**
 * Counts the prayers that have begun or are logged. A paused day and a day without any log are left out. On
 * `partlyPausedDates`, only logged prayers count.
 */
export function countDuePrayers(
  days: JournalDay[],
  latestPrayer: PrayerReference,
  partlyPausedDates: CivilDate[],
): number {
  const isDue = (reference: PrayerReference): boolean =>
    !partlyPausedDates.includes(reference.date) && hasPrayerBegun(reference, latestPrayer);
  return days
    .filter(({ isPaused, prayers }) => !isPaused && Object.values(prayers).some(Boolean))
    .flatMap(({ date, prayers }) =>
      PRAYER_NAMES.filter((prayer) => prayers[prayer] ?? isDue({ date, prayer })),
    ).length;
}
