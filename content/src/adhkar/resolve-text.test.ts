import { getBasmala, getStandardText, getTranslation, getTransliteration, getVerse } from '../quran/verses';
import { normalizeSearchText } from '../text/normalize';
import { getDhikr, listAllAdhkar } from './catalog';
import { resolveDhikrText } from './resolve-text';

const passages = listAllAdhkar().filter(({ kind }) => kind === 'quran');
const excerpts = passages.filter(({ passage }) => passage.firstWord !== undefined);
const getFirstWord = (text) => normalizeSearchText(text).split(' ')[0];

it('returns the text of a hadith entry for display and for sharing', () => {
  const dhikr = getDhikr('iftar');

  expect(resolveDhikrText(dhikr)).toMatchObject({ text: dhikr.text, plainText: dhikr.text, quran: null });
});

it('resolves a verse in both encodings, with its number', () => {
  expect(resolveDhikrText(getDhikr('morning-ayat-al-kursi'))).toMatchObject({
    text: `${getVerse(2, 255).text}\u00a0٢٥٥`,
    plainText: `${getStandardText(2, 255)}\u00a0(٢٥٥)`,
  });
});

it.each([
  ['text', getBasmala()],
  ['plainText', getStandardText(1, 1)],
  ['meaning', getTranslation(1, 1)],
  ['transliteration', getTransliteration(1, 1)],
])('puts the basmala before the %s of a passage that opens a surah', (field, basmala) => {
  expect(resolveDhikrText(getDhikr('morning-al-ikhlas'))[field].split('\n')[0]).toBe(basmala);
});

it('does not repeat the basmala of al-Fatihah', () => {
  expect(resolveDhikrText(getDhikr('ruqyah-quran-al-fatihah')).quran.basmala).toBeNull();
});

it('starts both encodings of every excerpt at the same word', () => {
  for (const { text, plainText } of excerpts.map(resolveDhikrText)) {
    expect(getFirstWord(plainText)).toBe(getFirstWord(text));
  }
});

it.each([
  ['ربنا', /^Our Lord/, /^rabbana /i],
  ['رب', /^My Lord/, /^rabbi /i],
])(
  'starts the meaning and transliteration where the passage starts with %s',
  (word, meaning, transliteration) => {
    const texts = passages.map(resolveDhikrText).filter(({ text }) => getFirstWord(text) === word);

    expect(texts.length).toBeGreaterThan(10);
    for (const text of texts) {
      expect(text.meaning).toMatch(meaning);
      expect(text.transliteration).toMatch(transliteration);
    }
  },
);

it('removes the quotation marks around the meaning of an excerpt', () => {
  expect(excerpts.filter((dhikr) => /"|^'|'$/.test(resolveDhikrText(dhikr).meaning))).toEqual([]);
});

it('removes a quotation mark whose pair is outside the passage', () => {
  expect(resolveDhikrText(getDhikr('quranic-supplications-righteous-child')).meaning).not.toContain('"');
});

it('keeps the paired quotation marks of whole verses', () => {
  expect(resolveDhikrText(getDhikr('morning-al-ikhlas')).meaning).toMatch(/Say, ".+"$/);
});

it('replaces the comma at the end of a meaning with a full stop', () => {
  expect(resolveDhikrText(getDhikr('quranic-supplications-believers')).meaning).toMatch(/the Fire\.$/);
});
