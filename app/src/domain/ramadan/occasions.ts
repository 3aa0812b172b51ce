import { memoizeFunction } from '../cache/memoize';
import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import {
  EID_AL_ADHA,
  EID_AL_FITR,
  getForbiddenFastCertainty,
  TASHRIQ,
  type DayRange,
} from '../calendar/day-certainty';
import {
  DHUL_HIJJAH,
  fromHijriDate,
  MUHARRAM,
  RAMADAN,
  SHAWWAL,
  toHijriDate,
  type HijriCalendar,
} from '../calendar/hijri';

export type OccasionName =
  | 'newYear'
  | 'tasua'
  | 'ashura'
  | 'ramadanStart'
  | 'eidAlFitr'
  | 'sixOfShawwal'
  | 'firstTenOfDhulHijjah'
  | 'arafah'
  | 'eidAlAdha'
  | 'tashriq'
  | 'whiteDays';

interface OccasionRule extends DayRange {
  name: OccasionName;
  isVoluntaryFast?: true;
}

export interface Occasion {
  name: OccasionName;
  firstDate: CivilDate;
  lastDate: CivilDate;
  /** True while the start of its month is only a prediction. */
  isExpected: boolean;
}

export interface OccasionDay {
  name: OccasionName;
  date: CivilDate;
  /** True for a predicted date on which a day's difference matters. */
  isExpected: boolean;
  /** True when an announcement could reverse what the occasion says about fasting on `date`. */
  isFastingUncertain: boolean;
}

const MONTHS_WITH_THREE_WHITE_DAYS = [1, 2, 3, 4, 5, 6, 7, 8, 10, 11];
const WHITE_DAYS = { name: 'whiteDays', firstDay: 13, lastDay: 15, isVoluntaryFast: true } as const;

export const FIRST_OF_LAST_TEN_NIGHTS = 21;

/** These names mean only a fast, so they suggest one even without their note. */
export const FAST_ONLY_OCCASIONS: OccasionName[] = ['sixOfShawwal', 'whiteDays'];

/** The first rule that contains a day names it. Ramadan has no white days, because they are voluntary fasts. */
const OCCASION_RULES: OccasionRule[] = [
  { name: 'newYear', month: MUHARRAM, firstDay: 1, lastDay: 1 },
  { name: 'tasua', month: MUHARRAM, firstDay: 9, lastDay: 9, isVoluntaryFast: true },
  { name: 'ashura', month: MUHARRAM, firstDay: 10, lastDay: 10, isVoluntaryFast: true },
  { name: 'ramadanStart', month: RAMADAN, firstDay: 1, lastDay: 1 },
  { name: 'eidAlFitr', ...EID_AL_FITR },
  // Any six days of Shawwal count; these are the earliest.
  { name: 'sixOfShawwal', month: SHAWWAL, firstDay: 2, lastDay: 7, isVoluntaryFast: true },
  { name: 'arafah', month: DHUL_HIJJAH, firstDay: 9, lastDay: 9, isVoluntaryFast: true },
  { name: 'eidAlAdha', ...EID_AL_ADHA },
  { name: 'firstTenOfDhulHijjah', month: DHUL_HIJJAH, firstDay: 1, lastDay: 10 },
  { name: 'tashriq', ...TASHRIQ },
  // 13 Dhul-Hijjah is a day of Tashriq, on which fasting is not allowed.
  { ...WHITE_DAYS, month: DHUL_HIJJAH, firstDay: 14 },
  ...MONTHS_WITH_THREE_WHITE_DAYS.map((month) => ({ ...WHITE_DAYS, month })),
];

const listMonthRules = memoizeFunction((month: number) =>
  OCCASION_RULES.filter((rule) => rule.month === month),
);

/** Each of `FAST_ONLY_OCCASIONS` starts after the days that may be an Eid or a day of Tashriq. */
function createOccasion(
  { name, month, firstDay, lastDay }: OccasionRule,
  year: number,
  hijriCalendar: HijriCalendar,
): Occasion {
  let firstDate = fromHijriDate({ year, month, day: firstDay }, hijriCalendar);
  const lastDate = fromHijriDate({ year, month, day: lastDay }, hijriCalendar);
  while (FAST_ONLY_OCCASIONS.includes(name) && getForbiddenFastCertainty(firstDate, hijriCalendar) !== 'no') {
    firstDate = addCivilDays(firstDate, 1);
  }
  return { name, firstDate, lastDate, isExpected: !hijriCalendar.isAnnounced({ year, month }) };
}

/** A day that may be an Eid or a day of Tashriq has none of `FAST_ONLY_OCCASIONS`. */
export function getOccasionDay(date: CivilDate, hijriCalendar: HijriCalendar): OccasionDay | null {
  const { year, month, day } = toHijriDate(date, hijriCalendar);
  const rule = listMonthRules(month).find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  if (rule === undefined) return null;
  const isPredicted = !hijriCalendar.isAnnounced({ year, month });
  const isFastingUncertain = rule.isVoluntaryFast
    ? getForbiddenFastCertainty(date, hijriCalendar) !== 'no'
    : isPredicted && (rule.name === 'ramadanStart' || rule.name === 'eidAlFitr');
  if (isFastingUncertain && FAST_ONLY_OCCASIONS.includes(rule.name)) return null;
  const isExpected = isFastingUncertain || (isPredicted && rule.firstDay === rule.lastDay);
  return { name: rule.name, date, isExpected, isFastingUncertain };
}

/**
 * Returns the number, from 21 to 30, of the night of Ramadan that starts at the Maghrib of `date`, or null
 * outside the last ten nights. A night belongs to the day that follows it.
 */
export function getLastTenNightNumber(date: CivilDate, hijriCalendar: HijriCalendar): number | null {
  const { month, day } = toHijriDate(addCivilDays(date, 1), hijriCalendar);
  return month === RAMADAN && day >= FIRST_OF_LAST_TEN_NIGHTS ? day : null;
}

/** True when the night before the daytime of `date` is an odd one of the last ten. */
export function hasOddNight(date: CivilDate, hijriCalendar: HijriCalendar): boolean {
  const nightNumber = getLastTenNightNumber(addCivilDays(date, -1), hijriCalendar);
  return nightNumber !== null && nightNumber % 2 === 1;
}

/** Returns the current or next occurrence of each occasion, soonest first. */
export function listComingOccasions(today: CivilDate, hijriCalendar: HijriCalendar): Occasion[] {
  const currentYear = toHijriDate(today, hijriCalendar).year;
  const occasions = [currentYear, currentYear + 1]
    .flatMap((year) => OCCASION_RULES.map((rule) => createOccasion(rule, year, hijriCalendar)))
    .filter(({ lastDate }) => lastDate >= today)
    .sort((first, second) => (first.firstDate < second.firstDate ? -1 : 1));
  return occasions.filter((occasion) => occasion === occasions.find(({ name }) => name === occasion.name));
}
