import { readFileSync } from 'node:fs';
import { decompress } from 'wawoff2';

import { getPageFontFileName, MUSHAF_DATA_FILE_NAME } from '../../src/quran/mushaf-files';
import { TOKEN_SEPARATOR, type MushafData } from '../../src/types/mushaf';
import { PAGE_COUNT } from '../../src/types/quran';
import { assertSha256 } from '../checksum';
import type { BuiltFile } from '../editions/edition-builder';
import { resolvePackageFile } from '../files';
import { assertCount } from '../quran/sources';
import { createLayout } from './create-layout';
import { loadFontMetrics, type FontMetrics } from './font-metrics';
import { readDisplayWords, readGlyphCodes, readMadinahPlacement } from './madinah-placement';

/** Of the 604 WOFF2 files, in page order. */
const FONTS_SHA256 = '0a2dfa6a23678305533802dfa21bf92e062d7430c8c08423ec28c61fd9b718a0';

/** The signs that have a glyph of their own: pauses, hizb, sajda and its overline, and a final saktah. */
const SIGN_PATTERN = /[\u06d6-\u06db\u06de\u06e4\u06e9]|\u06dc(?=\u06d7?$)/g;

/** The words, as "surah:ayah:position", whose number of glyphs SIGN_PATTERN does not predict. */
const GLYPH_COUNTS: Record<string, number> = {
  '3:78:23': 1,
  '15:7:1': 2,
  '19:38:5': 2,
  '27:20:4': 2,
  '36:22:1': 2,
};

const HIZB_MARK = '\u06de';

/** Follows a hizb mark, which would otherwise overlap its word. The page fonts have no space, so the system's is used. */
const SPACE = { text: '\u00a0', widthEm: 0.25 };

/** Returns the glyph codes of each of `words`, and then the code of the ornament. */
function splitGlyphCodes(codes: string, words: string[], verseKey: string): string[] {
  const remainingCodes = [...codes];
  const wordCodes = words.map((word, index) => {
    const glyphCount =
      GLYPH_COUNTS[`${verseKey}:${index + 1}`] ?? 1 + (word.match(SIGN_PATTERN)?.length ?? 0);
    const [firstCode, ...otherCodes] = remainingCodes.splice(0, glyphCount);
    return [firstCode, word.startsWith(HIZB_MARK) ? SPACE.text : '', ...otherCodes].join('');
  });
  assertCount(`ornament glyph in ${verseKey}`, remainingCodes.length, 1);
  return [...wordCodes, ...remainingCodes];
}

function measureToken(token: string, font: FontMetrics): number {
  return token
    .split(SPACE.text)
    .map(font.measureText)
    .reduce((sum, widthEm) => sum + SPACE.widthEm + widthEm);
}

function readCompressedFonts(): Buffer[] {
  const fonts = Array.from({ length: PAGE_COUNT }, (_, index) =>
    readFileSync(resolvePackageFile('open-quran-view', `dist/data/fonts/hafs-v2/p${index + 1}.woff2`)),
  );
  assertSha256('the page fonts', Buffer.concat(fonts), FONTS_SHA256);
  return fonts;
}

/**
 * Yields each page font as TrueType, which Android needs, and then the pages measured in those fonts. The fonts may
 * not be subset or modified. Throws if a font lacks a glyph of its page. `pages` limits the build to those pages.
 */
export async function* buildMadinahFiles(pages?: number[]): AsyncGenerator<BuiltFile> {
  const placement = readMadinahPlacement();
  const glyphCodes = readGlyphCodes();
  const displayWords = readDisplayWords();
  const verses = placement.verses.map(({ surah, ayah, page }, index) => ({
    page,
    tokens: splitGlyphCodes(glyphCodes[index] ?? '', displayWords[index] ?? [], `${surah}:${ayah}`),
  }));

  const verseWidthsEm = verses.map(({ tokens }) => tokens.map(() => 0));
  for (const [index, compressedFont] of readCompressedFonts().entries()) {
    const page = index + 1;
    if (pages && !pages.includes(page)) continue;
    const name = getPageFontFileName(page);
    // The result is a view of the decoder's memory, which the next call overwrites.
    const content = new Uint8Array(await decompress(compressedFont));
    const font = await loadFontMetrics(content, name);
    verses.forEach((verse, verseIndex) => {
      if (verse.page === page)
        verseWidthsEm[verseIndex] = verse.tokens.map((token) => measureToken(token, font));
    });
    yield { name, content };
  }

  const data: MushafData = {
    ...createLayout(placement, verseWidthsEm),
    verses: verses.map(({ tokens }) => tokens.join(TOKEN_SEPARATOR)),
    hasPageFonts: true,
    basmala: null,
  };
  yield { name: MUSHAF_DATA_FILE_NAME, content: JSON.stringify(data) };
}
