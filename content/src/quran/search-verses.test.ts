import fc from 'fast-check';

import { getBundledEntry } from '../editions/test/bundled-texts';
import { nodeContentReader } from '../files/node-content-reader';
import { toVerseReference } from './positions';
import { findVerseMatches, loadVerseSearchIndex, searchVerses } from './search-verses';
import { getBundledVerse } from './test/bundled-verses';

const toVerseKey = ({ surah, ayah }) => `${surah}:${ayah}`;
const listVerseKeys = async (query) => (await searchVerses(query, nodeContentReader)).map(toVerseKey);

async function listHighlights(query, verseKey) {
  const matches = await searchVerses(query, nodeContentReader);
  const { surah, ayah, editionId, listRanges } = matches.find((match) => toVerseKey(match) === verseKey);
  const text =
    editionId === null ? getBundledVerse(surah, ayah).text : getBundledEntry(editionId, surah, ayah);
  return listRanges(text).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['آمنوا بالله ورسوله', '4:136'],
  ['آمنوا بالله ورسوله', '57:7'],
  ['الصلاة', '2:3'],
  ['الصلوة', '2:3'],
  ['السموات', '2:255'],
  ['السماوات', '2:255'],
  ['ياأيها الناس', '2:21'],
  ['يا أيها الناس', '2:21'],
  ['داود', '38:26'],
  ['اسحق', '2:133'],
  ['رؤوف رحيم', '9:128'],
  ['مسؤولا', '17:34'],
  ['الرحمان', '55:1'],
  ['امرأة فرعون', '66:11'],
  ['يسئلونك', '2:189'],
  ['طه ١', '20:1'],
  ['WITH HARDSHIP', '94:6'],
  ['quran', '2:185'],
  ['prayer patience', '2:45'],
  ['neighbour', '4:36'],
  ['patiense', '2:153'],
  ['bismillah', '1:1'],
  ['kun fayakun', '36:82'],
  ['innalillahi wainnailaihi rojiun', '2:156'],
  ['Ramadan', '2:185'],
  ['Musa', '20:9'],
  ['zakat', '2:43'],
])('finds "%s" in %s', async (query, verseKey) => {
  expect(await listVerseKeys(query)).toContain(verseKey);
});

it('finds a phrase in both of the mushaf’s spellings of ta marbuta', async () => {
  expect((await listVerseKeys('رحمة الله')).sort()).toEqual([
    '11:73',
    '2:218',
    '30:50',
    '39:53',
    '3:107',
    '7:56',
  ]);
});

it('does not read a modern word as the Uthmani spelling of another', async () => {
  expect(await listVerseKeys('ملك')).not.toContain('1:4');
});

it('does not correct a word that the text has', async () => {
  expect(await listVerseKeys('spider')).toEqual(['29:41']);
});

it('ranks the verse with the exact phrase first', async () => {
  expect((await listVerseKeys('are our gods better'))[0]).toBe('43:58');
});

it.each([
  ['display text', (surah, ayah) => getBundledVerse(surah, ayah).text],
  ['standard text', (surah, ayah) => getBundledVerse(surah, ayah).standardText],
  ['translation', (surah, ayah) => getBundledEntry('en-sahih', surah, ayah)],
])('finds a verse from the first words of its %s', (_name, getText) =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(6235).map(toVerseReference),
      fc.integer({ min: 2, max: 200 }),
      async (verse, wordCount) => {
        const query = getText(verse.surah, verse.ayah).split(' ').slice(0, wordCount).join(' ');

        expect(await listVerseKeys(query)).toContain(toVerseKey(verse));
      },
    ),
  ),
);

it.each([
  ['id', 'tentang laba-laba'],
  ['ms', 'tentang labah-labah'],
  ['tr', 'ÖRÜMCEK hakkında'],
  ['fr', 'verset de l’araignee'],
  ['ur', 'مکڑی کا گھر'],
  ['bn', 'মাকড়সা'],
  ['bn', 'spider'],
])('finds the verse of the spider in %s from "%s"', async (language, query) => {
  const index = await loadVerseSearchIndex(language, nodeContentReader);

  expect(findVerseMatches(index, index.parseQuery(query)).map(toVerseKey)).toEqual(['29:41']);
});

describe('listRanges', () => {
  it('selects the Uthmani words of a modern query', async () => {
    const expectedText = getBundledVerse(2, 21).text.split(' ').slice(0, 2).join(' ');

    expect(await listHighlights('يا أيها الناس', '2:21')).toEqual([expectedText]);
  });

  it('selects each word of a query that is not a phrase of the translation', async () => {
    expect(await listHighlights('prayer patience', '2:45')).toEqual(['patience', 'prayer']);
  });

  it('selects the English word for an Islamic term', async () => {
    expect(await listHighlights('Musa', '20:9')).toEqual(['Moses']);
  });

  it('selects a phrase of the transliteration', async () => {
    expect(await listHighlights('kun fayakoon', '36:82')).toEqual(['kun fa yakūn']);
  });
});
