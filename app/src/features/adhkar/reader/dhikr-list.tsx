import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useStore } from 'jotai/react';
import type { Getter } from 'jotai/vanilla';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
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
): { index: number; viewOffset: number } {
  const linkedIndex = adhkar.findIndex(({ id }) => id === linkedDhikrId);
  if (linkedIndex !== -1) return { index: linkedIndex, viewOffset: 0 };
  const index = findUnfinishedIndex(get, adhkar, 0);
  if (index === -1) return { index: adhkar.length - 1, viewOffset: 0 };
  return { index, viewOffset: index === 0 ? 0 : CURRENT_CARD_OFFSET };
}

export function DhikrList({ adhkar, linkedDhikrId, footer, onOpenMenu }: DhikrListProps): ReactNode {
  const store = useStore();
  const listRef = useRef<FlashListRef<ResolvedDhikr>>(null);
  const [initialPosition] = useState(() => getInitialPosition(store.get, adhkar, linkedDhikrId));
  const { advancePastDhikr, correctScrollOffset } = useAutoAdvance(listRef);

  const previousAdhkarRef = useRef(adhkar);
  useEffect(() => {
    const previousAdhkar = previousAdhkarRef.current;
    previousAdhkarRef.current = adhkar;
    const isEntryAppended =
      adhkar.length === previousAdhkar.length + 1 && adhkar.at(-2)?.id === previousAdhkar.at(-1)?.id;
    if (isEntryAppended) void listRef.current?.scrollToIndex({ index: adhkar.length - 1, animated: false });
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
      initialScrollIndex={initialPosition.index}
      initialScrollIndexParams={initialPosition}
      onCommitLayoutEffect={correctScrollOffset}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
