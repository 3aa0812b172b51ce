import { useIsFocused } from '@react-navigation/native';
import { getPageNumber } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useSetAtom, useStore } from 'jotai/react';
import { useEffect, useEffectEvent, useState } from 'react';

import { isForegroundAtom } from '../../state/core/device';
import { lastReadVerseAtom } from '../../state/quran/last-read-verse';
import { playingVerseAtom } from '../../state/recitation/playing-verse';

export interface ReaderPosition extends VerseReference {
  /** The view reports a "scroll". It animates to a "step" and moves at once to a "jump". */
  cause: 'scroll' | 'step' | 'jump';
}

export type MoveToVerse = (verse: VerseReference, cause: ReaderPosition['cause']) => void;

/** The props that the verse list and the mushaf pager share. */
export interface ReaderViewProps {
  position: ReaderPosition;
  selectedVerse: VerseReference | null;
  onMove: MoveToVerse;
  onVersePress: (verse: VerseReference) => void;
}

function useRecitationFollowing(position: VerseReference, moveToVerse: MoveToVerse): void {
  const store = useStore();
  const isNearPosition = (verse: VerseReference | null): boolean =>
    verse !== null && Math.abs(getPageNumber(verse) - getPageNumber(position)) <= 1;
  // A recitation of another passage does not take the user away from the one on screen.
  const followVerse = useEffectEvent((verse: VerseReference | null, previousVerse: VerseReference | null) => {
    if (verse && (isNearPosition(verse) || isNearPosition(previousVerse))) moveToVerse(verse, 'step');
  });
  useEffect(() => {
    let previousVerse = store.get(playingVerseAtom);
    return store.sub(playingVerseAtom, () => {
      const verse = store.get(playingVerseAtom);
      followVerse(verse, previousVerse);
      previousVerse = verse;
    });
  }, [store]);
}

/**
 * Holds the verse that is being read, stores it for "continue reading" and moves it with the recitation.
 * Calls `onPageRead` with a page that the user leaves for the next one other than by a jump.
 */
export function useReaderPosition(
  initialVerse: VerseReference,
  onPageRead?: (page: number) => void,
): [ReaderPosition, MoveToVerse] {
  const [position, setPosition] = useState<ReaderPosition>({ ...initialVerse, cause: 'jump' });
  const setLastReadVerse = useSetAtom(lastReadVerseAtom);
  const store = useStore();
  const isFocused = useIsFocused();
  const { surah, ayah } = position;
  useEffect(() => {
    if (isFocused) setLastReadVerse({ surah, ayah });
  }, [setLastReadVerse, isFocused, surah, ayah]);

  const moveToVerse: MoveToVerse = (verse, cause) => {
    const page = getPageNumber(position);
    // The recitation also turns pages behind the lock screen, where nobody reads them.
    const isOnScreen = isFocused && store.get(isForegroundAtom);
    if (isOnScreen && cause !== 'jump' && getPageNumber(verse) === page + 1) onPageRead?.(page);
    setPosition({ surah: verse.surah, ayah: verse.ayah, cause });
  };
  useRecitationFollowing(position, moveToVerse);
  return [position, moveToVerse];
}
