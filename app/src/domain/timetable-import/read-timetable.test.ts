import { toArabicIndicDigits } from '@remembrance/content/text/normalize';
import fc from 'fast-check';

import { addCivilDays } from '../calendar/civil-date';
import { PRAYER_NAMES, PRAYER_TIME_NAMES } from '../prayer/prayer-times';
import { readTextGrid } from './read-text-grid';
import { readTimetable } from './read-timetable';
import {
  addColumn,
  calculateDays,
  createContext,
  createGrid,
  formatMinute,
  listFaults,
  listRoles,
  LOCATIONS,
  mapRows,
  parseMinute,
  shiftTime,
  toIqamahMinute,
} from './test/create-timetable';

const context = createContext();

describe('dates', () => {
  it.each([
    ['day first', (day) => `${day}/02/2027`],
    ['month first', (day) => `02/${day}/27`],
    ['a French month', (day) => `${day} févr.`],
    ['an Arabic month', (day) => toArabicIndicDigits(`${day} شباط 2027`)],
    ['a serial number', (day) => String(46418 + day)],
  ])('reads ten days written with %s', (_, formatDay) => {
    const grid = mapRows(createGrid(context, '2027-02-01', 10), (row, index) =>
      row.with(0, formatDay(index + 1)),
    );

    const { rows, questions } = readTimetable(grid, context);

    expect([rows[1].date, questions]).toEqual(['2027-02-02', []]);
  });

  it('finds the month of day numbers from the times', () => {
    const grid = mapRows(createGrid(context, '2027-03-01'), (row, index) => row.with(0, `${index + 1}`));

    const { rows, questions } = readTimetable(grid, context);

    expect([rows[0].date, questions]).toEqual(['2027-03-01', []]);
  });

  it('skips the 29 February of a year’s day numbers that has none', () => {
    const grid = mapRows(createGrid(context, '2027-01-01', 365), (row) => row.with(0, row[0].slice(8)));
    grid.splice(60, 0, grid[59].with(0, '29'));

    expect(readTimetable(grid, context).rows.at(-1).date).toBe('2027-12-31');
  });

  const ramadanGrid = mapRows(createGrid(context, '2027-02-09', 29), (row, index) =>
    row.with(0, `${index + 1}`),
  );

  it('asks for the first day of a Ramadan table', () => {
    expect(readTimetable(ramadanGrid, context).questions).toEqual([
      { kind: 'firstDate', suggestions: expect.arrayContaining(['2027-02-08', '2027-02-09']) },
    ]);
  });

  it('counts from the answered first day', () => {
    expect(readTimetable(ramadanGrid, context, { firstDate: '2027-02-09' }).rows[28].date).toBe('2027-03-09');
  });

  it('finds the first day of a Ramadan table from its Fridays', () => {
    const grid = addColumn(ramadanGrid, 'Jour', (_, index) => (index % 7 === 3 ? 'vendredi' : 'autre'));

    expect(readTimetable(grid, context).rows[0].date).toBe('2027-02-09');
  });

  it('asks in December for the year of a whole year’s table', () => {
    const grid = mapRows(createGrid(context, '2027-01-01', 365), (row) => row.with(0, row[0].slice(5)));

    expect(readTimetable(grid, createContext('2026-12-15')).questions).toEqual([
      { kind: 'firstDate', suggestions: ['2026-01-01', '2027-01-01'] },
    ]);
  });
});

describe('columns', () => {
  it.each([
    ['shafi', 4],
    ['hanafi', 7],
  ])('takes the %s one of two Asr columns', (madhab, expectedIndex) => {
    const hanafiGrid = createGrid(createContext(undefined, undefined, { madhab: 'hanafi' }));
    const grid = addColumn(createGrid(), 'Asr 2', (_, index) => hanafiGrid[index + 1][4]);

    const { columns } = readTimetable(grid, createContext(undefined, undefined, { madhab }));

    expect(columns.filter(({ role }) => role?.name === 'asr').map(({ index }) => index)).toEqual([
      expectedIndex,
    ]);
  });

  it.each([
    ['Imsak', (row) => shiftTime(row[1], -10)],
    ['Jumu‘ah', () => '13:15'],
    ['Zawal', (row) => shiftTime(row[3], -5)],
  ])('leaves out %s', (title, getCell) => {
    expect(listRoles(readTimetable(addColumn(createGrid(), title, getCell), context)).at(-1)).toBeNull();
  });

  const roundedFajrGrid = mapRows(createGrid(), (row) =>
    row.with(1, formatMinute(toIqamahMinute(parseMinute(row[1])))),
  );

  it('asks about a Fajr column that may be the iqamah', () => {
    expect(readTimetable(roundedFajrGrid, context).questions).toEqual([
      { kind: 'fajrOrIqamah', columnIndex: 1 },
    ]);
  });

  const createLateFajrGrid = (title: string, delayMinutes: number) => {
    const [header, ...rows] = mapRows(createGrid(), (row) => row.with(1, shiftTime(row[1], delayMinutes)));
    return [header.with(1, title), ...rows];
  };

  it.each([
    ['is headed as the adhan', createLateFajrGrid('Fajr adhan', 40)],
    [
      'has an iqamah',
      addColumn(createLateFajrGrid('Fajr', 40), 'Fajr iqamah', (row) => shiftTime(row[1], 15)),
    ],
  ])('asks about a Fajr after the dawn of every convention, even if it %s', (_title, grid) => {
    expect(readTimetable(grid, context).questions).toEqual([{ kind: 'fajrOrIqamah', columnIndex: 1 }]);
  });

  it.each([
    [15, 15],
    [-15, 0],
  ])(
    'reports a Fajr that is %i minutes from the calculated one as a delay of %i',
    (minutes, expectedDelay) => {
      expect(readTimetable(createLateFajrGrid('Fajr begins', minutes), context)).toMatchObject({
        questions: [],
        maxFajrDelayMinutes: expectedDelay,
      });
    },
  );

  it('applies the user’s role for a column', () => {
    const reading = readTimetable(roundedFajrGrid, context, {
      columnRoles: { 1: { kind: 'iqamah', name: 'fajr' } },
    });

    expect([listRoles(reading)[0], reading.questions]).toEqual(['fajr iqamah', []]);
  });

  it('repeats the time above a ditto mark', () => {
    const grid = addColumn(createGrid(), 'Dhuhr jamaat', (_, index) => (index === 0 ? '1:00' : '"'));
    const text = grid.map((row) => row.join('\t')).join('\n');

    expect(readTimetable(readTextGrid(text), context).rows[30].times.iqamah).toEqual({ dhuhr: 780 });
  });
});

