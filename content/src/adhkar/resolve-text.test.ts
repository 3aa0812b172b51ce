import { getBasmala, getStandardText, getVerse } from '../quran/verses';
import { normalizeSearchText } from '../text/normalize';
import { getDhikr, listAllAdhkar } from './catalog';
import { resolveDhikrText } from './resolve-text';

const excerpts = listAllAdhkar().filter(({ passage }) => passage?.firstWord !== undefined);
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

it('puts the basmala before a passage that opens a surah', () => {
  expect(resolveDhikrText(getDhikr('morning-al-ikhlas')).text.split('\n')[0]).toBe(getBasmala());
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
  ['ربنا', /^Our Lord/, /^rabbana /],
  ['رب', /^My Lord/, /^rabbi /],
])(
  'starts the meaning and transliteration where the excerpt starts with %s',
  (word, meaning, transliteration) => {
    const texts = excerpts.map(resolveDhikrText).filter(({ text }) => getFirstWord(text) === word);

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
