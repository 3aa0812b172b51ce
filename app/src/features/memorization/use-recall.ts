import { toVerseIndex, toVerseReference } from '@remembrance/content/quran/positions';
import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useMemo, useRef, useState } from 'react';

import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import type { HiddenWords } from '../../domain/quran/reader-view';
import { isSameVerse } from '../../domain/quran/verse-reference';
import { addWeakVerseAtom, removeWeakVersesAtom, weakVersesAtom } from '../../state/memorization/weak-verses';
import { useVerse } from '../../state/quran/use-quran-text';

interface Recall {
  /** Undefined once every verse is revealed. */
  hiddenWords: HiddenWords | undefined;
  /** Marks `verse` as weak, also after it is revealed. */
  recordHelp: (verse: VerseReference) => void;
  toggleWeakVerse: (verse: VerseReference) => void;
  /** Does nothing until the text of the verse is loaded. */
  revealWord: () => void;
  /** Reveals every verse up to `lastVerse`. Those that needed no help are no longer weak. */
  revealVerses: (lastVerse: VerseReference) => void;
  /** Changes no mark. */
  revealAll: () => void;
  hideAll: () => void;
}

/** Holds how much of `span` is revealed, and keeps the weak verses up to date. */
export function useRecall({ start, end }: VerseSpan): Recall {
  const [{ verseIndex, wordIndex }, setCursor] = useState({ verseIndex: start, wordIndex: 0 });
  const helpedIndexesRef = useRef(new Set<number>());
  const weakVerses = useAtomValue(weakVersesAtom);
  const addWeakVerse = useSetAtom(addWeakVerseAtom);
  const removeWeakVerses = useSetAtom(removeWeakVersesAtom);
  const currentVerse = useVerse(toVerseReference(Math.min(verseIndex, end - 1))).value;

  const hiddenWords = useMemo(() => {
    if (verseIndex >= end) return undefined;
    return {
      firstWord: { ...toVerseReference(verseIndex), wordIndex },
      lastVerse: toVerseReference(end - 1),
    };
  }, [verseIndex, wordIndex, end]);

  const hideFromVerse = (firstIndex: number): void => setCursor({ verseIndex: firstIndex, wordIndex: 0 });
  const recordHelp = (verse: VerseReference): void => {
    helpedIndexesRef.current.add(toVerseIndex(verse));
    addWeakVerse(verse);
  };

  return {
    hiddenWords,
    recordHelp,
    toggleWeakVerse(verse) {
      const isToggledVerse = (weakVerse: VerseReference): boolean => isSameVerse(weakVerse, verse);
      if (weakVerses.some(isToggledVerse)) removeWeakVerses(isToggledVerse);
      else recordHelp(verse);
    },
    revealWord() {
      if (currentVerse === undefined) return;
      const wordCount = splitMushafWords(currentVerse.text).length;
      recordHelp(toVerseReference(verseIndex));
      if (wordIndex + 1 < wordCount) setCursor({ verseIndex, wordIndex: wordIndex + 1 });
      else hideFromVerse(verseIndex + 1);
    },
    revealVerses(lastVerse) {
      const lastIndex = toVerseIndex(lastVerse);
      removeWeakVerses((verse) => {
        const index = toVerseIndex(verse);
        return index >= verseIndex && index <= lastIndex && !helpedIndexesRef.current.has(index);
      });
      hideFromVerse(lastIndex + 1);
    },
    revealAll: () => hideFromVerse(end),
    hideAll() {
      helpedIndexesRef.current.clear();
      hideFromVerse(start);
    },
  };
}
