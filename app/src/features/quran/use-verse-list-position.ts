import { useIsFocused } from '@react-navigation/native';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';

import type { MoveToVerse, ReaderPosition } from '../../domain/quran/reader-view';
import { isSameVerse } from '../../domain/quran/verse-reference';
import { useReducedMotion } from '../../ui/reduced-motion';

/** A verse is viewable while it is whole or fills 15% of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 0 };

/** FlashList repeats its scroll to `initialScrollIndex` for 100 ms, and measures the rows above it meanwhile. */
const INITIAL_SCROLL_DURATION_MS = 200;

type ListProps = Pick<
  FlashListProps<ArabicVerse>,
  | 'initialScrollIndex'
  | 'getItemType'
  | 'onLoad'
  | 'onCommitLayoutEffect'
  | 'viewabilityConfig'
  | 'onViewableItemsChanged'
> & {
  ref: RefObject<FlashListRef<ArabicVerse> | null>;
};

/**
 * Returns the props that keep a list of a surah's verses at `position`, and that report the user's scrolling to
 * `onMove`. `layoutKey` must change with the size of the text.
 */
export function useVerseListPosition(
  position: ReaderPosition,
  layoutKey: string,
  { onMove, onResize }: { onMove: MoveToVerse; onResize: () => void },
): ListProps {
  const listRef = useRef<FlashListRef<ArabicVerse>>(null);
  /** The last scroll that this hook started, until the user scrolls away from its verse. */
  const scrollRequestRef = useRef<{ isFinished: boolean } | null>({ isFinished: false });
  const [initialAyah] = useState(position.ayah);
  const isInitialScrollRef = useRef(initialAyah > 1);
  const [loadedWidth, setLoadedWidth] = useState<number>();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isReady = loadedWidth !== undefined && isFocused;

  const getListWidth = (): number | undefined => listRef.current?.getWindowSize().width;
  const hasResized = (): boolean => isReady && getListWidth() !== loadedWidth;

  const scrollToPosition = useEffectEvent(async (animated: boolean) => {
    const request = { isFinished: false };
    scrollRequestRef.current = request;
    // scrollToIndex settles over several frames, during which a scroll by the user is not reported.
    if (position.ayah === 1) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    else
      await listRef.current?.scrollToIndex({
        index: position.ayah - 1,
        animated: animated && !isMotionReduced,
      });
    request.isFinished = true;
  });
  const followPosition = useEffectEvent(() => {
    if (isReady && position.cause !== 'scroll') void scrollToPosition(position.cause === 'step');
  });
  useLayoutEffect(() => followPosition(), [position]);
  useLayoutEffect(() => {
    if (!isReady) return;
    if (!isInitialScrollRef.current) return void scrollToPosition(false);
    isInitialScrollRef.current = false;
    const timeoutId = setTimeout(() => void scrollToPosition(false), INITIAL_SCROLL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, layoutKey]);

  const reportViewableVerses = (verses: VerseReference[]): void => {
    const [firstVerse] = verses;
    const request = scrollRequestRef.current;
    if (!isReady || hasResized() || request?.isFinished === false || firstVerse === undefined) return;
    // The last verses cannot reach the top, so a requested verse stays the position while it is viewable.
    const positionCandidates = request === null ? [firstVerse] : verses;
    if (positionCandidates.some((verse) => isSameVerse(verse, position))) return;
    scrollRequestRef.current = null;
    onMove({ surah: firstVerse.surah, ayah: firstVerse.ayah }, 'scroll');
  };

  return {
    ref: listRef,
    initialScrollIndex: initialAyah > 1 ? initialAyah - 1 : undefined,
    // FlashList estimates heights by type, and misses initialScrollIndex if the estimate above it changes.
    getItemType: ({ ayah }) => (ayah < initialAyah ? 'earlier' : 'later'),
    onLoad: () => setLoadedWidth(getListWidth()),
    onCommitLayoutEffect() {
      if (hasResized()) onResize();
    },
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }) =>
      reportViewableVerses(viewableItems.map((token) => token.item)),
  };
}
