import { addCivilDays } from '../calendar/civil-date';
import { findTimetableDay, mergeRows } from '../mosque/stored-timetable';
import { readTextGrid } from '../timetable-import/read-text-grid';
import { readTimetable } from '../timetable-import/read-timetable';
import { createContext, LOCATIONS } from '../timetable-import/test/create-timetable';
import { createPrayerCalculator } from './calculate-prayer-times';
import { NO_OFFSETS } from './prayer-settings';
import { mapPrayerTimeNames, PRAYER_NAMES, PRAYER_TIME_NAMES } from './prayer-times';
import { createTimetableCalendar } from './timetable-calendar';
import { createTimetableCsv } from './timetable-csv';

/** March has a clock change in Europe and America, and the end of Ramadan. */
const DATES = Array.from({ length: 31 }, (_, index) => addCivilDays('2027-03-01', index));
const DELAY_RULE = { kind: 'delay', minutes: 15 };

describe.each([
  ['no iqamah', {}],
  ['only Jumu‘ah', { jumuah: { kind: 'fixed', minuteOfDay: 13 * 60 + 30 } }],
  ['five iqamahs', Object.fromEntries(PRAYER_NAMES.map((name) => [name, DELAY_RULE]))],
])('a CSV with %s', (_title, iqamahRules) => {
  it.each(Object.keys(LOCATIONS))('imports back unchanged in %s, under other settings', (cityName) => {
    const context = createContext(DATES[0], LOCATIONS[cityName]);
    const { location, settings } = context;
    const exportSettings = { ...settings, method: 'MWL', madhab: 'hanafi' };
    const days = DATES.map(
      createPrayerCalculator(location, exportSettings, { iqamahRules, findDay: () => undefined }),
    );
    const pickTimes = (times) => ({ ...mapPrayerTimeNames((name) => times[name]), iqamah: times.iqamah });

    const { rows, questions } = readTimetable(
      readTextGrid(createTimetableCsv(days, location.timeZone)),
      context,
    );

    const timetable = mergeRows({}, rows);
    const mosque = { iqamahRules: {}, findDay: (date) => findTimetableDay(timetable, date) };
    expect(questions).toEqual([]);
    expect(DATES.map(createPrayerCalculator(location, settings, mosque)).map(pickTimes)).toEqual(
      days.map(pickTimes),
    );
  });
});

describe('a CSV with a Fajr that an offset delays', () => {
  function exportAndImport(context, offsetMinutes: number, iqamahRules = {}) {
    const { location } = context;
    const settings = { ...context.settings, offsets: { ...NO_OFFSETS, fajr: offsetMinutes } };
    const days = DATES.map(
      createPrayerCalculator(location, settings, { iqamahRules, findDay: () => undefined }),
    );
    const grid = readTextGrid(createTimetableCsv(days, location.timeZone));
    const { rows, questions } = readTimetable(grid, { ...context, settings });
    const timetable = mergeRows({}, rows);
    const mosque = { iqamahRules: {}, findDay: (date) => findTimetableDay(timetable, date) };
    return { grid, questions, importedDays: DATES.map(createPrayerCalculator(location, settings, mosque)) };
  }

  it('has the dawn as the start, and the delayed time as the adhan', () => {
    const { grid } = exportAndImport(createContext(DATES[0], LOCATIONS.cairo), 20);

    expect(grid.slice(0, 2).map((row) => row.slice(0, 3))).toEqual([
      ['Date', 'Fajr start', 'Fajr adhan'],
      ['2027-03-01', '04:55', '05:15'],
    ]);
  });

  describe.each([
    [1, {}],
    [30, {}],
    [10, { fajr: DELAY_RULE }],
  ])('by %i minutes, with the iqamahs %j', (offsetMinutes, iqamahRules) => {
    it.each(Object.keys(LOCATIONS))('ends suhoor at the calculated Fajr once imported in %s', (cityName) => {
      const context = createContext(DATES[0], LOCATIONS[cityName]);
      const calculatedDays = DATES.map(createPrayerCalculator(context.location, context.settings));

      const { questions, importedDays } = exportAndImport(context, offsetMinutes, iqamahRules);

      expect(questions).toEqual([]);
      expect(importedDays).toMatchObject(
        calculatedDays.map(({ fajr }) => ({ suhoorEnd: fajr, importedTimeNames: PRAYER_TIME_NAMES })),
      );
    });
  });
});

describe('a calendar file', () => {
  const { location, settings } = createContext();
  const mosque = { iqamahRules: {}, findDay: () => ({ start: { fajr: 300 }, iqamah: {} }) };
  const createCalendar = (locationName = 'London') =>
    createTimetableCalendar([createPrayerCalculator(location, settings, mosque)('2027-03-31')], {
      createdAt: new Date('2027-03-01T00:00:00Z'),
      locationName,
      formatTitle: (name) => name,
    });

  it('has an event for each prayer', () => {
    expect(createCalendar().match(/(?<=SUMMARY:)\w+/g)).toEqual(PRAYER_NAMES);
  });

  it('gives times in UTC', () => {
    expect(createCalendar()).toContain('\r\nDTSTART:20270331T040000Z\r\n');
  });

  it('escapes a comma', () => {
    expect(createCalendar('Washington, D.C.')).toContain('LOCATION:Washington\\, D.C.');
  });

  it('folds a line at 75 bytes', () => {
    expect(createCalendar('م'.repeat(40))).toContain(`LOCATION:${'م'.repeat(33)}\r\n ${'م'.repeat(7)}\r\n`);
  });
});
