import { ADHKAR_CATEGORY_IDS } from '../types/adhkar';
import { findDhikr, getDhikr, listAdhkar, listAllAdhkar } from './catalog';
import { AFTER_ADHAN_ID, DEFAULT_TASBIH_IDS, IFTAR_ID } from './entry-ids';
import { resolveDhikrText } from './resolve-text';
import { formatSource, GRADE_NAMES, GRADER_NAMES } from './source-names';

const catalog = listAllAdhkar();
const hadithEntries = catalog.filter(({ kind }) => kind === 'hadith');
const listFailingIds = (entries, isValid) => entries.filter((dhikr) => !isValid(dhikr)).map(({ id }) => id);

describe('coverage', () => {
  it('has at least 250 distinct texts', () => {
    expect(new Set(catalog.map((dhikr) => resolveDhikrText(dhikr).text)).size).toBeGreaterThanOrEqual(250);
  });

  it('has no empty category', () => {
    expect(ADHKAR_CATEGORY_IDS.filter((categoryId) => listAdhkar(categoryId).length === 0)).toEqual([]);
  });

  it.each([
    ['morning', 20],
    ['evening', 20],
    ['sleep', 12],
    ['after-prayer', 10],
    ['quranic-supplications', 40],
    ['supplications', 50],
    ['ruqyah-sunnah', 10],
  ])('%s has at least %i entries', (categoryId, minCount) => {
    expect(listAdhkar(categoryId).length).toBeGreaterThanOrEqual(minCount);
  });

  it.each([AFTER_ADHAN_ID, IFTAR_ID, ...DEFAULT_TASBIH_IDS])('has the hadith entry %s', (id) => {
    expect(getDhikr(id).kind).toBe('hadith');
  });
});

describe('lookup', () => {
  it('finds every entry by its own ID', () => {
    expect(listFailingIds(catalog, (dhikr) => findDhikr(dhikr.id) === dhikr)).toEqual([]);
  });

  it('lists every entry under its categoryId', () => {
    expect(listFailingIds(catalog, (dhikr) => listAdhkar(dhikr.categoryId).includes(dhikr))).toEqual([]);
  });

  it.each(['', 'morning-unknown', 'constructor'])('findDhikr returns null for "%s"', (id) => {
    expect(findDhikr(id)).toBeNull();
  });

  it('getDhikr throws for an unknown ID', () => {
    expect(() => getDhikr('unknown')).toThrow(RangeError);
  });
});

describe('entries', () => {
  it('have a positive integer repeatTarget', () => {
    expect(
      listFailingIds(catalog, ({ repeatTarget }) => Number.isInteger(repeatTarget) && repeatTarget > 0),
    ).toEqual([]);
  });

  it('have only Arabic words and commas in a recited text', () => {
    const isArabicWord = (word) => /^[\u0621-\u064a][\u0621-\u0652]*،?$/.test(word);

    expect(listFailingIds(hadithEntries, ({ text }) => text.split(' ').every(isArabicWord))).toEqual([]);
  });

  it('have a vowel or sukun on every consonant', () => {
    // Long vowels, and the silent lam of the article before a doubled letter.
    const unmarkedLetters = /[اىآ]|(?<=\u064f\u0651?)و|(?<=\u0650\u0651?)ي|ل(?=[\u0621-\u064a].\u0651)/g;
    const unvowelledConsonant = /[\u0621-\u064a](?![\u064b-\u0650\u0652])/;
    const isVowelled = ({ text }) => !unvowelledConsonant.test(text.replace(unmarkedLetters, '-'));

    expect(listFailingIds(hadithEntries, isVowelled)).toEqual([]);
  });

  it('cite only grades and graders that have names', () => {
    const hasNames = ({ collection, grade, grader }) =>
      collection === 'hisn-al-muslim' || (grade in GRADE_NAMES && grader in GRADER_NAMES);

    expect(listFailingIds(catalog, ({ sources }) => sources.every(hasNames))).toEqual([]);
  });

  it.each([5069, 5072, 5073, 5081, 5084])('that cite Abu Dawud %i are marked as disputed', (number) => {
    const entries = catalog.filter(({ sources }) =>
      sources.some((source) => formatSource(source, 'en') === `Abu Dawud ${number}`),
    );

    expect(entries.map(({ dispute }) => dispute?.weakenedBy.includes('albani'))).toEqual([true, true]);
  });
});
