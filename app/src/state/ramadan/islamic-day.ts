import { atom } from 'jotai/vanilla';

import { addCivilDays } from '../../domain/calendar/civil-date';
import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import { getIslamicDay, type IslamicDay } from '../../domain/ramadan/islamic-day';
import { getRamadanMonth } from '../../domain/ramadan/ramadan-month';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { todayAtom } from '../prayer/today';

/** Without a location there is no Maghrib, so the day changes at midnight. */
export const islamicDayAtom = atom((get): IslamicDay => {
  const schedule = get(prayerScheduleAtom);
  return schedule ? getIslamicDay(schedule.period) : { date: get(todayAtom), isNight: false };
});

/** The current Ramadan until the last Maghrib that may end a fast, then the next one. */
export const ramadanMonthAtom = atom((get) => {
  const { date } = get(islamicDayAtom);
  const hijriCalendar = get(hijriCalendarAtom);
  const isUndecided = getRamadanCertainty(date, hijriCalendar) === 'maybe';
  return getRamadanMonth(isUndecided ? addCivilDays(date, -1) : date, hijriCalendar);
});

/** The times of the current or next day that may be a fast of Ramadan. Null without a location. */
export const fastTimesAtom = atom((get) => {
  const schedule = get(prayerScheduleAtom);
  if (schedule === null) return null;
  const times = schedule.calculateTimes(get(islamicDayAtom).date);
  return times.mayBeRamadan ? times : schedule.calculateTimes(get(ramadanMonthAtom).firstDate);
});
