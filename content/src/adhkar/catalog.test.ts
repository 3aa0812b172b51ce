import { normalizeSearchText } from '../text/normalize';
import { ADHKAR_CATEGORY_IDS } from '../types/adhkar';
import { findDhikr, getDhikr, listAdhkar, listAllAdhkar } from './catalog';
import { estimateDurationSeconds } from './duration';
import { AFTER_ADHAN_ID, DEFAULT_TASBIH_IDS, IFTAR_ID } from './entry-ids';
import releasedIds from './released-ids.json';
import { resolveDhikrText } from './resolve-text';
import { formatSource } from './source-names';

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

  it('finds every ID that a released version stored', () => {
    expect(releasedIds.filter((id) => findDhikr(id) === null)).toEqual([]);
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

  it('have only Arabic words, commas and brackets in a recited text', () => {
    const isArabicWord = (word) => /^\[?[\u0621-\u064a][\u0621-\u0652]*\]?،?$/.test(word);

    expect(listFailingIds(hadithEntries, ({ text }) => text.split(' ').every(isArabicWord))).toEqual([]);
  });

  it('have a vowel or sukun on every consonant', () => {
    // Long vowels, and the silent lam of the article before a doubled letter.
    const unmarkedLetters = /[اىآ]|(?<=\u064f\u0651?)و|(?<=\u0650\u0651?)ي|ل(?=[\u0621-\u064a].\u0651)/g;
    const unvowelledConsonant = /[\u0621-\u064a](?![\u064b-\u0650\u0652])/;
    const isVowelled = ({ text }) => !unvowelledConsonant.test(text.replace(unmarkedLetters, '-'));

    expect(listFailingIds(hadithEntries, isVowelled)).toEqual([]);
  });

  it('share a wordingId exactly when they have the same words', () => {
    const texts = catalog.map((dhikr) => normalizeSearchText(resolveDhikrText(dhikr).plainText));
    const hasFirstIdOfText = (dhikr) =>
      dhikr.wordingId === catalog[texts.indexOf(texts[catalog.indexOf(dhikr)])].wordingId;

    expect(listFailingIds(catalog, hasFirstIdOfText)).toEqual([]);
    expect(new Set(catalog.map(({ wordingId }) => wordingId)).size).toBe(new Set(texts).size);
  });

  it.each([5069, 5072, 5073, 5081, 5084])('that cite Abu Dawud %i are marked as disputed', (number) => {
    const entries = catalog.filter(({ sources }) =>
      sources.some((source) => formatSource(source, 'en') === `Abu Dawud ${number}`),
    );

    expect(entries.map(({ dispute }) => dispute?.weakenedBy.includes('albani'))).toEqual([true, true]);
  });
});

describe.each(['morning', 'evening', 'sleep', 'after-prayer'])('the %s routine', (categoryId) => {
  const essentials = listAdhkar(categoryId).filter(({ isEssential }) => isEssential);

  it('has Essentials of 3.5 to 6 minutes', () => {
    const durationSeconds = essentials.reduce((sum, dhikr) => sum + estimateDurationSeconds(dhikr), 0);

    expect(durationSeconds).toBeGreaterThan(210);
    expect(durationSeconds).toBeLessThan(360);
  });

  it('has no disputed entry in its Essentials', () => {
    expect(listFailingIds(essentials, ({ dispute }) => dispute === undefined)).toEqual([]);
  });
});

describe('phrases', () => {
  it('have at most 13 words', () => {
    const hasShortPhrases = ({ phrases }) => phrases.every(({ text }) => text.split(' ').length <= 13);

    expect(listFailingIds(hadithEntries, hasShortPhrases)).toEqual([]);
  });

  it('mark both mentions of the need in istikhara', () => {
    const markedPhrases = getDhikr('istikhara-supplication').phrases.filter(
      (phrase) => phrase.isFollowedByNeed,
    );

    expect(markedPhrases.map(({ text }) => normalizeSearchText(text))).toEqual([
      expect.stringMatching(/هذا الامر$/),
      expect.stringMatching(/هذا الامر$/),
    ]);
  });
});

describe('the wording of Hisn al-Muslim', () => {
  it.each([
    ['morning-sayyid-al-istighfar', 'وابوء بذنبي', 'وابوء لك بذنبي'],
    ['sleep-my-soul', 'اللهم انك خلقت', 'اللهم خلقت'],
    ['sleep-lord-of-the-heavens', 'السموات السبع ورب', 'السموات ورب'],
    ['home-leaving', 'الله ولا حول', 'الله لا حول'],
    ['fasting-new-moon', 'بالامن', 'باليمن'],
  ])('is the text of %s, and the narration’s is in its source', (id, bookletWords, narrationWords) => {
    const { text, sources } = getDhikr(id);

    expect(normalizeSearchText(text)).toContain(bookletWords);
    expect(normalizeSearchText(sources[1].wording)).toContain(narrationWords);
  });

  it('is the text of home-entering', () => {
    expect(normalizeSearchText(getDhikr('home-entering').text)).toContain('بسم الله ولجنا');
  });

  it('keeps the brackets of an ending in its transliteration', () => {
    expect(getDhikr(AFTER_ADHAN_ID).phrases.at(-1).transliteration).toBe('[innaka lā tukhliful-mī‘ād]');
  });
});
