import { isOpeningPage, LINES_PER_PAGE } from '../../src/quran/quran-format';
import { hasOpeningBasmala } from '../../src/quran/surahs';
import { WIDTH_UNITS_PER_EM, type LineLayout, type MushafLayout } from '../../src/types/mushaf';
import type { VerseReference } from '../../src/types/quran';
import { assertCount } from '../quran/sources';

const OPENING_PAGE_LINE_COUNT = 8;

/** Where a mushaf prints one verse. */
export interface VersePlacement extends VerseReference {
  page: number;
  /** The one-based line of each word, and then of the ornament. */
  lines: number[];
}

export interface PrintPlacement {
  verses: VersePlacement[];
  /** The lines that do not fill the page, as "page:line". All lines of the opening pages are centered. */
  centeredLines: Set<string>;
}

/** Appends `line` to the last of `pages`, or to a new page if that one is full. */
function appendLine(pages: LineLayout[][], line: LineLayout): void {
  const lastPage = pages.at(-1);
  const lineCount = isOpeningPage(pages.length) ? OPENING_PAGE_LINE_COUNT : LINES_PER_PAGE;
  if (lastPage === undefined || lastPage.length === lineCount) pages.push([line]);
  else lastPage.push(line);
}

/**
 * Builds the pages of a print. `verseWidthsEm` has the width of each token of each verse. Throws unless
 * banners, basmalas and verses fill every line, with each token on the page and line that `verses` gives.
 */
export function createLayout(
  { verses, centeredLines }: PrintPlacement,
  verseWidthsEm: number[][],
): MushafLayout {
  const pages: LineLayout[][] = [];
  const pageStartIndexes: number[] = [];
  const getLastLineKey = (): string => `${pages.length}:${pages.at(-1)?.length}`;
  let lineWidths: number[] = [];

  verses.forEach(({ surah, ayah, page, lines }, verseIndex) => {
    pageStartIndexes[page - 1] ??= verseIndex;
    if (ayah === 1) appendLine(pages, ['banner', surah]);
    if (ayah === 1 && hasOpeningBasmala(surah)) appendLine(pages, ['basmala', surah]);

    const widthsEm = verseWidthsEm[verseIndex] ?? [];
    assertCount(`tokens in ${surah}:${ayah}`, widthsEm.length, lines.length);
    widthsEm.forEach((widthEm, tokenIndex) => {
      const lineKey = `${page}:${lines[tokenIndex]}`;
      if (lineKey !== getLastLineKey()) {
        lineWidths = [];
        appendLine(pages, [
          isOpeningPage(page) || centeredLines.has(lineKey) ? 'centered' : 'justified',
          lineWidths,
        ]);
      }
      if (lineKey !== getLastLineKey()) {
        throw new Error(
          `Expected ${surah}:${ayah} on page and line ${lineKey}, received ${getLastLineKey()}`,
        );
      }
      lineWidths.push(Math.round(widthEm * WIDTH_UNITS_PER_EM));
    });
  });
  return { pageStartIndexes, pages: pages.map((lines) => JSON.stringify(lines)) };
}
