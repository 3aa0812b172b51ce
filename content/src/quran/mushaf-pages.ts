import {
  WIDTH_UNITS_PER_EM,
  type LineLayout,
  type LineSegment,
  type MushafLine,
  type Pagination,
} from '../types/mushaf';
import type { VerseReference } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import { toVerseReference } from './positions';

/** Returns the words of `verse` and then its ornament. */
export type ListVerseTokens = (verse: VerseReference) => string[];

/** Returns a function that reads one token for each of `widthsEm`, grouped by verse. */
function createSegmentReader(
  firstVerseIndex: number,
  listVerseTokens: ListVerseTokens,
): (widthsEm: number[]) => LineSegment[] {
  let verseIndex = firstVerseIndex;
  let tokenIndex = 0;
  return (widthsEm) => {
    const segments: LineSegment[] = [];
    const remainingWidths = [...widthsEm];
    while (remainingWidths.length > 0) {
      const verse = toVerseReference(verseIndex);
      const texts = listVerseTokens(verse).slice(tokenIndex);
      const words = remainingWidths
        .splice(0, texts.length)
        .map((widthEm, index) => ({ text: String(texts[index]), widthEm }));
      const ornament = words.length === texts.length ? (words.pop() ?? null) : null;
      segments.push({ ...verse, words, firstWordIndex: tokenIndex, ornament });
      if (ornament === null) {
        tokenIndex += words.length;
      } else {
        verseIndex++;
        tokenIndex = 0;
      }
    }
    return segments;
  };
}

/** Returns the lines of `page` from top to bottom. `pageLayout` is its element of `MushafLayout.pages`. */
export function listPageLines(
  { pageStartIndexes }: Pagination,
  page: number,
  pageLayout: string | undefined,
  listVerseTokens: ListVerseTokens,
): MushafLine[] {
  if (pageLayout === undefined) throw new RangeError(`page=${page} has no pageLayout`);
  const lineLayouts: LineLayout[] = JSON.parse(pageLayout);
  const firstVerseIndex = getNumberedItem(pageStartIndexes, page, 'page');
  const readSegments = createSegmentReader(firstVerseIndex, listVerseTokens);
  return lineLayouts.map(([kind, value]): MushafLine => {
    if (kind === 'banner' || kind === 'basmala') return { kind, surah: value };
    const widthsEm = value.map((width) => width / WIDTH_UNITS_PER_EM);
    return {
      kind: 'text',
      segments: readSegments(widthsEm),
      isCentered: kind === 'centered',
      tokenCount: widthsEm.length,
      widthEm: widthsEm.reduce((sum, widthEm) => sum + widthEm, 0),
    };
  });
}
