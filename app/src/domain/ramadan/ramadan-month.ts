import { getMonthRange, type CalendarMonth } from '../calendar/calendar-month';
import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { fromHijriDate, RAMADAN, SHAWWAL, toHijriDate, type HijriCalendar } from '../calendar/hijri';
import { FIRST_OF_LAST_TEN_NIGHTS } from './occasions';

export interface RamadanMonth {
  month: CalendarMonth;
  firstDate: CivilDate;
  lastDate: CivilDate;
  dayCount: number;
  /** The date at whose Maghrib night 21 starts. */
  lastTenNightsDate: CivilDate;
  isStartAnnounced: boolean;
  isEndAnnounced: boolean;
}

/** Returns the Ramadan that contains `date`, or the next one. */
export function getRamadanMonth(date: CivilDate, hijriCalendar: HijriCalendar): RamadanMonth {
  const hijriDate = toHijriDate(date, hijriCalendar);
  const year = hijriDate.month > RAMADAN ? hijriDate.year + 1 : hijriDate.year;
  const month: CalendarMonth = { calendar: 'hijri', year, month: RAMADAN };
  const { startDate, dayCount } = getMonthRange(month, hijriCalendar);
  return {
    month,
    firstDate: startDate,
    lastDate: addCivilDays(startDate, dayCount - 1),
    dayCount,
    lastTenNightsDate: fromHijriDate({ ...month, day: FIRST_OF_LAST_TEN_NIGHTS - 1 }, hijriCalendar),
    isStartAnnounced: hijriCalendar.isAnnounced(month),
    isEndAnnounced: hijriCalendar.isAnnounced({ year, month: SHAWWAL }),
  };
}
