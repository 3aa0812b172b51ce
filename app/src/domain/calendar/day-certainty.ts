import { findSighting, listPossibleStartDates } from './announcements';
import { toEpochDay, type CivilDate } from './civil-date';
import { DHUL_HIJJAH, isRamadan, SHAWWAL, toHijriDate, type HijriCalendar } from './hijri';

/** "maybe" means that the result depends on an announcement that the user has not reported. */
export type Certainty = 'yes' | 'maybe' | 'no';

export interface DayRange {
  month: number;
  firstDay: number;
  lastDay: number;
}

export const EID_AL_FITR: DayRange = { month: SHAWWAL, firstDay: 1, lastDay: 1 };
export const EID_AL_ADHA: DayRange = { month: DHUL_HIJJAH, firstDay: 10, lastDay: 10 };
export const TASHRIQ: DayRange = { month: DHUL_HIJJAH, firstDay: 11, lastDay: 13 };

/** Tests whether `date` is in one of `ranges`, under each possible start of that range's month. */
function getRangeCertainty(date: CivilDate, ranges: DayRange[], hijriCalendar: HijriCalendar): Certainty {
  const { year } = toHijriDate(date, hijriCalendar);
  for (const { month, firstDay, lastDay } of ranges) {
    const matches = listPossibleStartDates({ year, month }, hijriCalendar).map((startDate) => {
      const day = toEpochDay(date) - toEpochDay(startDate) + 1;
      return day >= firstDay && day <= lastDay;
    });
    if (matches.includes(true)) return matches.includes(false) ? 'maybe' : 'yes';
  }
  return 'no';
}

/** Returns "maybe" for the day after 29 Sha‘ban and the day after 29 Ramadan, each until its announcement. */
export function getRamadanCertainty(date: CivilDate, hijriCalendar: HijriCalendar): Certainty {
  const sighting = findSighting(date, hijriCalendar);
  if (sighting?.earlyStartDate === date && !sighting.isAnnounced) return 'maybe';
  return isRamadan(date, hijriCalendar) ? 'yes' : 'no';
}

/** True on both dates on which Ramadan or Shawwal can start, until the announcement. */
export function isHijriDateExpected(date: CivilDate, hijriCalendar: HijriCalendar): boolean {
  return findSighting(date, hijriCalendar)?.isAnnounced === false;
}

export function getEidCertainty(date: CivilDate, hijriCalendar: HijriCalendar): Certainty {
  return getRangeCertainty(date, [EID_AL_FITR, EID_AL_ADHA], hijriCalendar);
}

export function getTashriqCertainty(date: CivilDate, hijriCalendar: HijriCalendar): Certainty {
  return getRangeCertainty(date, [TASHRIQ], hijriCalendar);
}

/** Tests for an Eid or a day of Tashriq. The result can be "yes" where each alone is "maybe". */
export function getForbiddenFastCertainty(date: CivilDate, hijriCalendar: HijriCalendar): Certainty {
  return getRangeCertainty(date, [EID_AL_FITR, { ...EID_AL_ADHA, lastDay: TASHRIQ.lastDay }], hijriCalendar);
}
