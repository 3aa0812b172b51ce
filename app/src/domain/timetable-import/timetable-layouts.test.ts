import { readTimetable } from './read-timetable';
import {
  addColumn,
  createContext,
  createGrid,
  listFaults,
  mapRows,
  parseMinute,
  shiftTime,
} from './test/create-timetable';

const context = createContext();
const plainGrid = createGrid();
const plainRows = readTimetable(plainGrid, context).rows;

const toDayNumbers = (grid) => mapRows(grid, (row, index) => row.with(0, `${index + 1}`));
const mapTimes = (grid, mapTime) => mapRows(grid, ([date, ...times]) => [date, ...times.map(mapTime)]);

it.each([
  ['Iftar beside Maghrib', addColumn(plainGrid, 'Iftar', (row) => row[5])],
  ['the same Asr twice', addColumn(plainGrid, 'Asr 2', (row) => row[4])],
  ['an adhan after the start', addColumn(plainGrid, 'Fajr Azan', (row) => shiftTime(row[1], 20))],
  ['one row per prayer', plainGrid[0].map((_, index) => plainGrid.map((row) => row[index]))],
  ['dotted times saved as numbers', mapTimes(plainGrid, (time) => `${Number(time.replace(':', '.'))}`)],
  [
    'Bengali headers, months and separators',
    mapRows(
      mapTimes(
        addColumn(plainGrid, '', (row) => shiftTime(row[1], -5)),
        (time) => time.replace(':', 'ঃ'),
      ),
      (row, index) => row.with(0, `${index + 1} জানুয়ারি`),
    ).with(0, ['তারিখ', 'ফজর', 'সূর্যোদয়', 'যোহর', 'আসর', 'মাগরিব', 'এশা', 'সাহরির শেষ']),
  ],
])('reads a table with %s like the plain one', (_, grid) => {
  expect(readTimetable(grid, context)).toMatchObject({ rows: plainRows, questions: [] });
});

it('does not take dates such as 05.01 for times', () => {
  const grid = mapRows(plainGrid.slice(0, 21), (row) => row.with(0, `${row[0].slice(8)}.01`));

  expect(readTimetable(grid, context).columns[0].header).toBe('fajr');
});

describe('iqamah columns', () => {
  it('asks about the first of two iqamahs of one prayer', () => {
    const grid = addColumn(
      addColumn(plainGrid, 'Isha iqamah', () => '20:00'),
      'Isha iqamah (weekends)',
      () => '19:30',
    );

    expect(readTimetable(grid, context).questions).toEqual([{ kind: 'columnRole', columnIndex: 7 }]);
  });

  it('asks about a second start that has round times', () => {
    const grid = addColumn(plainGrid, 'Asr Athan', () => '15:00');

    expect(readTimetable(grid, context).questions).toContainEqual({ kind: 'columnRole', columnIndex: 7 });
  });

  it('asks about a Maghrib iqamah that has the times of Isha', () => {
    const grid = addColumn(plainGrid, 'Maghrib iqamah', (row) => row[6]);

    expect(readTimetable(grid, context).questions).toEqual([{ kind: 'columnRole', columnIndex: 7 }]);
  });

  it('repeats an iqamah that is written only where it changes', () => {
    const grid = addColumn(
      plainGrid,
      'Isha iqamah',
      (_, index) => ({ 0: '19:30', 14: '20:00' })[index] ?? '',
    );

    const { rows } = readTimetable(grid, context);

    expect([rows[13], rows[30]].map(({ times }) => times.iqamah.isha)).toEqual(
      ['19:30', '20:00'].map(parseMinute),
    );
  });

  it('does not repeat a daily iqamah after its last day', () => {
    const grid = addColumn(plainGrid, 'Isha iqamah', (_, index) => (index < 10 ? '19:30' : ''));

    expect(readTimetable(grid, context).rows[10].times.iqamah).toEqual({});
  });

  it('reads "+10" as minutes after the start', () => {
    const grid = addColumn(plainGrid, 'Maghrib iqamah', () => '+10');

    const { start, iqamah } = readTimetable(grid, context).rows[0].times;

    expect(iqamah).toEqual({ maghrib: start.maghrib + 10 });
  });
});

describe('day numbers', () => {
  const createMonth = (heading, firstDate, dayCount) => [
    [heading],
    ...toDayNumbers(createGrid(context, firstDate, dayCount)),
  ];

  it.each([
    ['a 29 February that the year lacks', createMonth('February', '2027-02-01', 29)],
    ['a missing month', createMonth('January', '2027-01-01', 31)],
  ])('dates a month by its heading after %s', (_, firstMonth) => {
    const grid = [...firstMonth, ...createMonth('March', '2027-03-01', 31)];

    expect(readTimetable(grid, context).rows.at(-1).date).toBe('2027-03-31');
  });

  it('does not count a row of iqamah times as a day', () => {
    const grid = toDayNumbers(plainGrid).toSpliced(8, 0, [
      'Iqamah',
      '7:00',
      '',
      '13:00',
      '14:45',
      '16:20',
      '19:30',
    ]);

    const reading = readTimetable([['January'], ...grid], context);

    expect([reading.rows.at(-1).date, listFaults(reading)]).toEqual(['2027-01-31', [[null, 'invalidDate']]]);
  });
});
