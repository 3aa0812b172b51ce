import { listPageLines } from './mushaf-pages';
import { getPageNumber, getQuarterStart } from './positions';
import { splitMushafWords } from './quran-format';
import { listSurahs, loadQuranMetadata } from './surahs';
import { getBundledVerse, getWholeText, listBundledVerses } from './test/bundled-verses';

const listTokens = ({ surah, ayah }) => [
  ...splitMushafWords(getBundledVerse(surah, ayah).text),
  String(ayah),
];
const { pageLayouts } = getWholeText();
const PAGES = Array.from({ length: 604 }, (_, index) =>
  listPageLines(loadQuranMetadata(), index + 1, pageLayouts[index + 1], listTokens),
);
const SURAH_NUMBERS = listSurahs().map((surah) => surah.number);
const listLines = (kind) => PAGES.flat().filter((line) => line.kind === kind);

it('has 15 lines on every page after the second', () => {
  expect(new Set(PAGES.slice(2).map((lines) => lines.length))).toEqual(new Set([15]));
});

it('contains every word and verse number once, in order', () => {
  const actualTokens = listLines('text')
    .flatMap((line) => line.segments)
    .flatMap(({ words, ornament }) => (ornament ? [...words, ornament] : words))
    .map((token) => token.text);
  const expectedTokens = SURAH_NUMBERS.flatMap((surah) => listBundledVerses(surah)).flatMap(
    ({ text, ayah }) => [text, ayah],
  );

  expect(actualTokens.join(' ').split(/\s/)).toEqual(expectedTokens.join(' ').split(/\s/));
});

it('has one banner for each surah', () => {
  expect(listLines('banner').map((line) => line.surah)).toEqual(SURAH_NUMBERS);
});

it('has one basmala line for each surah but Al-Fatihah and At-Tawbah', () => {
  expect(listLines('basmala').map((line) => line.surah)).toEqual(
    SURAH_NUMBERS.filter((surah) => surah !== 1 && surah !== 9),
  );
});

it('ends page 76 with the banner of An-Nisa', () => {
  expect(PAGES[75].at(-1)).toEqual({ kind: 'banner', surah: 4 });
});

it('has 5:77 on page 120, unlike the 1405 AH print', () => {
  expect(getPageNumber({ surah: 5, ayah: 77 })).toBe(120);
});

it('starts each hizb quarter at a hizb mark or a surah', () => {
  const quarterStarts = Array.from({ length: 240 }, (_, index) => getQuarterStart(index + 1));

  expect(
    quarterStarts.filter(({ surah, ayah }) => ayah > 1 && !getBundledVerse(surah, ayah).text.startsWith('۞')),
  ).toEqual([]);
});
