import fc from 'fast-check';

import { countVerses, createKhatmahPlan, DIVISIONS } from '../../../test/create-khatmah-plan';
import { createTestCalendar } from '../../../test/create-test-calendar';
import { addCivilDays } from '../calendar/civil-date';
import { createPlan, createRamadanGoal, setReadVerseCount } from './khatmah-plan';
import { calculateProgress } from './khatmah-progress';

const START_DATE = '2027-01-09';
const JUZ_GOAL = { kind: 'dailyJuz' };

function getProgressOnDay(plan, dayIndex, hijriOffset = 0) {
  const today = addCivilDays(START_DATE, dayIndex);
  return calculateProgress(plan, {
    today,
    hijriCalendar: createTestCalendar({ hijriOffset }),
    divisions: DIVISIONS,
  });
}

function readPortion(plan, dayIndex) {
  return setReadVerseCount(
    plan,
    getProgressOnDay(plan, dayIndex).portionEnd,
    addCivilDays(START_DATE, dayIndex),
  );
}

function listPortionEnds(goal, dayCount) {
  let plan = createPlan(goal, START_DATE);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    plan = readPortion(plan, dayIndex);
    return plan.readVerseCount;
  });
}

describe('a plan with an end date', () => {
  it('finishes on that date whichever earlier days are missed', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 603, size: 'max' }), (readingDays) => {
        const plan = readingDays.reduce(
          (currentPlan, isReadingDay, dayIndex) =>
            isReadingDay ? readPortion(currentPlan, dayIndex) : currentPlan,
          createPlan({ kind: 'days', dayCount: readingDays.length + 1 }, START_DATE),
        );

        expect(getProgressOnDay(plan, readingDays.length)).toMatchObject({
          isComplete: false,
          portionEnd: 6236,
        });
      }),
      { numRuns: 30 },
    );
  });

  it.each([3, 7, 15, 29, 30, 40, 60, 90, 120])(
    'ends every portion of %d days at a natural break',
    (dayCount) => {
      const breaks = new Set([...DIVISIONS.breakGroups.flat(), 6236]);

      expect(listPortionEnds({ kind: 'days', dayCount }, dayCount).filter((end) => !breaks.has(end))).toEqual(
        [],
      );
    },
  );

  it('gives whole pages at one page a day', () => {
    expect(listPortionEnds({ kind: 'days', dayCount: 604 }, 604)).toEqual(DIVISIONS.pageBoundaries.slice(1));
  });

  it('keeps the portion fixed while it is read', () => {
    expect(getProgressOnDay(createKhatmahPlan(5), 0).portion).toEqual({
      firstPage: 1,
      lastPage: 21,
      pageCount: 21,
      unreadPageCount: 16,
    });
  });

  it('spreads missed pages over the remaining days', () => {
    expect(getProgressOnDay(createKhatmahPlan(0), 10).portion.pageCount).toBe(31);
  });

  it('shortens later portions after reading ahead', () => {
    expect(getProgressOnDay(createKhatmahPlan(311), 1).portion.pageCount).toBe(10);
  });

  it('continues at the original pace after its date', () => {
    expect(getProgressOnDay(createKhatmahPlan(504), 40)).toMatchObject({
      isExtended: true,
      remainingDayCount: 5,
    });
  });

  it('offers no extension after one missed day', () => {
    expect(getProgressOnDay(createKhatmahPlan(0), 1).offeredEndDate).toBeNull();
  });

  it('starts the portion at a corrected lower page', () => {
    const plan = setReadVerseCount(createKhatmahPlan(100), countVerses(10), '2027-01-10');

    expect(getProgressOnDay(plan, 1).portion.firstPage).toBe(11);
  });
});

describe('a juz a day', () => {
  it('ends each portion with its juz', () => {
    expect(listPortionEnds(JUZ_GOAL, 30)).toEqual(DIVISIONS.juzBoundaries.slice(1));
  });

  it('moves the end date after missed days, and keeps the portion', () => {
    expect(getProgressOnDay(createPlan(JUZ_GOAL, START_DATE), 10)).toMatchObject({
      endDate: '2027-02-17',
      portion: { lastPage: 21 },
    });
  });

  it('adds the next juz to a last unread page', () => {
    expect(getProgressOnDay(createKhatmahPlan(20, { goal: JUZ_GOAL }), 1).portion).toMatchObject({
      firstPage: 21,
      lastPage: 41,
    });
  });
});

it.each([
  [-1, '2027-03-09'],
  [0, '2027-03-08'],
  [1, '2027-03-07'],
])('ends Ramadan 1448 with hijriOffset %d on %s', (hijriOffset, expectedDate) => {
  const plan = createPlan({ kind: 'ramadan', hijriYear: 1448 }, START_DATE);

  expect(getProgressOnDay(plan, 0, hijriOffset).endDate).toBe(expectedDate);
});

it.each([
  ['2027-03-08', 1448],
  ['2027-03-09', 1449],
])('on %s chooses Ramadan %d', (today, hijriYear) => {
  expect(createRamadanGoal(today, createTestCalendar())).toEqual({ kind: 'ramadan', hijriYear });
});
