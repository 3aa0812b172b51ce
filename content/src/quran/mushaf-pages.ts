import type { ContentReader } from '../files/content-reader';
import {
  WIDTH_UNITS_PER_EM,
  type LineLayout,
  type LineSegment,
  type MushafLayout,
  type MushafLine,
} from '../types/mushaf';
import type { VerseReference } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import { toVerseReference } from './positions';
import { loadQuranMetadata } from './surahs';
import { PAGE_LAYOUTS_FILE_ID } from './text-files';

/** Returns the words of `verse` and then its ornament. */
export type ListVerseTokens = (verse: VerseReference) => string[];

export function parseBundledLayout(json: string): MushafLayout {
  return { pageStartIndexes: loadQuranMetadata().pageStartIndexes, pages: JSON.parse(json) };
}

/** Reads the pages of the Madinah mushaf, measured in the bundled Quran font. */
export async function readBundledLayout(reader: ContentReader): Promise<MushafLayout> {
  return parseBundledLayout(await reader.readText(PAGE_LAYOUTS_FILE_ID));
}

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

/** Returns the lines of `page` from top to bottom. */
export function listPageLines(
  layout: MushafLayout,
  page: number,
  listVerseTokens: ListVerseTokens,
): MushafLine[] {
  const lineLayouts: LineLayout[] = JSON.parse(getNumberedItem(layout.pages, page, 'page'));
  const firstVerseIndex = getNumberedItem(layout.pageStartIndexes, page, 'page');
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
