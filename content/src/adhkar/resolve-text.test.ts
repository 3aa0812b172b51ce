import { getBundledVerse } from '../quran/test/bundled-verses';
import { normalizeSearchText } from '../text/normalize';
import { getDhikr, listAllAdhkar } from './catalog';
import { resolveDhikrText } from './resolve-text';

const excerpts = listAllAdhkar().filter(({ passage }) => passage?.firstWord !== undefined);
const getFirstWord = (text) => normalizeSearchText(text).split(' ')[0];

it('returns the text of a hadith entry for display and for sharing', () => {
  const dhikr = getDhikr('iftar');

  expect(resolveDhikrText(dhikr)).toEqual({ text: dhikr.text, plainText: dhikr.text, quran: null });
});

it('resolves a verse in both encodings, with its number', () => {
  expect(resolveDhikrText(getDhikr('morning-ayat-al-kursi'))).toMatchObject({
    text: `${getBundledVerse(2, 255).text}\u00a0٢٥٥`,
    plainText: `${getBundledVerse(2, 255).standardText}\u00a0(٢٥٥)`,
  });
});

it.each([
  ['text', getBundledVerse(1, 1).text],
  ['plainText', getBundledVerse(1, 1).standardText],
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
