import { getPageNumber, toVerseIndex, toVerseReference } from '@remembrance/content/quran/positions';
import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import fc from 'fast-check';

import { addCivilDays } from '../calendar/civil-date';
import { addSpan } from './memorized-spans';
import { planRevision, rateRevision, RATINGS, suggestDailyPageCount } from './revision';

const TODAY = '2027-01-09';
const { pageStartIndexes, surahStartIndexes, juzStartIndexes } = loadQuranMetadata();

const createSurahsSpan = (firstSurah: number, lastSurah = firstSurah) => ({
  start: surahStartIndexes[firstSurah - 1],
  end: surahStartIndexes[lastSurah] ?? VERSE_COUNT,
});
const planDay = (spans, dayIndex: number, dailyPageCount = 3) =>
  planRevision(spans, {
    today: addCivilDays(TODAY, dayIndex),
    dailyPageCount,
    pageStartIndexes,
    surahStartIndexes,
  });
const countPages = ({ start, end }) =>
  getPageNumber(toVerseReference(end - 1)) - getPageNumber(toVerseReference(start)) + 1;

const AL_MULK = createSurahsSpan(67);

describe('the daily passage', () => {
  it('leaves out a surah that only begins on its last page', () => {
    expect(planDay(addSpan([], createSurahsSpan(67, 77), TODAY), 0)).toEqual(AL_MULK);
  });

  it('ends with a page within a long surah', () => {
    const { end } = planDay(addSpan([], createSurahsSpan(2), TODAY), 0, 2);

    expect(end).toBe(toVerseIndex({ surah: 2, ayah: 17 }));
  });

  it('ends before a verse that is not memorized', () => {
    const spans = addSpan(addSpan([], createSurahsSpan(112), TODAY), createSurahsSpan(114), TODAY);

    expect(planDay(spans, 0)).toEqual(createSurahsSpan(112));
  });

  it('is the same after 40 missed days', () => {
    const spans = addSpan([], createSurahsSpan(67, 114), TODAY);

    expect(planDay(spans, 40)).toEqual(planDay(spans, 0));
  });
});

describe('a rating', () => {
  it.each([
    ['hard', 1],
    ['good', 3],
    ['easy', 7],
  ])('of %s returns a new passage after %i days', (rating, dayCount) => {
    const spans = rateRevision(addSpan([], AL_MULK, TODAY), AL_MULK, rating, TODAY);

    expect([planDay(spans, dayCount - 1), planDay(spans, dayCount)]).toEqual([null, AL_MULK]);
  });

  it('of hard returns the passage ahead of those that have been due for longer', () => {
    const spans = rateRevision(addSpan([], createSurahsSpan(1, 114), TODAY), AL_MULK, 'hard', TODAY);

    expect(planDay(spans, 1)).toEqual(AL_MULK);
  });
});

describe.each([
  { juzCount: 1, maxGapDayCount: 60 },
  { juzCount: 5, maxGapDayCount: 90 },
  { juzCount: 30, maxGapDayCount: 100 },
])('a year with $juzCount juz', ({ juzCount, maxGapDayCount }) => {
  const DAY_COUNT = 365;
  const memorizedSpan = { start: juzStartIndexes.at(-juzCount), end: VERSE_COUNT };
  const dailyPageCount = suggestDailyPageCount(countPages(memorizedSpan));

  /** A rating of null is a missed day. */
  function simulateYear(ratings) {
    let spans = addSpan([], memorizedSpan, TODAY);
    const revisedDayIndexes = Array(VERSE_COUNT).fill(0);
    const pageCounts = [];
    const gapDayCounts = [];
    const recordGap = ({ start, end }, dayIndex: number) =>
      gapDayCounts.push(dayIndex - Math.min(...revisedDayIndexes.slice(start, end)));
    ratings.forEach((rating, dayIndex) => {
      const span = planDay(spans, dayIndex, dailyPageCount);
      if (span === null) return;
      pageCounts.push(countPages(span));
      if (rating === null) return;
      recordGap(span, dayIndex);
      revisedDayIndexes.fill(dayIndex, span.start, span.end);
      spans = rateRevision(spans, span, rating, addCivilDays(TODAY, dayIndex));
    });
    recordGap(memorizedSpan, DAY_COUNT);
    return { pageCounts, gapDayCounts };
  }

  const dayArbitrary = fc.option(fc.constantFrom(...RATINGS), { freq: 7 });
  const years = [
    ...RATINGS.map((rating) => Array(DAY_COUNT).fill(rating)),
    ...fc.sample(fc.array(dayArbitrary, { minLength: DAY_COUNT, maxLength: DAY_COUNT }), 10),
  ].map(simulateYear);

  it('keeps every day within its pages', () => {
    expect(Math.max(...years.flatMap(({ pageCounts }) => pageCounts))).toBe(dailyPageCount);
  });

  it(`revises every verse at least every ${maxGapDayCount} days`, () => {
    expect(Math.max(...years.flatMap(({ gapDayCounts }) => gapDayCounts))).toBeLessThanOrEqual(
      maxGapDayCount,
    );
  });
});
