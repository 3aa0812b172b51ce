import fc from 'fast-check';

import { createTestCalendar } from '../../../test/create-test-calendar';
import { addCivilDays } from '../calendar/civil-date';
import {
  calculateProgress,
  createPlan,
  createRamadanGoal,
  recordPageRead,
  setReadPageCount,
} from './khatmah-plan';

const START_DATE = '2027-01-09';
const THIRTY_DAY_PLAN = createPlan({ kind: 'days', dayCount: 30 }, START_DATE);
const getProgressOnDay = (plan, dayIndex) =>
  calculateProgress(plan, addCivilDays(START_DATE, dayIndex), createTestCalendar());

it('finishes on the goal date whichever earlier days are missed', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 603, size: 'max' }), (readingDays) => {
      let plan = createPlan({ kind: 'days', dayCount: readingDays.length + 1 }, START_DATE);
      readingDays.forEach((isReadingDay, dayIndex) => {
        if (isReadingDay)
          plan = setReadPageCount(
            plan,
            getProgressOnDay(plan, dayIndex).portion.lastPage,
            addCivilDays(START_DATE, dayIndex),
          );
      });

      expect(getProgressOnDay(plan, readingDays.length)).toMatchObject({
        isComplete: false,
        portion: { lastPage: 604 },
      });
    }),
    { numRuns: 30 },
  );
});

it('keeps the portion fixed while it is read', () => {
  const plan = setReadPageCount(THIRTY_DAY_PLAN, 5, START_DATE);

  expect(getProgressOnDay(plan, 0).portion).toEqual({
    firstPage: 1,
    lastPage: 21,
    pageCount: 21,
    unreadPageCount: 16,
  });
});

it('spreads missed pages over the remaining days', () => {
  expect(getProgressOnDay(THIRTY_DAY_PLAN, 10).portion.pageCount).toBe(31);
});

it('shortens later portions after reading ahead', () => {
  expect(getProgressOnDay(setReadPageCount(THIRTY_DAY_PLAN, 314, START_DATE), 1).portion.pageCount).toBe(10);
});

it('continues at the original pace after the goal date', () => {
  const plan = setReadPageCount(THIRTY_DAY_PLAN, 504, START_DATE);

  expect(getProgressOnDay(plan, 40)).toMatchObject({
    isExtended: true,
    remainingDayCount: 5,
    portion: { pageCount: 20 },
  });
});

it('starts the portion at a corrected lower page', () => {
  const plan = setReadPageCount(setReadPageCount(THIRTY_DAY_PLAN, 100, START_DATE), 10, '2027-01-10');

  expect(getProgressOnDay(plan, 1).portion.firstPage).toBe(11);
});

it('ignores a page that is not the next unread page', () => {
  expect(recordPageRead(THIRTY_DAY_PLAN, 42, START_DATE)).toBe(THIRTY_DAY_PLAN);
});

it.each([
  [-1, '2027-03-09'],
  [0, '2027-03-08'],
  [1, '2027-03-07'],
])('ends Ramadan 1448 with hijriOffset %d on %s', (hijriOffset, expectedDate) => {
  const plan = createPlan(createRamadanGoal(START_DATE, createTestCalendar()), START_DATE);

  expect(calculateProgress(plan, START_DATE, createTestCalendar({ hijriOffset })).endDate).toBe(expectedDate);
});

it.each([
  ['2027-03-08', 1448],
  ['2027-03-09', 1449],
])('on %s chooses Ramadan %d', (today, hijriYear) => {
  expect(createRamadanGoal(today, createTestCalendar())).toEqual({ kind: 'ramadan', hijriYear });
});
