import type { WordPosition } from '@remembrance/content/types/mushaf';
import type { VerseReference } from '@remembrance/content/types/quran';

export interface ReaderPosition extends VerseReference {
  /** The view reports a "scroll". It animates to a "step" and moves at once to a "jump". */
  cause: 'scroll' | 'step' | 'jump';
}

export type MoveToVerse = (verse: VerseReference, cause: ReaderPosition['cause']) => void;

/** The words from `firstWord` to the end of `lastVerse`. */
export interface HiddenWords {
  firstWord: WordPosition;
  lastVerse: VerseReference;
}

/** How a view draws its verses, and what a tap on one does. */
export interface VerseMarks {
  selectedVerse: VerseReference | null;
  highlightedVerses?: readonly VerseReference[];
  /** Each keeps its space. The verse ornaments stay. */
  hiddenWords?: HiddenWords;
  onVersePress: (verse: VerseReference) => void;
}

/** The props that the verse list and the mushaf pager share. */
export interface ReaderViewProps extends VerseMarks {
  position: ReaderPosition;
  onMove: MoveToVerse;
}
