import { MUSHAF_DATA_FILE_NAME } from '@remembrance/content/quran/mushaf-files';
import { toVerseIndex } from '@remembrance/content/quran/positions';
import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import { getWholeText, listAllBundledVerses } from '@remembrance/content/quran/test/bundled-verses';
import type { MushafData } from '@remembrance/content/types/mushaf';
import { isDeepStrictEqual } from 'node:util';

import { fitLine } from '../../../app/src/domain/quran/line-fit';
import { calculateLineMetrics, PAGE_MARGIN } from '../../../app/src/domain/quran/page-metrics';
import {
  typesetBundledPage,
  typesetEditionPage,
  type TypesetPage,
} from '../../../app/src/features/quran/mushaf/typeset-page';
import { buildMadinahFiles } from '../../../content/build/mushaf/madinah-edition';
import { placeVerses } from '../../../content/build/mushaf/word-range-layout';
import { readReferenceJson } from '../read-reference';

const GLYPH_CODE_PATTERN = /[\ufc41-\ufdff]/g;
const SCREEN_WIDTHS = [320, 360, 375, 390, 412, 430];

/** The most that a printed line may be condensed or stretched to fill the page. */
const MAX_DISTORTION = 0.05;

/** By verse, the index of the reference's word that the app's text joins to the one before it. */
const JOINED_WORD_INDEXES: Record<string, number> = { '15:7': 1, '27:20': 4, '36:22': 1 };

function describeLine(page: number, line: number, isCentered: boolean): string {
  return `${page}:${line}:${isCentered}`;
}

/** Returns, for each verse, the line on which the app draws each of its tokens. */
function listTokenLines(pages: TypesetPage[]): string[][] {
  const verseLines: string[][] = [];
  pages.forEach(({ lines }, pageIndex) =>
    lines.forEach((line, lineIndex) => {
      if (line.kind !== 'text') return;
      for (const segment of line.segments) {
        const tokens = segment.ornament ? [...segment.words, segment.ornament] : segment.words;
        const tokenLines = (verseLines[toVerseIndex(segment)] ??= []);
        tokenLines.push(...tokens.map(() => describeLine(pageIndex + 1, lineIndex + 1, line.isCentered)));
      }
    }),
  );
  return verseLines;
}

/** Compares the page, line and alignment of every word, in both renderers, with the independent layout. */
function verifyLayout(printedPages: TypesetPage[]): string[] {
  const { verses, centeredLines } = placeVerses(
    readReferenceJson('quran/madina-v2/corpus.json'),
    readReferenceJson('quran/madina-v2/v2.json'),
  );
  const text = getWholeText();
  const bundledPages = printedPages.map((_, index) => typesetBundledPage(index + 1, text));
  const actualLayouts = [printedPages, bundledPages].map(listTokenLines);
  const failedVerses = verses.filter(({ surah, ayah, page, lines, tokens }, verseIndex) => {
    const expectedLines = lines
      // In 37:130, one word of the reference holds two of the app's.
      .flatMap((line, wordIndex) => splitMushafWords(String(tokens[wordIndex])).map(() => line))
      .filter((_, wordIndex) => wordIndex !== JOINED_WORD_INDEXES[`${surah}:${ayah}`])
      .map((line) => describeLine(page, line, centeredLines.has(`${page}:${line}`)));
    return actualLayouts.some((layout) => !isDeepStrictEqual(layout[verseIndex], expectedLines));
  });
  console.log(`print-layout-verses: ${verses.length - failedVerses.length}`);
  return failedVerses.map(({ surah, ayah }) => `print-layout-verses fails at ${surah}:${ayah}`);
}

function fitsScreen({ lines, spacing }: TypesetPage, screenWidth: number): boolean {
  const metrics = calculateLineMetrics(lines, spacing, { width: screenWidth - 2 * PAGE_MARGIN, height: 0 });
  return lines
    .filter((line) => line.kind === 'text')
    .every((line) => Math.abs(fitLine(line, metrics).scaleX - 1) <= MAX_DISTORTION);
}

function verifyFit(printedPages: TypesetPage[]): string[] {
  const failures = printedPages.flatMap((page, index) =>
    SCREEN_WIDTHS.every((width) => fitsScreen(page, width))
      ? []
      : `print-pages-fitting fails at page ${index + 1}`,
  );
  console.log(`print-pages-fitting: ${printedPages.length - failures.length}`);
  return failures;
}

/** The build shapes every word in the font of its page, and throws for a glyph that the font lacks. */
async function buildMadinahData(): Promise<MushafData> {
  for await (const { name, content } of buildMadinahFiles()) {
    if (name === MUSHAF_DATA_FILE_NAME) return JSON.parse(String(content));
  }
  throw new Error(`The Madinah edition has no ${MUSHAF_DATA_FILE_NAME}`);
}

export async function verifyMushaf(): Promise<string[]> {
  const data = await buildMadinahData();
  console.log(`print-glyphs-in-font: ${data.verses.join('').match(GLYPH_CODE_PATTERN)?.length}`);
  const verses = listAllBundledVerses();
  const printedPages = data.pages.map((_, index) =>
    typesetEditionPage(data, index + 1, verses, `p${index + 1}`),
  );
  return [...verifyLayout(printedPages), ...verifyFit(printedPages)];
}
