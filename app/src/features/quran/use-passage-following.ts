import { useIsFocused } from '@react-navigation/native';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';
import type { FlashListRef } from '@shopify/flash-list';
import { useStore } from 'jotai/react';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { isSameVerse } from '../../domain/quran/verse-reference';
import { calculateFollowOffset } from '../../domain/recitation/visible-lines';
import { playingVerseAtom, verseProgressAtom } from '../../state/recitation/playing-verse';
import { useReducedMotion } from '../../ui/reduced-motion';

const STEPS_PER_VIEWPORT = 4;

/** Allows for the rounding of a scroll offset to pixels. */
const OFFSET_TOLERANCE = 2;

interface PassageListeners {
  /** For the surah's opening, which precedes verse 1 in its list item. */
  onOpeningLayout: (event: LayoutChangeEvent) => void;
  onPassageLayout: (verse: VerseReference, layout: LayoutRectangle) => void;
}

/**
 * Scrolls the list through the Arabic of a playing verse that is taller than the list. It scrolls only from the offset
 * that it last set, so any scroll by the user stops it until the next verse.
 */
export function usePassageFollowing(listRef: RefObject<FlashListRef<ArabicVerse> | null>): PassageListeners {
  const store = useStore();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const openingHeightRef = useRef(0);
  const passageRef = useRef<{ verse: VerseReference; layout: LayoutRectangle }>(null);
  /** Relative to the top of the playing verse's list item. */
  const followedOffsetRef = useRef(0);

  useEffect(() => {
    // The list returns to the top of the verse when it regains the focus.
    followedOffsetRef.current = 0;
    if (!isFocused) return;
    return store.sub(verseProgressAtom, () => {
      const list = listRef.current;
      if (list === null || passageRef.current === null) return;
      const { verse, layout } = passageRef.current;
      const itemLayout = list.getLayout(verse.ayah - 1);
      if (itemLayout === undefined || !isSameVerse(store.get(playingVerseAtom), verse)) return;
      const itemTop = list.getFirstItemOffset() + itemLayout.y;
      const scrolledDistance = list.getAbsoluteLastScrollOffset() - itemTop - followedOffsetRef.current;
      if (Math.abs(scrolledDistance) > OFFSET_TOLERANCE) return;

      const passageTop = layout.y + (verse.ayah === 1 ? openingHeightRef.current : 0);
      const contentHeight = passageTop + layout.height;
      const viewportHeight = list.getWindowSize().height;
      const offset = calculateFollowOffset(
        (passageTop + store.get(verseProgressAtom) * layout.height) / contentHeight,
        { viewportHeight, contentHeight, lineHeight: viewportHeight / STEPS_PER_VIEWPORT },
      );
      if (offset === followedOffsetRef.current) return;
      followedOffsetRef.current = offset;
      list.scrollToOffset({ offset: itemTop + offset, animated: !isMotionReduced });
    });
  }, [store, listRef, isFocused, isMotionReduced]);

  const onOpeningLayout = useCallback((event: LayoutChangeEvent) => {
    openingHeightRef.current = event.nativeEvent.layout.height;
  }, []);
  const onPassageLayout = useCallback((verse: VerseReference, layout: LayoutRectangle) => {
    passageRef.current = { verse, layout };
    followedOffsetRef.current = 0;
  }, []);
  return { onOpeningLayout, onPassageLayout };
}
