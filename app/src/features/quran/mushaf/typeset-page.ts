import { getBasmala } from '@remembrance/content/quran/embedded-verses';
import { listPageLines } from '@remembrance/content/quran/mushaf-pages';
import { toVerseIndex } from '@remembrance/content/quran/positions';
import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import type { SurahText } from '@remembrance/content/quran/text-files';
import { selectVerse } from '@remembrance/content/quran/verses';
import { TOKEN_SEPARATOR, type MushafData, type MushafLine } from '@remembrance/content/types/mushaf';
import type { ArabicVerse } from '@remembrance/content/types/quran';

import { PAGE_FONT_SPACING, TEXT_FONT_SPACING, type WordSpacing } from '../../../domain/quran/line-fit';
import { formatVerseOrnament } from '../../../ui/text/verse-ornament';
import { FONT_FAMILIES } from '../../../ui/tokens/typography';

/** Holds the lines together with their font: in any other font, a glyph code draws unrelated Arabic. */
export interface TypesetPage {
  lines: MushafLine[];
  /** Consecutive verses that include those of `lines`. */
  verses: ArabicVerse[];
  fontFamily: string;
  spacing: WordSpacing;
  basmala: { text: string; fontFamily: string };
}

function getBundledBasmala(): TypesetPage['basmala'] {
  return { text: getBasmala().text, fontFamily: FONT_FAMILIES.quran };
}

/** Sets a page of the Madinah mushaf in the bundled Quran font. */
export function typesetBundledPage(page: number, { verses, pageLayouts }: SurahText): TypesetPage {
  return {
    lines: listPageLines(loadQuranMetadata(), page, pageLayouts[page], (verse) => [
      ...splitMushafWords(selectVerse(verses, verse).text),
      formatVerseOrnament(verse.ayah),
    ]),
    verses,
    fontFamily: FONT_FAMILIES.quran,
    spacing: TEXT_FONT_SPACING,
    basmala: getBundledBasmala(),
  };
}

export function typesetEditionPage(
  data: MushafData,
  page: number,
  verses: ArabicVerse[],
  fontFamily: string,
): TypesetPage {
  return {
    lines: listPageLines(data, page, data.pages[page - 1], (verse) =>
      String(data.verses[toVerseIndex(verse)]).split(TOKEN_SEPARATOR),
    ),
    verses,
    fontFamily,
    spacing: data.hasPageFonts ? PAGE_FONT_SPACING : TEXT_FONT_SPACING,
    basmala: data.basmala === null ? getBundledBasmala() : { text: data.basmala, fontFamily },
  };
}
