import { toVerseIndex } from '@remembrance/content/quran/positions';
import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';

import type { HiddenWords } from '../../../domain/quran/reader-view';

/** Returns the index of the first hidden word of `verse`, or Infinity if none is hidden. */
export function findFirstHiddenIndex(verse: VerseReference, hiddenWords: HiddenWords | undefined): number {
  if (hiddenWords === undefined) return Infinity;
  const verseIndex = toVerseIndex(verse);
  const firstVerseIndex = toVerseIndex(hiddenWords.firstWord);
  if (verseIndex < firstVerseIndex || verseIndex > toVerseIndex(hiddenWords.lastVerse)) return Infinity;
  return verseIndex === firstVerseIndex ? hiddenWords.firstWord.wordIndex : 0;
}

/** Returns the words that are not hidden, as Unicode text. */
export function getSpokenText({ text, standardText }: ArabicVerse, firstHiddenIndex: number): string {
  if (firstHiddenIndex === Infinity) return standardText;
  return splitMushafWords(text).slice(0, firstHiddenIndex).join(' ');
}
