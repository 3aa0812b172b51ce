import * as v from 'valibot';

import { addCivilDays } from '../calendar/civil-date';
import {
  findEndDate,
  findTimetableDay,
  getDateRange,
  mergeRows,
  storedTimetableSchema,
} from './stored-timetable';

const DATE = '2027-01-09';
const createRow = (date: string, { start = { fajr: 380 }, iqamah = {}, fault = null } = {}) => ({
  rowNumber: 1,
  date,
  times: { start, iqamah },
  fault,
});

it('stores a partial day with times on both sides of midnight', () => {
  const times = { start: { fajr: -5, isha: 1445 }, iqamah: { fajr: 0 } };

  const timetable = v.parse(storedTimetableSchema, mergeRows({}, [createRow(DATE, times)]));

  expect(findTimetableDay(timetable, DATE)).toEqual(times);
});

it('leaves out a row with a fault', () => {
  expect(mergeRows({}, [createRow(DATE, { fault: 'clockChange' })])).toEqual({});
});

it('keeps the starts when a second file has only iqamah times', () => {
  const timetable = mergeRows(mergeRows({}, [createRow(DATE)]), [
    createRow(DATE, { start: {}, iqamah: { fajr: 400 } }),
  ]);

  expect(findTimetableDay(timetable, DATE)).toEqual({ start: { fajr: 380 }, iqamah: { fajr: 400 } });
});

it('drops the earliest days past 800', () => {
  const rows = Array.from({ length: 801 }, (_, index) => createRow(addCivilDays(DATE, index)));

  expect(getDateRange(mergeRows({}, rows)).first).toBe('2027-01-10');
});

it.each([
  ['2027-01-17', '2027-01-17'],
  ['2027-01-18', DATE],
])('with a next day of %s ends on %s, as only a gap of over a week is an end', (nextDate, expectedDate) => {
  expect(findEndDate(mergeRows({}, [createRow(DATE), createRow(nextDate)]), DATE)).toBe(expectedDate);
});
