import { getMonthRange } from '../calendar/calendar-month';
import type { CivilDate, DateParts } from '../calendar/civil-date';
import { fromHijriDate, RAMADAN, toHijriDate } from '../calendar/hijri';

export type OccasionName =
  'ashura' | 'ramadanStart' | 'eidAlFitr' | 'arafah' | 'eidAlAdha' | 'tashriq' | 'whiteDays';

interface OccasionRule {
  name: OccasionName;
  month: number;
  firstDay: number;
  lastDay: number;
}

export interface Occasion {
  name: OccasionName;
  firstDate: CivilDate;
  lastDate: CivilDate;
}

const MUHARRAM = 1;
const SHAWWAL = 10;
const DHUL_HIJJAH = 12;
const MONTHS_WITH_THREE_WHITE_DAYS = [1, 2, 3, 4, 5, 6, 7, 8, 10, 11];

export const FIRST_OF_LAST_TEN_NIGHTS = 21;

/** No two rules share a day. Ramadan has no white days, because they are voluntary fasts. */
const OCCASION_RULES: OccasionRule[] = [
  { name: 'ashura', month: MUHARRAM, firstDay: 10, lastDay: 10 },
  { name: 'ramadanStart', month: RAMADAN, firstDay: 1, lastDay: 1 },
  { name: 'eidAlFitr', month: SHAWWAL, firstDay: 1, lastDay: 1 },
  { name: 'arafah', month: DHUL_HIJJAH, firstDay: 9, lastDay: 9 },
  { name: 'eidAlAdha', month: DHUL_HIJJAH, firstDay: 10, lastDay: 10 },
  { name: 'tashriq', month: DHUL_HIJJAH, firstDay: 11, lastDay: 13 },
  // 13 Dhul-Hijjah is a day of Tashriq, on which fasting is not allowed.
  { name: 'whiteDays', month: DHUL_HIJJAH, firstDay: 14, lastDay: 15 },
  ...MONTHS_WITH_THREE_WHITE_DAYS.map((month): OccasionRule => ({
    name: 'whiteDays',
    month,
    firstDay: 13,
    lastDay: 15,
  })),
];

export function getOccasionName({ month, day }: DateParts): OccasionName | null {
  const rule = OCCASION_RULES.find(
    (candidate) => candidate.month === month && candidate.firstDay <= day && day <= candidate.lastDay,
  );
  return rule?.name ?? null;
}

/**
 * Returns the number, from 21 to 30, of the night of Ramadan that starts at the Maghrib of a Hijri date, or
 * null outside the last ten nights. A night belongs to the day that follows it.
 */
export function getLastTenNightNumber({ year, month, day }: DateParts): number | null {
  const nightNumber = day + 1;
  if (month !== RAMADAN || nightNumber < FIRST_OF_LAST_TEN_NIGHTS) return null;
  const { dayCount } = getMonthRange({ calendar: 'hijri', year, month }, 0);
  return nightNumber <= dayCount ? nightNumber : null;
}

/** Returns the current or next occurrence of each occasion, soonest first. */
export function listComingOccasions(today: CivilDate, hijriOffset: number): Occasion[] {
  const currentYear = toHijriDate(today, hijriOffset).year;
  const occasions = [currentYear, currentYear + 1]
    .flatMap((year) =>
      OCCASION_RULES.map(({ name, month, firstDay, lastDay }) => ({
        name,
        firstDate: fromHijriDate({ year, month, day: firstDay }, hijriOffset),
        lastDate: fromHijriDate({ year, month, day: lastDay }, hijriOffset),
      })),
    )
    .filter(({ lastDate }) => lastDate >= today)
    .sort((first, second) => (first.firstDate < second.firstDate ? -1 : 1));
  return occasions.filter((occasion) => occasion === occasions.find(({ name }) => name === occasion.name));
}
