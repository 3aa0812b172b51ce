import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useAtomValue, useStore } from 'jotai/react';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { getPassage, type ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { isDhikrDone } from '../../../state/adhkar/counts';
import { selectDhikrAtom } from '../../../state/adhkar/reader-actions';
import { isDhikrPending, type ReaderSession } from '../../../state/adhkar/reader-session';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { usePassageTranslation } from '../../../state/editions/passage-editions';
import { useReducedMotion } from '../../../ui/reduced-motion';
import { GAP } from '../../../ui/tokens/layout';
import { COLLAPSED_CARD_HEIGHT } from './collapsed-card';

/** Leaves room for one collapsed card above the current one. */
const CURRENT_CARD_OFFSET = -(COLLAPSED_CARD_HEIGHT + GAP);

type List = FlashListRef<ResolvedDhikr>;
type ListHandlers = Pick<
  FlashListProps<ResolvedDhikr>,
  'onLoad' | 'onScroll' | 'onScrollBeginDrag' | 'onCommitLayoutEffect'
>;

/** True if half of the card is visible, or it fills a third of the list. */
function isCardInView(list: List, index: number): boolean {
  const layout = list.getLayout(index);
  if (layout === undefined) return false;
  const listHeight = list.getWindowSize().height;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const visibleHeight = Math.min(top + layout.height, listHeight) - Math.max(top, 0);
  return visibleHeight >= Math.min(layout.height / 2, listHeight / 3);
}

async function scrollToCard(list: List | null, index: number, animated: boolean): Promise<void> {
  const viewOffset = list && index === 0 ? -list.getFirstItemOffset() : CURRENT_CARD_OFFSET;
  await list?.scrollToIndex({ index, viewOffset, animated });
}

/**
 * Keeps the pinned counter on a card that is in view: the list scrolls to a card that the session moves to,
 * and the session follows the user's scrolling.
 */
export function useScrollSync(listRef: RefObject<List | null>, session: ReaderSession): ListHandlers {
  const store = useStore();
  const isMotionReduced = useReducedMotion();
  const scrollTarget = useAtomValue(session.scrollTargetAtom);
  const isLoadedRef = useRef(false);
  /** True from the start of a scroll to the current card until that card is in view. */
  const isJumpingRef = useRef(false);
  /** The card to keep in position in the layout in which a card above it collapses. */
  const anchorIndexRef = useRef<number | null>(null);

  const findIndex = (dhikrId?: string | null): number =>
    store.get(session.adhkarAtom).findIndex(({ id }) => id === dhikrId);

  const selectCardInView = (): void => {
    const list = listRef.current;
    const currentDhikr = store.get(session.currentDhikrAtom);
    if (list === null || currentDhikr === null) return;
    if (isCardInView(list, findIndex(currentDhikr.id))) {
      isJumpingRef.current = false;
    } else if (!isJumpingRef.current) {
      const dhikrInView = store
        .get(session.adhkarAtom)
        .find((dhikr, index) => isCardInView(list, index) && isDhikrPending(store.get, dhikr));
      if (dhikrInView) store.set(selectDhikrAtom, session, dhikrInView);
    }
  };

  /** Collapses the finished card only after the scroll, so that the current one moves once. */
  const scrollToCurrentCard = async (animated: boolean): Promise<void> => {
    const index = findIndex(store.get(session.currentDhikrAtom)?.id);
    const expandedId = store.get(session.expandedIdAtom);
    if (index === -1) {
      store.set(session.expandedIdAtom, null);
      return listRef.current?.scrollToEnd({ animated });
    }
    isJumpingRef.current = true;
    await scrollToCard(listRef.current, index, animated);
    selectCardInView();
    const expandedIndex = findIndex(expandedId);
    if (expandedIndex === -1 || expandedIndex === index || expandedId !== store.get(session.expandedIdAtom))
      return;
    // FlashList itself corrects for a card that is above the viewport.
    if (expandedIndex < index && (listRef.current?.getFirstVisibleIndex() ?? 0) <= expandedIndex)
      anchorIndexRef.current = index;
    store.set(session.expandedIdAtom, null);
  };

  // A Quran card above the target grows when its translation arrives, and pushes the target down.
  const previousDhikr = useAtomValue(session.adhkarAtom)[findIndex(scrollTarget) - 1];
  const translation = usePassageTranslation(
    useAtomValue(readerSettingsAtom).showsTranslation &&
      previousDhikr !== undefined &&
      getPassage(previousDhikr) !== null &&
      !isDhikrDone(store.get, previousDhikr),
  );
  const handleJump = useEffectEvent(() => void scrollToCurrentCard(!isMotionReduced));
  useEffect(() => {
    // The first scroll waits for onLoad.
    if (isLoadedRef.current && scrollTarget !== undefined) handleJump();
  }, [scrollTarget, translation]);

  return {
    // The initialScrollIndex prop opens at a later card when cards are much taller than FlashList's estimate.
    onLoad() {
      isLoadedRef.current = true;
      if (findIndex(store.get(session.currentDhikrAtom)?.id) !== 0) void scrollToCurrentCard(false);
    },
    onScroll: selectCardInView,
    onScrollBeginDrag() {
      isJumpingRef.current = false;
    },
    onCommitLayoutEffect() {
      const index = anchorIndexRef.current;
      anchorIndexRef.current = null;
      if (index !== null) void scrollToCard(listRef.current, index, false);
    },
  };
}
