import { useIsFocused } from '@react-navigation/native';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useSetAtom } from 'jotai/react';
import { useEffect, useRef } from 'react';

import type { ReaderPosition } from '../../domain/quran/reader-view';
import { recordPositionAtom } from '../../state/quran/recent-positions';

interface RecordedPosition {
  position: ReaderPosition;
  /** The recent position that this reading updates. */
  verse: VerseReference;
  /** The user read up to `verse`, rather than looked it up. */
  wasRead: boolean;
}

/** Moves one of the recent positions with `position`. A jump away from what was read starts another. */
export function useRecentPosition(position: ReaderPosition, isShortcut: boolean): void {
  const isFocused = useIsFocused();
  const recordPosition = useSetAtom(recordPositionAtom);
  const recordedRef = useRef<RecordedPosition>(null);
  useEffect(() => {
    const recorded = recordedRef.current;
    if (!isFocused || recorded?.position === position) return;
    const isJump = position.cause === 'jump';
    const replacedVerse = recorded === null || (isJump && recorded.wasRead) ? null : recorded.verse;
    const resumedVerse = recordPosition({
      verse: position,
      replacedVerse,
      hasMoved: recorded !== null,
      isShortcut,
    });
    recordedRef.current = {
      position,
      verse: resumedVerse ?? position,
      wasRead: !isJump || resumedVerse !== undefined,
    };
  }, [position, isFocused, isShortcut, recordPosition]);
}
