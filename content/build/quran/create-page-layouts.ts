import { create as createFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';

import {
  isOpeningPage,
  LINES_PER_PAGE,
  splitMushafWords,
  VERSE_COUNT,
  type LineLayout,
} from '../../src/quran/quran-format';
import { PAGE_COUNT } from '../../src/types/quran';
import { assertCount, readSourceJson, resolveVerifiedSource, SOURCES } from './sources';

const OPENING_PAGE_LINE_COUNT = 8;
const CENTERED_LINE_STRETCH = -1;

/** On the first line of these verses, the layout source writes as two words what the display text joins. */
const JOINED_WORD_VERSES = ['15:7', '27:20', '36:22'];

/** `p` is the page. Each run has its line `l`, its text `t` and its horizontal stretch `s`. */
interface SourceEntry {
  p: number;
  r: { l: number; t: string; s: number }[];
}

/** The first two entries of `ayas` are the banner and the basmala. */
interface SourceLayout {
  suras: { ayas: SourceEntry[] }[];
}

interface Run {
  page: number;
  line: number;
  layout: LineLayout;
}

/** Returns a function that gives the width in em of each word of a verse, and then of its ornament. */
function createVerseMeasurer(): (text: string) => number[] {
  const font = createFont(readFileSync(resolveVerifiedSource(SOURCES.font))) as Font;
  const widths = new Map<string, number>();
  const measureToken = (token: string): number => {
    const width = widths.get(token) ?? font.layout(token).advanceWidth / font.unitsPerEm;
    widths.set(token, width);
    return width;
  };
  // Every ornament has the same width.
  return (text) => [...splitMushafWords(text), '١'].map(measureToken);
}

/** Counts no verse number, which the source omits in 13:37, and no mark that stands alone. */
function countWords(sourceText: string): number {
  return sourceText.split(/\s/).filter((token) => /[\u0621-\u063a\u0641-\u064a]/.test(token)).length;
}

function listHeadingRuns({ p: page, r: runs }: SourceEntry, surah: number): Run[] {
  return runs
    .filter((run) => run.t !== '')
    .map((run) => ({ page, line: run.l, layout: [run.t.startsWith('سورة') ? 'banner' : 'basmala', surah] }));
}

function listVerseRuns({ p: page, r: runs }: SourceEntry, verseKey: string, tokenWidths: number[]): Run[] {
  let tokenIndex = 0;
  const verseRuns = runs.map((run, runIndex): Run => {
    const hasJoinedWord = runIndex === 0 && JOINED_WORD_VERSES.includes(verseKey);
    const hasOrnament = runIndex === runs.length - 1;
    const tokenCount = countWords(run.t) - Number(hasJoinedWord) + Number(hasOrnament);
    const widthEm = tokenWidths
      .slice(tokenIndex, tokenIndex + tokenCount)
      .reduce((sum, width) => sum + width, 0);
    tokenIndex += tokenCount;
    return {
      page,
      line: run.l,
      layout: [
        isOpeningPage(page) || run.s === CENTERED_LINE_STRETCH ? 'centered' : 'justified',
        tokenCount,
        widthEm,
      ],
    };
  });
  assertCount(`tokens in ${verseKey}`, tokenIndex, tokenWidths.length);
  return verseRuns;
}

/** Joins the runs that share a line. */
function mergeRuns(pageRuns: Run[]): LineLayout[] {
  const layoutByLine = new Map<number, LineLayout>();
  for (const { line, layout } of pageRuns) {
    if (layout.length === 2) {
      layoutByLine.set(line, layout);
      continue;
    }
    const [kind, tokenCount, widthEm] = layout;
    const [, previousTokenCount = 0, previousWidthEm = 0] = layoutByLine.get(line) ?? [];
    layoutByLine.set(line, [
      kind,
      previousTokenCount + tokenCount,
      Math.ceil((previousWidthEm + widthEm) * 100) / 100,
    ]);
  }
  return [...layoutByLine.values()];
}

/** Applies the printed line breaks to `displayTexts`, and measures each line in the Quran font. */
export function createPageLayouts(displayTexts: string[], pageStartIndexes: number[]): LineLayout[][] {
  const measureVerse = createVerseMeasurer();
  const runs: Run[] = [];
  const versePages: number[] = [];
  readSourceJson<SourceLayout>(SOURCES.pageLayout).suras.forEach(({ ayas }, surahIndex) => {
    runs.push(...ayas.slice(0, 2).flatMap((entry) => listHeadingRuns(entry, surahIndex + 1)));
    ayas.slice(2).forEach((entry, ayahIndex) => {
      const tokenWidths = measureVerse(String(displayTexts[versePages.length]));
      runs.push(...listVerseRuns(entry, `${surahIndex + 1}:${ayahIndex + 1}`, tokenWidths));
      versePages.push(entry.p);
    });
  });
  assertCount('verses in the page layout', versePages.length, VERSE_COUNT);

  return Array.from({ length: PAGE_COUNT }, (_, pageIndex) => {
    const page = pageIndex + 1;
    const lines = mergeRuns(runs.filter((run) => run.page === page));
    assertCount(
      `lines on page ${page}`,
      lines.length,
      isOpeningPage(page) ? OPENING_PAGE_LINE_COUNT : LINES_PER_PAGE,
    );
    assertCount(`verses before page ${page}`, versePages.indexOf(page), Number(pageStartIndexes[pageIndex]));
    return lines;
  });
}
