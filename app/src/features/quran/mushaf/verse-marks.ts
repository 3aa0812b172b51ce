import { toVerseIndex } from '@remembrance/content/quran/positions';
import type { WordPosition } from '@remembrance/content/types/mushaf';
import type { VerseReference } from '@remembrance/content/types/quran';

/** The words from `firstWord` to the end of `lastVerse`. */
export interface HiddenWords {
  firstWord: WordPosition;
  lastVerse: VerseReference;
}

/** How a page draws its verses, and what a tap on one does. */
export interface VerseMarks {
  selectedVerse: VerseReference | null;
  highlightedVerses?: readonly VerseReference[];
  /** Each keeps its space and is drawn as a rule. The verse ornaments stay. */
  hiddenWords?: HiddenWords;
  onVersePress: (verse: VerseReference) => void;
}

/** Returns the index of the first hidden word of `verse`, or Infinity if none is hidden. */
export function findFirstHiddenIndex(verse: VerseReference, hiddenWords: HiddenWords | undefined): number {
  if (hiddenWords === undefined) return Infinity;
  const verseIndex = toVerseIndex(verse);
  const firstVerseIndex = toVerseIndex(hiddenWords.firstWord);
  if (verseIndex < firstVerseIndex || verseIndex > toVerseIndex(hiddenWords.lastVerse)) return Infinity;
  return verseIndex === firstVerseIndex ? hiddenWords.firstWord.wordIndex : 0;
}
