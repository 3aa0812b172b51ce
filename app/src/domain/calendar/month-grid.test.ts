import { createMonthGrid } from './month-grid';

/** Starts on a Monday. */
const RANGE = { startDate: '2027-02-08', dayCount: 29 };

it.each([
  [1, 0],
  [0, 1],
  [6, 2],
])('with firstWeekday %i puts Monday in column %i', (firstWeekday, columnIndex) => {
  expect(createMonthGrid(RANGE, firstWeekday)[0].indexOf('2027-02-08')).toBe(columnIndex);
});

it('pads the last week with null', () => {
  expect(createMonthGrid(RANGE, 1).at(-1)).toEqual(['2027-03-08', null, null, null, null, null, null]);
});
