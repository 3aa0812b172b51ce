import {
  MAX_MONTH_DAY_COUNT,
  MIN_MONTH_DAY_COUNT,
  toMonthIndex,
  type HijriMonth,
} from '@remembrance/content/hijri/month-run';

import { addCivilDays, fromEpochDay, type CivilDate } from './civil-date';
import {
  createHijriCalendar,
  fromHijriDate,
  RAMADAN,
  SHAWWAL,
  toHijriDate,
  type HijriCalendar,
} from './hijri';
import type { Announcement, HijriSettings } from './hijri-settings';

const SIGHTED_MONTHS = [
  { name: 'ramadan', month: RAMADAN },
  { name: 'eid', month: SHAWWAL },
] as const;

/** The start of Ramadan or Shawwal, which the app asks the user about. */
export interface Sighting extends HijriMonth {
  name: 'ramadan' | 'eid';
  /** The day after the 29th of the previous month. */
  earlyStartDate: CivilDate;
  lateStartDate: CivilDate;
  /** Whichever of the two was announced, or else is predicted. */
  startDate: CivilDate;
  isAnnounced: boolean;
}

/** Returns the start of `month` after a month of 29 days, and after one of 30. */
function getSightingStartDates(month: HijriMonth, hijriCalendar: HijriCalendar): [CivilDate, CivilDate] {
  const previousStart = hijriCalendar.getMonthStart(toMonthIndex(month) - 1);
  return [
    fromEpochDay(previousStart + MIN_MONTH_DAY_COUNT),
    fromEpochDay(previousStart + MAX_MONTH_DAY_COUNT),
  ];
}

/** Returns the announced start of `month`, or else both dates that a sighting can give. */
export function listPossibleStartDates(month: HijriMonth, hijriCalendar: HijriCalendar): CivilDate[] {
  return hijriCalendar.isAnnounced(month)
    ? [fromHijriDate({ ...month, day: 1 }, hijriCalendar)]
    : getSightingStartDates(month, hijriCalendar);
}

export function listSightings(year: number, hijriCalendar: HijriCalendar): Sighting[] {
  return SIGHTED_MONTHS.map(({ name, month }) => {
    const [earlyStartDate, lateStartDate] = getSightingStartDates({ year, month }, hijriCalendar);
    const startDate = fromHijriDate({ year, month, day: 1 }, hijriCalendar);
    const isAnnounced = hijriCalendar.isAnnounced({ year, month });
    return { name, year, month, earlyStartDate, lateStartDate, startDate, isAnnounced };
  });
}

/** Returns the sighting that has `date` as one of its two start dates, or null. */
export function findSighting(date: CivilDate, hijriCalendar: HijriCalendar): Sighting | null {
  const { year, day } = toHijriDate(date, hijriCalendar);
  if (day > 2 && day < MAX_MONTH_DAY_COUNT) return null;
  return (
    listSightings(year, hijriCalendar).find(
      ({ earlyStartDate, lateStartDate }) => date === earlyStartDate || date === lateStartDate,
    ) ?? null
  );
}

/** Returns `settings.hijriAnnouncements` without that of `month` under the current calendar. */
export function removeAnnouncement(settings: HijriSettings, month: HijriMonth): Announcement[] {
  return settings.hijriAnnouncements.filter(
    (announcement) =>
      announcement.calendarId !== settings.hijriCalendarId ||
      toMonthIndex(announcement) !== toMonthIndex(month),
  );
}

/** Returns the announcements under which `month` starts on `startDate`, without older ones that contradict it. */
export function addAnnouncement(
  settings: HijriSettings,
  { year, month }: HijriMonth,
  startDate: CivilDate,
): Announcement[] {
  const calendarId = settings.hijriCalendarId;
  const hijriAnnouncements = [
    ...removeAnnouncement(settings, { year, month }),
    { calendarId, year, month, startDate: addCivilDays(startDate, settings.hijriOffset) },
  ];
  const { isAnnounced } = createHijriCalendar({ ...settings, hijriAnnouncements });
  return hijriAnnouncements.filter(
    (announcement) => announcement.calendarId !== calendarId || isAnnounced(announcement),
  );
}

/** Returns the dates to which the user can correct the start of `month`: those within a day of its prediction. */
export function listCorrectionDates(settings: HijriSettings, month: HijriMonth): CivilDate[] {
  const hijriCalendar = createHijriCalendar({
    ...settings,
    hijriAnnouncements: removeAnnouncement(settings, month),
  });
  const predictedDate = fromHijriDate({ ...month, day: 1 }, hijriCalendar);
  const dates = [-1, 0, 1].map((dayCount) => addCivilDays(predictedDate, dayCount));
  // The user's answer is further away if it relied on an answer that has since been removed.
  return [...new Set([...dates, fromHijriDate({ ...month, day: 1 }, createHijriCalendar(settings))])].sort();
}
