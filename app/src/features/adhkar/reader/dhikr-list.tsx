import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useAtomValue } from 'jotai/react';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { GAP, LIST_DRAW_DISTANCE, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import type { CardHandlers } from './card-body';
import { CompletionState } from './completion-state';
import { DhikrCard } from './dhikr-card';
import { useScrollSync } from './use-scroll-sync';

/** One card often fills the screen. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 1 };

interface DhikrListProps extends CardHandlers {
  session: ReaderSession;
  header: ReactElement | null;
}

export function DhikrList({ session, header, onTap, onOpenSheet }: DhikrListProps): ReactNode {
  const adhkar = useAtomValue(session.adhkarAtom);
  const currentId = useAtomValue(session.currentDhikrAtom)?.id;
  const expandedId = useAtomValue(session.expandedIdAtom);
  const listRef = useRef<FlashListRef<ResolvedDhikr>>(null);
  const scrollHandlers = useScrollSync(listRef, session);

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
          session={session}
          dhikr={item}
          isCurrent={item.id === currentId}
          isExpanded={item.id === expandedId}
          onTap={onTap}
          onOpenSheet={onOpenSheet}
        />
      </View>
    ),
    [session, currentId, expandedId, onTap, onOpenSheet],
  );

  return (
    <FlashList
      ref={listRef}
      data={adhkar}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      drawDistance={LIST_DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={<CompletionState session={session} />}
      ListFooterComponentStyle={styles.cell}
      {...scrollHandlers}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP } });
