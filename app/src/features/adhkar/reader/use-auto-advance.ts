import type { FlashListRef } from '@shopify/flash-list';
import { useStore } from 'jotai/react';
import { useCallback, useRef, type RefObject } from 'react';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { findUnfinishedIndex } from '../../../state/adhkar/progress';
import { getCategoryAdhkarAtom } from '../../../state/adhkar/resolved-adhkar';
import { useServices } from '../../../state/core/services';
import { useReducedMotion } from '../../../ui/reduced-motion';
import { GAP } from '../../../ui/tokens/layout';
import { COLLAPSED_CARD_HEIGHT } from './collapsed-card';

/** Keeps a finished card under the finger, so that one tap too many does not count on the next card. */
export const ADVANCE_DELAY_MS = 400;

/** Leaves room for one collapsed card above the current one. */
export const CURRENT_CARD_OFFSET = -(COLLAPSED_CARD_HEIGHT + GAP);

interface AutoAdvance {
  advancePastDhikr: (dhikr: ResolvedDhikr, collapseCard: () => void) => void;
  /** Pass as the list's `onCommitLayoutEffect`. */
  correctScrollOffset: () => void;
}

/**
 * Scrolls from a finished card to the next unfinished one, and only then collapses it. The scroll offset is
 * corrected in the layout of the collapse, so the next card does not move a second time.
 */
export function useAutoAdvance(listRef: RefObject<FlashListRef<ResolvedDhikr> | null>): AutoAdvance {
  const store = useStore();
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const anchorIndexRef = useRef<number | null>(null);

  const advancePastDhikr = useCallback(
    (dhikr: ResolvedDhikr, collapseCard: () => void) => {
      const scrollAndCollapse = async (): Promise<void> => {
        const adhkar = store.get(getCategoryAdhkarAtom(dhikr.categoryId));
        const finishedIndex = adhkar.indexOf(dhikr);
        const index = findUnfinishedIndex(store.get, adhkar, finishedIndex);
        if (index === -1) {
          collapseCard();
          listRef.current?.scrollToEnd({ animated: !isMotionReduced });
        } else {
          await listRef.current?.scrollToIndex({
            index,
            viewOffset: CURRENT_CARD_OFFSET,
            animated: !isMotionReduced,
          });
          // FlashList itself corrects for a card that is above the viewport.
          const isCardVisible = (listRef.current?.getFirstVisibleIndex() ?? 0) <= finishedIndex;
          if (isCardVisible) anchorIndexRef.current = index;
          collapseCard();
        }
      };
      clock.scheduleTimeout(() => void scrollAndCollapse(), ADVANCE_DELAY_MS);
    },
    [store, clock, listRef, isMotionReduced],
  );

  const correctScrollOffset = useCallback(() => {
    const index = anchorIndexRef.current;
    anchorIndexRef.current = null;
    if (index !== null)
      void listRef.current?.scrollToIndex({ index, viewOffset: CURRENT_CARD_OFFSET, animated: false });
  }, [listRef]);

  return { advancePastDhikr, correctScrollOffset };
}
