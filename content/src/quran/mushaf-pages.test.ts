import { listPageLines } from './mushaf-pages';
import { listSurahs } from './surahs';
import { listVerses } from './verses';

const PAGES = Array.from({ length: 604 }, (_, index) => listPageLines(index + 1));
const SURAH_NUMBERS = listSurahs().map((surah) => surah.number);
const listLines = (kind) => PAGES.flat().filter((line) => line.kind === kind);

it('has 15 lines on every page after the second', () => {
  expect(new Set(PAGES.slice(2).map((lines) => lines.length))).toEqual(new Set([15]));
});

it('contains every word and verse number once, in order', () => {
  const actualTokens = listLines('text')
    .flatMap((line) => line.segments)
    .flatMap(({ words, ayah, isVerseEnd }) => (isVerseEnd ? [...words, ayah] : words));
  const expectedTokens = SURAH_NUMBERS.flatMap((surah) => listVerses(surah)).flatMap(({ text, ayah }) => [
    text,
    ayah,
  ]);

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
