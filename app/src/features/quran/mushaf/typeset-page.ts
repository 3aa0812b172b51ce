import { listPageLines, loadBundledLayout } from '@remembrance/content/quran/mushaf-pages';
import { toVerseIndex } from '@remembrance/content/quran/positions';
import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import { getBasmala, getVerse } from '@remembrance/content/quran/verses';
import { TOKEN_SEPARATOR, type MushafData, type MushafLine } from '@remembrance/content/types/mushaf';

import { PAGE_FONT_SPACING, TEXT_FONT_SPACING, type WordSpacing } from '../../../domain/quran/line-fit';
import { formatVerseOrnament } from '../../../ui/text/verse-ornament';
import { FONT_FAMILIES } from '../../../ui/tokens/typography';

/** Holds the lines together with their font: in any other font, a glyph code draws unrelated Arabic. */
export interface TypesetPage {
  lines: MushafLine[];
  fontFamily: string;
  spacing: WordSpacing;
  basmala: { text: string; fontFamily: string };
}

function getBundledBasmala(): TypesetPage['basmala'] {
  return { text: getBasmala(), fontFamily: FONT_FAMILIES.quran };
}

/** Sets a page of the Madinah mushaf in the bundled Quran font. */
export function typesetBundledPage(page: number): TypesetPage {
  return {
    lines: listPageLines(loadBundledLayout(), page, ({ surah, ayah }) => [
      ...splitMushafWords(getVerse(surah, ayah).text),
      formatVerseOrnament(ayah),
    ]),
    fontFamily: FONT_FAMILIES.quran,
    spacing: TEXT_FONT_SPACING,
    basmala: getBundledBasmala(),
  };
}

export function typesetEditionPage(data: MushafData, page: number, fontFamily: string): TypesetPage {
  return {
    lines: listPageLines(data, page, (verse) =>
      String(data.verses[toVerseIndex(verse)]).split(TOKEN_SEPARATOR),
    ),
    fontFamily,
    spacing: data.hasPageFonts ? PAGE_FONT_SPACING : TEXT_FONT_SPACING,
    basmala: data.basmala === null ? getBundledBasmala() : { text: data.basmala, fontFamily },
  };
}