describe('rows that cannot be right', () => {
  it.each([
    ['maghribBeforeSunset', 5, (cell) => shiftTime(cell, -6)],
    ['iqamahBeforeStart', 7, () => '17:30'],
    ['implausibleTime', 1, (cell) => shiftTime(cell, 20)],
    ['unreadableTime', 4, () => '13:75'],
  ])('names a row with the fault %s', (fault, columnIndex, changeCell) => {
    const grid = addColumn(createGrid(), 'Isha iqamah', () => '19:30');
    grid[20][columnIndex] = changeCell(grid[20][columnIndex]);

    expect(listFaults(readTimetable(grid, context))).toEqual([['2027-01-20', fault]]);
  });

  it('names the day between the clock change and the table’s', () => {
    const grid = mapRows(createGrid(context, '2027-03-01'), ([date, ...times]) => [
      date,
      ...times.map((time) => shiftTime(time, date === '2027-03-28' ? -60 : 0)),
    ]);

    expect(listFaults(readTimetable(grid, context))).toEqual([['2027-03-28', 'clockChange']]);
  });
});

it.each([
  ['timesMismatch', () => createGrid(createContext(undefined, LOCATIONS.cairo))],
  ['ended', () => createGrid(context, '2026-12-01')],
  ['tooManyDays', () => createGrid(context, '2027-01-01', 801)],
  ['repeatedDates', () => [...createGrid(), ...createGrid()]],
  [
    'noTimes',
    () => [
      ['name', 'price'],
      ['dates', '12'],
    ],
  ],
])('refuses a table with the code %s', (code, createInput) => {
  expect(() => readTimetable(createInput(), context)).toThrow(expect.objectContaining({ code }));
});

it('reads any layout exactly, or asks', () => {
  const layout = fc.record({
    location: fc.constantFrom(...Object.values(LOCATIONS)),
    firstDate: fc.nat(364).map((offset) => addCivilDays('2027-01-01', offset)),
    dayCount: fc.constantFrom(7, 30),
    separator: fc.constantFrom(',', ';', '\t', '|'),
    clock: fc.constantFrom('24', '12', '12 with marker'),
    hasIqamah: fc.boolean(),
    hasHeader: fc.boolean(),
    hasArabicDigits: fc.boolean(),
    order: fc.shuffledSubarray([...Array(12).keys()], { minLength: 12 }),
  });
  fc.assert(
    fc.property(layout, ({ location, firstDate, dayCount, separator, clock, order, ...options }) => {
      const layoutContext = createContext(firstDate, location);
      const iqamahNames = options.hasIqamah ? PRAYER_NAMES : [];
      const expectedRows = calculateDays(layoutContext, firstDate, dayCount).map(({ date, minutes }) => {
        const iqamahEntries = iqamahNames.map((name) => [
          name,
          name === 'maghrib' ? minutes[name] + 5 : toIqamahMinute(minutes[name]),
        ]);
        return { date, fault: null, times: { start: minutes, iqamah: Object.fromEntries(iqamahEntries) } };
      });
      const formatTime = (minute) => {
        if (clock === '24') return formatMinute(minute);
        const marker = clock === '12' ? '' : minute % 1440 < 720 ? ' AM' : ' PM';
        return `${Math.floor(minute / 60) % 12 || 12}${formatMinute(minute).slice(2)}${marker}`;
      };
      const header = ['Date', ...PRAYER_TIME_NAMES, ...iqamahNames.map((name) => `${name} iqamah`)];
      const rows = expectedRows.map(({ date, times }) => [
        date,
        ...[times.start, times.iqamah].flatMap(Object.values).map(formatTime),
      ]);
      const text = (options.hasHeader ? [header, ...rows] : rows)
        .map((row) => order.map((index) => row[index]).join(separator))
        .join('\r\n');

      const reading = readTimetable(
        readTextGrid(options.hasArabicDigits ? toArabicIndicDigits(text) : text),
        layoutContext,
      );

      // Without a header, a column can fit two prayers.
      if (reading.questions.length > 0) expect(options.hasHeader).toBe(false);
      else
        expect(reading.rows.map(({ date, fault, times }) => ({ date, fault, times }))).toEqual(expectedRows);
    }),
    { numRuns: 60 },
  );
});
