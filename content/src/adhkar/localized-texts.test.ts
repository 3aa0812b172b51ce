import { ADHKAR_CATEGORY_IDS, CATEGORY_IDS } from '../types/adhkar';
import { getDhikr, listAllAdhkar } from './catalog';
import { loadLanguageFile } from './language-files';
import {
  getDhikrInstruction,
  getDhikrTitle,
  getDhikrVirtue,
  getHadithMeaning,
  listCategoryKeywords,
  listDhikrKeywords,
} from './localized-texts';

const catalog = listAllAdhkar();
const hadithEntries = catalog.filter(({ kind }) => kind === 'hadith');
const listKeys = (entries, field) => entries.flatMap((dhikr) => dhikr[field] ?? []);

describe.each([
  ['en', /^[^\u0621-\u064a]+$/],
  ['ar', /^[^a-z]+$/i],
])('the files of %s', (language, script) => {
  describe.each([
    ['categories', CATEGORY_IDS],
    ['titles', listKeys(catalog, 'titleId')],
    ['instructions', listKeys(catalog, 'instructionId')],
    ['virtues', listKeys(catalog, 'virtueId')],
    ['keywords', [...ADHKAR_CATEGORY_IDS, ...listKeys(catalog, 'titleId')]],
  ])('%s', (fileName, expectedKeys) => {
    const texts = loadLanguageFile(fileName, language);

    it('has exactly the keys that the catalog uses', () => {
      expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
    });

    it('is in the script of the language', () => {
      expect(Object.values(texts).filter((text) => !script.test(text))).toEqual([]);
    });
  });
});

describe('the English meanings', () => {
  it('have one key for each wording of a hadith', () => {
    expect(new Set(Object.keys(loadLanguageFile('meanings', 'en')))).toEqual(
      new Set(listKeys(hadithEntries, 'wordingId')),
    );
  });

  it('join to whole sentences', () => {
    const meanings = hadithEntries.map((dhikr) => getHadithMeaning(dhikr, 'en'));

    expect(meanings.filter((meaning) => !/^\[?[A-Z].+\.\]?$/.test(meaning))).toEqual([]);
  });

  it('have brackets wherever the Arabic has them', () => {
    const bracketedEntries = hadithEntries.filter(({ text }) => text.includes('['));

    expect(bracketedEntries.filter((dhikr) => !/\[.+\]/.test(getHadithMeaning(dhikr, 'en')))).toEqual([]);
  });
});

describe('reading a text', () => {
  const dhikr = getDhikr('morning-by-you');

  it('uses the requested language', () => {
    expect(getDhikrTitle(getDhikr('sleep-ayat-al-kursi'), 'ar')).toBe('آية الكرسي');
  });

  it('falls back to English for a file that the language lacks', () => {
    expect(getHadithMeaning(dhikr, 'ar')).toMatch(/^O Allah, by You/);
  });

  it('falls back to English for a language without files', () => {
    expect(getDhikrTitle(dhikr, 'zz')).toBe('By You we reach the morning');
  });

  it.each([getDhikrInstruction, getDhikrVirtue])('%p returns null if the entry has none', (getText) => {
    expect(getText(dhikr, 'en')).toBeNull();
  });
});

describe('keywords', () => {
  it.each([
    ['quranic-supplications-knowledge', 'en', 'exam'],
    ['waking-bad-dream', 'en', 'nightmare'],
    ['home-entering-toilet', 'en', 'bathroom'],
    ['praise-salawat', 'en', 'durood'],
    ['funeral-prayer', 'en', 'janazah'],
    ['distress-worry', 'ar', 'القلق'],
  ])('of %s in %s include %s', (id, language, keyword) => {
    expect(listDhikrKeywords(getDhikr(id), language)).toContain(keyword);
  });

  it('of a category include its everyday name', () => {
    expect(listCategoryKeywords('mosque', 'en')).toContain('masjid');
  });
});
