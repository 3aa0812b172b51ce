import { createPrayerCalculator } from '../prayer/calculate-prayer-times';
import { NO_OFFSETS } from '../prayer/prayer-settings';
import type { PrayerTimeName } from '../prayer/prayer-times';
import { calculateDays, createContext } from '../timetable-import/test/create-timetable';
import { findTimetableDeviation } from './timetable-deviation';

const DATE = '2027-05-31';
const CONTEXT = createContext(DATE);

/** Compares London's default settings with a timetable whose `name` is `leadMinutes` before the calculated time. */
function findDeviation(name: PrayerTimeName, leadMinutes: number) {
  const { location, settings } = CONTEXT;
  const [{ minutes }] = calculateDays(CONTEXT, DATE, 1);
  const day = { start: { ...minutes, [name]: minutes[name] - leadMinutes }, iqamah: {} };
  const calculateTimes = createPrayerCalculator(location, settings, { iqamahRules: {}, findDay: () => day });
  return findTimetableDeviation(calculateTimes(DATE), location, settings);
}

it('ignores a deviation of 5 minutes', () => {
  expect(findDeviation('isha', 5)).toBeNull();
});

it.each([
  ['isha', 6, true],
  ['fajr', 119, false],
  ['sunrise', 7, false],
] as const)('reports a deviation of %s by %i minutes with isMatchable %s', (name, minutes, isMatchable) => {
  expect(findDeviation(name, minutes)).toMatchObject({
    minutes: { ...NO_OFFSETS, [name]: minutes },
    isMatchable,
  });
});
