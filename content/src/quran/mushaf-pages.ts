import type { LineSegment, MushafLine } from '../types/quran';
import { getNumberedItem } from './get-numbered-item';
import { getPageStart, toVerseIndex, toVerseReference } from './positions';
import { splitMushafWords, type LineLayout } from './quran-format';
import { getVerse } from './verses';

function loadLineLayouts(page: number): LineLayout[] {
  const pageLayouts: string[] = require('../../generated/quran/page-layouts.json');
  return JSON.parse(getNumberedItem(pageLayouts, page, 'page'));
}

/** Returns a function that reads the next `tokenCount` words and ornaments of `page`, grouped by verse. */
function createTokenReader(page: number): (tokenCount: number) => LineSegment[] {
  let verseIndex = toVerseIndex(getPageStart(page));
  let wordIndex = 0;
  return (tokenCount) => {
    const segments: LineSegment[] = [];
    let remainingCount = tokenCount;
    while (remainingCount > 0) {
      const { surah, ayah } = toVerseReference(verseIndex);
      const words = splitMushafWords(getVerse(surah, ayah).text).slice(wordIndex, wordIndex + remainingCount);
      const isVerseEnd = words.length < remainingCount;
      segments.push({ surah, ayah, words, isVerseStart: wordIndex === 0, isVerseEnd });
      remainingCount -= words.length;
      wordIndex += words.length;
      if (isVerseEnd) {
        remainingCount--;
        verseIndex++;
        wordIndex = 0;
      }
    }
    return segments;
  };
}

/** Returns the lines of `page` in the Madinah mushaf of 1405 AH, from top to bottom. */
export function listPageLines(page: number): MushafLine[] {
  const readTokens = createTokenReader(page);
  return loadLineLayouts(page).map((layout): MushafLine => {
    if (layout.length === 2) return { kind: layout[0], surah: layout[1] };
    const [alignment, tokenCount, widthEm] = layout;
    return {
      kind: 'text',
      segments: readTokens(tokenCount),
      isCentered: alignment === 'centered',
      tokenCount,
      widthEm,
    };
  });
}
