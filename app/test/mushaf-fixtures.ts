import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import { getWholeText, listBundledVerses } from '@remembrance/content/quran/test/bundled-verses';

/** Every token of the fake editions. */
export const FAKE_GLYPH = '\ufc41\ufc42';

const FONT_FILE = { byteCount: 250_000 };

const LAYOUT = {
  pageStartIndexes: loadQuranMetadata().pageStartIndexes,
  pages: Object.values(getWholeText().pageLayouts),
};

/** Has the text of the first two surahs only. */
function createDataFile(fields) {
  const verses = [...listBundledVerses(1), ...listBundledVerses(2)].map(({ text }) =>
    Array(splitMushafWords(text).length + 1)
      .fill(FAKE_GLYPH)
      .join('|'),
  );
  return {
    byteCount: 900_000,
    text: JSON.stringify({ ...LAYOUT, verses, basmala: null, ...fields }),
  };
}

/** Returns the fakes of a server with both mushafs. In its IndoPak, page 3 starts at 2:5 instead of 2:6. */
export function createMushafFakes() {
  const pageFonts = Array.from({ length: 10 }, (_, index) => [`p${index + 1}.ttf`, FONT_FILE]);
  const editionFiles = {
    'mushaf-madinah': {
      'pages.json': createDataFile({ hasPageFonts: true }),
      ...Object.fromEntries(pageFonts),
    },
    'mushaf-indopak': {
      'pages.json': createDataFile({
        hasPageFonts: false,
        pageStartIndexes: LAYOUT.pageStartIndexes.with(2, 11),
      }),
      'font.ttf': FONT_FILE,
    },
  };
  return { mediaSource: { editionFiles } };
}
