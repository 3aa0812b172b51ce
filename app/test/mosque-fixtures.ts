import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { EMPTY_MOSQUE, type Mosque } from '../src/domain/mosque/mosque';
import type { MosqueDay } from '../src/domain/mosque/mosque-day';
import { mergeRows } from '../src/domain/mosque/stored-timetable';
import type { PrayerSettings } from '../src/domain/prayer/prayer-settings';
import {
  calculateDays,
  createContext,
  createGrid,
  formatMinute,
  toIqamahMinute,
} from '../src/domain/timetable-import/test/create-timetable';

/** A mosque whose Fajr is 4 minutes before the calculated one and whose Isha is 6 minutes after it. */
export function createMosqueDays(cityName = 'Cairo', firstDate = '2027-01-01', dayCount = 31) {
  return calculateDays(createContext(firstDate, getMajorCity(cityName)), firstDate, dayCount).map(
    ({ date, minutes }) => {
      const start = { ...minutes, fajr: minutes.fajr - 4, isha: minutes.isha + 6 };
      return {
        date,
        times: { start, iqamah: { fajr: toIqamahMinute(start.fajr), isha: toIqamahMinute(start.isha) } },
      };
    },
  );
}

export function createMosqueCsv(days = createMosqueDays()) {
  return [
    'Date,Fajr,Sunrise,Zuhr,Asr,Maghrib,Isha,Fajr Jamaat,Isha Jamaat',
    ...days.map(({ date, times }) =>
      [date, ...[times.start, times.iqamah].flatMap(Object.values).map(formatMinute)].join(),
    ),
  ].join('\n');
}

export function createStoredTimetable(days: { date: string; times: MosqueDay }[] = createMosqueDays()) {
  return mergeRows(
    {},
    days.map((day, index) => ({ ...day, rowNumber: index + 1, fault: null })),
  );
}

/** The stored values of a phone whose saved place `cityName` has `mosque`. */
export function createMosqueValues(mosque: Partial<Mosque>, cityName = 'Cairo') {
  const { latitude, longitude, countryCode } = getMajorCity(cityName);
  return {
    savedPlaces: [{ id: 'home', manualPosition: { latitude, longitude, countryCode } }],
    'mosques/home': { ...EMPTY_MOSQUE, ...mosque },
  };
}

/** Maghrib is before sunset on 9 January, and the iqamah of Isha is before its start on 20 January. */
export function createFaultyCsv() {
  const days = createMosqueDays();
  for (const { date, times } of days) {
    if (date === '2027-01-09') times.start.maghrib -= 9;
    if (date === '2027-01-20') times.iqamah.isha -= 45;
  }
  return createMosqueCsv(days);
}

/** Fajr is 12 minutes after the calculated one. */
export function createLateFajrCsv() {
  const days = createMosqueDays();
  for (const { times } of days) {
    times.start.fajr += 16;
    times.iqamah.fajr += 15;
  }
  return createMosqueCsv(days);
}

/** London in May 2027, by the default settings with `settingChanges`. */
export function createLondonMayCsv(settingChanges: Partial<PrayerSettings>) {
  const context = createContext('2027-05-01', getMajorCity('London'), settingChanges);
  return createGrid(context, '2027-05-01').join('\n');
}

/** London in May 2027 at 18° with the middle-of-the-night rule, which "Match my mosque" cannot reproduce. */
export function createUnmatchableCsv() {
  return createLondonMayCsv({
    method: 'Custom',
    customAngles: { fajr: 18, isha: 18 },
    highLatitudeRule: 'middle',
  });
}

/** Has day numbers without a month, and one Fajr column, which holds the iqamah. */
export function createAmbiguousCsv() {
  const lines = createMosqueDays().map(({ times: { start, iqamah } }, index) =>
    [index + 1, ...Object.values({ ...start, fajr: iqamah.fajr + 15 }).map(formatMinute)].join(),
  );
  return ['Day,Fajr,Sunrise,Zuhr,Asr,Maghrib,Isha', ...lines].join('\n');
}

/** Has the times of 8 to 10 January, without dates or a header. */
export function createUndatedCsv() {
  return createMosqueDays('Cairo', '2027-01-08', 3)
    .map(({ times: { start, iqamah } }) => [...Object.values(start), iqamah.isha].map(formatMinute).join())
    .join('\n');
}
