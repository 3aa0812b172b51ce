import { getPageNumber } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useStore } from 'jotai/react';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MoveToVerse, ReaderPosition } from '../../domain/quran/reader-view';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { playingVerseAtom } from '../../state/recitation/playing-verse';
import { useIsOnScreen } from './use-is-on-screen';

/** One turn of two facing pages. */
const MAX_TURNED_PAGE_COUNT = 2;

function useRecitationFollowing(position: VerseReference, moveToVerse: MoveToVerse): void {
  const store = useStore();
  const isNearPosition = (verse: VerseReference | null): boolean =>
    verse !== null && Math.abs(getPageNumber(verse) - getPageNumber(position)) <= 1;
  // A recitation of another passage does not take the user away from the one on screen.
  const followVerse = useEffectEvent((verse: VerseReference | null, previousVerse: VerseReference | null) => {
    if (verse === null) return;
    if (isNearPosition(verse)) moveToVerse(verse, 'step');
    else if (isNearPosition(previousVerse)) moveToVerse(verse, 'jump');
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
 * Holds the verse that is being read, and moves it with the recitation.
 * Calls `onPageRead` with each page that the user leaves for the next one other than by a jump.
 */
export function useReaderPosition(
  initialVerse: VerseReference,
  onPageRead?: (page: number) => void,
): [ReaderPosition, MoveToVerse] {
  const [position, setPosition] = useState<ReaderPosition>({ ...initialVerse, cause: 'jump' });
  const pagination = useAtomValue(paginationAtom);
  const isOnScreen = useIsOnScreen();

  const moveToVerse: MoveToVerse = (verse, cause) => {
    const fromPage = getPageNumber(position, pagination);
    const toPage = getPageNumber(verse, pagination);
    if (isOnScreen && cause !== 'jump' && toPage - fromPage <= MAX_TURNED_PAGE_COUNT) {
      for (let page = fromPage; page < toPage; page++) onPageRead?.(page);
    }
    setPosition({ surah: verse.surah, ayah: verse.ayah, cause });
  };
  useRecitationFollowing(position, moveToVerse);
  return [position, moveToVerse];
}
