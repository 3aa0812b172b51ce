import fc from 'fast-check';

import { getBundledText } from '../editions/test/bundled-texts';
import { nodeContentReader } from '../files/node-content-reader';
import { createQueryParser } from '../search/search-query';
import { CATEGORY_IDS } from '../types/adhkar';
import { getDhikr, listAllAdhkar } from './catalog';
import { getCategoryTitle, getDhikrTitle } from './localized-texts';
import { resolveDhikrText } from './resolve-text';
import { loadAdhkarIndex, searchAdhkar } from './search-adhkar';
import { getDhikrMeaning, getDhikrTransliteration } from './segments';

let searchIds;
let searchCategories;
const searchWordingIds = (query) => searchIds(query).map((id) => getDhikr(id).wordingId);

beforeAll(async () => {
  const index = await loadAdhkarIndex('en', nodeContentReader);
  const parseQuery = createQueryParser('en', [index.words]);
  searchIds = (query) => searchAdhkar(index, parseQuery(query), index.ids).adhkar;
  searchCategories = (query) => searchAdhkar(index, parseQuery(query), index.ids).categories;
});

it.each([
  ['vowelled Arabic', 'ذَهَبَ الظَّمَأُ', 'iftar'],
  ['Arabic without vowels or hamza', 'ذهب الظما', 'iftar'],
  ['another spelling of an Arabic word', 'فاطر السماوات والأرض', 'morning-evil-of-the-self'],
  ['a Quran passage in modern spelling', 'مقيم الصلاة', 'quranic-supplications-prayer'],
  ['a surah name', 'الكهف', 'quranic-supplications-cave'],
  ['an English meaning in any case', ' THIRST has gone ', 'iftar'],
  ['words in any order', 'veins thirst', 'iftar'],
  ['a transliteration', 'raditu billahi', 'morning-contentment'],
  ['a transliteration with other word breaks', 'alhamdu lillah', 'praise-alhamdulillah'],
  ['a transliteration with doubled vowels', 'subhaan allaah', 'praise-subhanallah'],
  ['a transliteration with other vowels', 'rodhitu billahi robba', 'morning-contentment'],
])('finds %s', (_, query, expectedId) => {
  expect(searchWordingIds(query)).toContain(getDhikr(expectedId).wordingId);
});

it.each([
  ['filler words', 'dua for travel', /^travel/],
  ['Arabic filler words', 'دعاء المطر', /rain/],
  ['a word that is not in the title', 'صلاة الاستخارة', /istikhara/],
  ['an everyday word', 'bathroom', /toilet/],
  ['an everyday Arabic word', 'القلق', /worry/],
  ['a South Asian term', 'durood', /salawat/],
  ['a word form', 'traveling', /^travel/],
  ['a plural', 'nightmares', /dream|fright/],
  ['a typing error', 'bathrom', /toilet/],
  ['a word that no entry has', 'dua for my exam on Tuesday', /knowledge|-ease/],
  ['a word that is also the end of اللهم', 'هم', /worry|sorrow/],
])('leads with the topic of a query with %s', (_, query, expectedPattern) => {
  expect(searchIds(query)[0]).toMatch(expectedPattern);
});

it.each(CATEGORY_IDS)('finds the category %s by its title', (categoryId) => {
  expect(searchCategories(getCategoryTitle(categoryId, 'en'))).toContain(categoryId);
});

it('ranks a title match above a text match', () => {
  expect(getDhikrTitle(getDhikr(searchIds('debt')[0]), 'en')).toContain('debt');
});

it.each(['forgive m', 'forgive pa'])(
  'keeps the results of the first word for the unfinished "%s"',
  (query) => {
    expect(searchIds(query)).toEqual(expect.arrayContaining(searchIds('forgive')));
  },
);

it('does not match an English query inside a word', () => {
  expect(searchIds('rgivene')).toEqual([]);
});

it('does not match the words of a verse that precede firstWord', () => {
  expect(searchIds('ومنهم من يقول')).not.toContain('quranic-supplications-both-worlds');
});

it.each([
  ['an empty query', ''],
  ['only punctuation', ' .*( ، '],
  ['a query over 2,000 characters', 'allah '.repeat(400)],
])('returns nothing for %s', (_, query) => {
  expect(searchIds(query)).toEqual([]);
});

it('finds a wording once by any four consecutive words of its texts', () => {
  const translation = { id: 'en-sahih', text: getBundledText('en-sahih') };
  const entries = fc.constantFrom(...listAllAdhkar());
  const textGetters = fc.constantFrom(
    (dhikr) => resolveDhikrText(dhikr).plainText,
    (dhikr) => getDhikrMeaning(dhikr, 'en', translation),
    (dhikr) => getDhikrTransliteration(dhikr, getBundledText('en-transliteration')),
  );
  fc.assert(
    fc.property(entries, textGetters, fc.nat(), (dhikr, getText, offset) => {
      const words = getText(dhikr).split(' ');
      const start = offset % Math.max(1, words.length - 3);

      const wordingIds = searchWordingIds(words.slice(start, start + 4).join(' '));

      expect(wordingIds.filter((id) => id === dhikr.wordingId)).toHaveLength(1);
    }),
  );
});
