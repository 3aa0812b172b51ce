import fc from 'fast-check';

import { getBundledText } from '../editions/test/bundled-texts';
import { listAllAdhkar } from './catalog';
import { getDhikrTitle } from './localized-texts';
import { resolveDhikrText } from './resolve-text';
import { createQueryMatcher, createSearchDocument, searchAdhkar } from './search-adhkar';
import { getDhikrMeaning, getDhikrTransliteration } from './segments';

const translation = { id: 'en-sahih', text: getBundledText('en-sahih') };
const editions = { translation, transliteration: getBundledText('en-transliteration') };
const searchIds = (query) => searchAdhkar(query, editions).map(({ id }) => id);

describe('searchAdhkar', () => {
  it.each([
    ['vowelled Arabic', 'ذَهَبَ الظَّمَأُ', 'iftar'],
    ['Arabic without vowels or hamza', 'ذهب الظما', 'iftar'],
    ['another spelling of an Arabic word', 'فاطر السماوات والأرض', 'morning-evil-of-the-self'],
    ['a Quran passage in modern spelling', 'مقيم الصلاة', 'quranic-supplications-prayer'],
    ['a surah name', 'الكهف', 'quranic-supplications-cave'],
    ['an English meaning in any case', ' THIRST has gone ', 'iftar'],
    ['words in any order', 'veins thirst', 'iftar'],
    ['a transliteration', 'raditu billahi', 'morning-contentment'],
    ['a transliteration with other word breaks', 'alhamdulillah', 'praise-alhamdulillah'],
    ['a transliteration with doubled vowels', 'subhaan allaah', 'praise-subhanallah'],
  ])('finds %s', (_, query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  it('ranks a title match above a text match', () => {
    expect(getDhikrTitle(searchAdhkar('debt', editions)[0], 'en')).toContain('debt');
  });

  it('does not match an English query inside a word', () => {
    expect(searchIds('hirst')).toEqual([]);
  });

  it('does not match the words of a verse that precede firstWord', () => {
    expect(searchIds('ومنهم من يقول')).not.toContain('quranic-supplications-both-worlds');
  });

  it.each([
    ['an empty query', ''],
    ['only punctuation', ' .*( ، '],
    ['a query over 2,000 characters', 'allah '.repeat(400)],
  ])('returns nothing for %s', (_, query) => {
    expect(searchAdhkar(query, editions)).toEqual([]);
  });

  it('finds an entry once by any four consecutive words of its texts', () => {
    const entries = fc.constantFrom(...listAllAdhkar());
    const textGetters = fc.constantFrom(
      (dhikr) => resolveDhikrText(dhikr).plainText,
      (dhikr) => getDhikrMeaning(dhikr, 'en', translation),
      (dhikr) => getDhikrTransliteration(dhikr, editions.transliteration),
    );
    fc.assert(
      fc.property(entries, textGetters, fc.nat(), (dhikr, getText, offset) => {
        const words = getText(dhikr).split(' ');
        const start = offset % Math.max(1, words.length - 3);

        const ids = searchIds(words.slice(start, start + 4).join(' '));

        expect(ids.filter((id) => id === dhikr.id)).toHaveLength(1);
      }),
    );
  });
});

describe('createQueryMatcher', () => {
  it('matches mixed text regardless of diacritics and case', () => {
    expect(createQueryMatcher('يسر exam')(createSearchDocument('Before the EXAM: رَبِّ يَسِّرْ'))).toBe(true);
  });

  it('rejects a text that lacks a query word', () => {
    expect(createQueryMatcher('exam travel')(createSearchDocument('Before the exam'))).toBe(false);
  });
});
