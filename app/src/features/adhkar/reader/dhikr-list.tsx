import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ScrollToIndexParams,
} from '@shopify/flash-list';
import { useStore } from 'jotai/react';
import type { Getter } from 'jotai/vanilla';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { findUnfinishedIndex } from '../../../state/adhkar/progress';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { DhikrCard } from './dhikr-card';
import { CURRENT_CARD_OFFSET, useAutoAdvance } from './use-auto-advance';

interface DhikrListProps {
  adhkar: ResolvedDhikr[];
  linkedDhikrId?: string;
  footer: ReactElement;
  onOpenMenu: (dhikr: ResolvedDhikr) => void;
}

/** Returns the position of the linked dhikr, else of the first unfinished one, else of the last. */
function getInitialPosition(
  get: Getter,
  adhkar: ResolvedDhikr[],
  linkedDhikrId?: string,
): ScrollToIndexParams {
  const linkedIndex = adhkar.findIndex(({ id }) => id === linkedDhikrId);
  if (linkedIndex !== -1) return { index: linkedIndex, animated: false };
  const index = findUnfinishedIndex(get, adhkar, 0);
  if (index === -1) return { index: adhkar.length - 1, animated: false };
  return { index, animated: false, viewOffset: index === 0 ? 0 : CURRENT_CARD_OFFSET };
}

export function DhikrList({ adhkar, linkedDhikrId, footer, onOpenMenu }: DhikrListProps): ReactNode {
  const store = useStore();
  const listRef = useRef<FlashListRef<ResolvedDhikr>>(null);
  const { advancePastDhikr, correctScrollOffset } = useAutoAdvance(listRef);

  // Shows a card that was added, restored or moved.
  const previousAdhkarRef = useRef(adhkar);
  useEffect(() => {
    const previousAdhkar = previousAdhkarRef.current;
    previousAdhkarRef.current = adhkar;
    if (adhkar.length < previousAdhkar.length) return;
    const index = adhkar.findIndex(({ id }, dhikrIndex) => id !== previousAdhkar[dhikrIndex]?.id);
    if (index !== -1) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [adhkar]);

  const renderCard = useCallback<ListRenderItem<ResolvedDhikr>>(
    ({ item }) => (
      <View style={styles.cell}>
        <DhikrCard
          dhikr={item}
          isLinked={item.id === linkedDhikrId}
          onFinish={advancePastDhikr}
          onOpenMenu={onOpenMenu}
        />
      </View>
    ),
    [linkedDhikrId, advancePastDhikr, onOpenMenu],
  );

  return (
    <FlashList
      ref={listRef}
      data={adhkar}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      // initialScrollIndex opens at a later card when cards are much taller than FlashList's first estimate.
      onLoad={() => void listRef.current?.scrollToIndex(getInitialPosition(store.get, adhkar, linkedDhikrId))}
      onCommitLayoutEffect={correctScrollOffset}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
