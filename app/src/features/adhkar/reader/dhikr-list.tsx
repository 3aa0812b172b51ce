import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useStore } from 'jotai/react';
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

export function DhikrList({ adhkar, linkedDhikrId, footer, onOpenMenu }: DhikrListProps): ReactNode {
  const store = useStore();
  const listRef = useRef<FlashListRef<ResolvedDhikr>>(null);
  const { advancePastDhikr, correctScrollOffset } = useAutoAdvance(listRef);

  // The initialScrollIndex prop opens at a later card when cards are much taller than FlashList's estimate.
  const scrollToInitialCard = (): void => {
    const linkedIndex = adhkar.findIndex(({ id }) => id === linkedDhikrId);
    const index = linkedIndex === -1 ? findUnfinishedIndex(store.get, adhkar, 0) : linkedIndex;
    const viewOffset = index === linkedIndex || index === 0 ? 0 : CURRENT_CARD_OFFSET;
    if (index === -1) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, viewOffset, animated: false });
  };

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
      onLoad={scrollToInitialCard}
      onCommitLayoutEffect={correctScrollOffset}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
