import type { Grid } from './import-types';
import { readTimetable } from './read-timetable';
import { addColumn, createContext, createGrid, LOCATIONS, mapRows, shiftTime } from './test/create-timetable';

const ASR_INDEX = 4;

const createLondonContext = (madhab: string) => createContext('2027-01-09', LOCATIONS.london, { madhab });
const createLondonGrid = (madhab: string, firstDate = '2027-05-01', dayCount = 31) =>
  createGrid(createLondonContext(madhab), firstDate, dayCount);
const readMadhab = (grid: Grid, userMadhab = 'shafi') =>
  readTimetable(grid, createLondonContext(userMadhab)).asrMadhab;
const shiftAsr = (grid: Grid, minutes: number) =>
  mapRows(grid, (row) => row.with(ASR_INDEX, shiftTime(row[ASR_INDEX], minutes)));

it.each([
  ['hanafi', 'shafi', '2027-05-01'],
  ['hanafi', 'shafi', '2027-12-01'],
  ['shafi', 'hanafi', '2027-05-01'],
  ['shafi', 'hanafi', '2027-12-01'],
])('finds a %s Asr for a %s user from %s', (madhab, userMadhab, firstDate) => {
  expect(readMadhab(createLondonGrid(madhab, firstDate), userMadhab)).toBe(madhab);
});

it('allows for a mosque’s margin', () => {
  expect(readMadhab(shiftAsr(createLondonGrid('hanafi'), 5))).toBe('hanafi');
});

it.each(['shafi', 'hanafi'])('is %s, as the user, for a timetable with both columns', (userMadhab) => {
  const hanafiGrid = createLondonGrid('hanafi');
  const grid = addColumn(createLondonGrid('shafi'), 'asr', (_, index) => hanafiGrid[index + 1][ASR_INDEX]);

  expect(readMadhab(grid, userMadhab)).toBe(userMadhab);
});

it('follows the last month of a timetable that changes its madhab', () => {
  const grid = [...createLondonGrid('shafi', '2027-02-01', 89), ...createLondonGrid('hanafi').slice(1)];

  expect(readMadhab(grid)).toBe('hanafi');
});

it('finds none for an Asr between the two', () => {
  expect(readMadhab(shiftAsr(createLondonGrid('shafi'), 30))).toBeUndefined();
});

it('finds none without an Asr column', () => {
  expect(readMadhab(createLondonGrid('hanafi').map((row) => row.toSpliced(ASR_INDEX, 1)))).toBeUndefined();
});
