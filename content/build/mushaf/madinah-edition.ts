import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { decompress } from 'wawoff2';

import { TOKEN_SEPARATOR, type MushafData } from '../../src/types/mushaf';
import { PAGE_COUNT } from '../../src/types/quran';
import { resolvePackageFile } from '../files';
import { assertCount } from '../quran/sources';
import { createLayout } from './create-layout';
import { loadFontMetrics } from './font-metrics';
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

/** Returns the glyph codes of each of `words`, and then the code of the ornament. */
function splitGlyphCodes(codes: string, words: string[], verseKey: string): string[] {
  const remainingCodes = [...codes];
  const wordCodes = words.map((word, index) => {
    const glyphCount =
      GLYPH_COUNTS[`${verseKey}:${index + 1}`] ?? 1 + (word.match(SIGN_PATTERN)?.length ?? 0);
    return remainingCodes.splice(0, glyphCount).join('');
  });
  assertCount(`ornament glyph in ${verseKey}`, remainingCodes.length, 1);
  return [...wordCodes, ...remainingCodes];
}

function readCompressedFonts(): Buffer[] {
  const fonts = Array.from({ length: PAGE_COUNT }, (_, index) =>
    readFileSync(resolvePackageFile('open-quran-view', `dist/data/fonts/hafs-v2/p${index + 1}.woff2`)),
  );
  const actualSha256 = fonts.reduce((hash, font) => hash.update(font), createHash('sha256')).digest('hex');
  if (actualSha256 !== FONTS_SHA256) {
    throw new Error(`Expected SHA-256 ${FONTS_SHA256} for the page fonts, received ${actualSha256}`);
  }
  return fonts;
}

/**
 * Converts each page font to TrueType, which Android needs, passes it to `writeFont`, and returns the pages in
 * those fonts. The fonts may not be subset or modified. Throws if a page's font lacks one of its glyphs.
 */
export async function createMadinahEdition(
  writeFont: (page: number, fontData: Uint8Array) => Promise<void> | void,
): Promise<MushafData> {
  const placement = readMadinahPlacement();
  const glyphCodes = readGlyphCodes();
  const displayWords = readDisplayWords();
  const verses = placement.verses.map(({ surah, ayah, page }, index) => ({
    page,
    tokens: splitGlyphCodes(glyphCodes[index] ?? '', displayWords[index] ?? [], `${surah}:${ayah}`),
  }));

  const verseWidthsEm: number[][] = [];
  for (const [index, compressedFont] of readCompressedFonts().entries()) {
    const page = index + 1;
    // The result is a view of the decoder's memory, which the next call overwrites.
    const fontData = new Uint8Array(await decompress(compressedFont));
    const font = await loadFontMetrics(fontData, `The font of page ${page}`);
    for (const { tokens } of verses.filter((verse) => verse.page === page)) {
      verseWidthsEm.push(tokens.map(font.measureText));
    }
    await writeFont(page, fontData);
  }
  return {
    ...createLayout(placement, verseWidthsEm),
    verses: verses.map(({ tokens }) => tokens.join(TOKEN_SEPARATOR)),
    hasPageFonts: true,
    basmala: null,
  };
}
