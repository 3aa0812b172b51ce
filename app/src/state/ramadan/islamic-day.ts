import { atom } from 'jotai/vanilla';

import { getIslamicDay, type IslamicDay } from '../../domain/ramadan/islamic-day';
import { getRamadanMonth } from '../../domain/ramadan/ramadan-month';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { todayAtom } from '../prayer/today';
import { hijriOffsetAtom } from '../settings/settings';

/** Without a location there is no Maghrib, so the day changes at midnight. */
export const islamicDayAtom = atom((get): IslamicDay => {
  const schedule = get(prayerScheduleAtom);
  return schedule ? getIslamicDay(schedule.period) : { date: get(todayAtom), isNight: false };
});

/** The current Ramadan until its last Maghrib, then the next one. */
export const ramadanMonthAtom = atom((get) =>
  getRamadanMonth(get(islamicDayAtom).date, get(hijriOffsetAtom)),
);

/** The times of the current or next fast of Ramadan. Null without a location. */
export const fastTimesAtom = atom((get) => {
  const { date } = get(islamicDayAtom);
  const { firstDate } = get(ramadanMonthAtom);
  return get(prayerScheduleAtom)?.calculateTimes(date < firstDate ? firstDate : date) ?? null;
});

/** True from the Maghrib that ends a fast of Ramadan until Isha. */
export const isIftarTimeAtom = atom((get) => {
  const schedule = get(prayerScheduleAtom);
  return (
    schedule?.period.name === 'maghrib' && schedule.calculateTimes(schedule.period.previous.date).isRamadan
  );
});
