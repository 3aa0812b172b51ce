import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import type { CategoryId } from '@remembrance/content/types/adhkar';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useRootNavigation } from '../../../routes/root-routes';
import { moveDhikrAtom } from '../../../state/adhkar/edits';
import { getCategoryAdhkarAtom } from '../../../state/adhkar/resolved-adhkar';
import { useServices } from '../../../state/core/services';
import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { PeriodSwitcher } from '../../../ui/controls/period-switcher';
import { Screen, ScreenFooter } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { Text } from '../../../ui/text/text';
import { SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { OrderRow } from './order-row';
import { ROW_GAP, useInitialRow } from './use-initial-row';

/** Sortable.Grid mounts every row, so a long list is split into pages. */
const PAGE_SIZE = 50;

export function OrderScreen({
  categoryId,
  dhikrId,
}: {
  categoryId: CategoryId;
  dhikrId?: string;
}): ReactNode {
  const { t, language } = useLocale();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const adhkar = useAtomValue(getCategoryAdhkarAtom(categoryId));
  const moveDhikr = useSetAtom(moveDhikrAtom);
  const totalCount = adhkar.length;

  const linkedIndex = Math.max(
    0,
    adhkar.findIndex(({ id }) => id === dhikrId),
  );
  const [pageIndex, setPageIndex] = useState(Math.floor(linkedIndex / PAGE_SIZE));
  const pageCount = Math.ceil(totalCount / PAGE_SIZE);
  const firstIndex = pageIndex * PAGE_SIZE;
  const pageAdhkar = adhkar.slice(firstIndex, firstIndex + PAGE_SIZE);

  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { recordRowHeight, recordContentSize } = useInitialRow(linkedIndex % PAGE_SIZE, (y) =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );

  const moveAndAnnounce = useCallback(
    (movedId: string, toIndex: number) => {
      moveDhikr(categoryId, movedId, toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('adhkar.order.moved', { position: toIndex + 1, total: totalCount }),
      );
    },
    [moveDhikr, categoryId, t, totalCount],
  );

  return (
    <Screen>
      <ScreenHeader title={t('adhkar.menu.reorder')} subtitle={getCategoryTitle(categoryId, language)} />
      <Text variant="caption" color="textSecondary" align="center" scaling="limited" style={styles.content}>
        {t('adhkar.order.hint')}
      </Text>
      <GestureHandlerRootView>
        <Animated.ScrollView
          ref={scrollViewRef}
          contentContainerStyle={styles.content}
          onContentSizeChange={recordContentSize}
        >
          <Sortable.Grid
            key={pageIndex}
            data={pageAdhkar}
            renderItem={({ item, index }) => (
              <View onLayout={({ nativeEvent }) => recordRowHeight(index, nativeEvent.layout.height)}>
                <OrderRow
                  dhikr={item}
                  index={firstIndex + index}
                  isLast={firstIndex + index === totalCount - 1}
                  onMove={moveAndAnnounce}
                />
              </View>
            )}
            rowGap={ROW_GAP}
            customHandle
            scrollableRef={scrollViewRef}
            overDrag="vertical"
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            dragActivationDelay={0}
            itemEntering={null}
            itemExiting={null}
            onDragStart={() => haptics.playPattern('selection')}
            onDragEnd={({ key, toIndex }) => moveAndAnnounce(key, firstIndex + toIndex)}
          />
        </Animated.ScrollView>
      </GestureHandlerRootView>
      <ScreenFooter>
        {pageCount > 1 && (
          <PeriodSwitcher
            scaling="limited"
            title={t('adhkar.order.range', { first: firstIndex + 1, last: firstIndex + pageAdhkar.length })}
            subtitle={t('adhkar.progress.total', { count: totalCount })}
            previousLabel={t('adhkar.order.previousPage')}
            nextLabel={t('adhkar.order.nextPage')}
            onStep={(step) => setPageIndex((pageIndex + step + pageCount) % pageCount)}
          />
        )}
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: ROW_GAP } });
