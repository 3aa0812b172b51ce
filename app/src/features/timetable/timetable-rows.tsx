import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { DeferredContent } from '../../ui/screen/deferred-content';
import { useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { DayCard } from './day-card';
import type { TimetableRow } from './format-timetable';
import { GRID_ROW_HEIGHT, GridRow } from './timetable-grid';

const GRID_ROW_COUNT_ABOVE_TODAY = 3;
const MAX_VISIBLE_CARD_COUNT = 3;

/** The header and the controls above the rows take at least this height. */
const MIN_CONTROLS_HEIGHT = 210;

/** One month's days, opened at `today` if the month has it. Give it the month as its `key`. */
export function TimetableRows({ rows, today }: { rows: TimetableRow[]; today: CivilDate }): ReactNode {
  const { hasLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const scrollView = useRef<ScrollViewInstance>(null);
  const Row = hasLargeText ? DayCard : GridRow;
  const rowCountAboveToday = hasLargeText ? 0 : GRID_ROW_COUNT_ABOVE_TODAY;

  const firstVisibleIndex = Math.max(0, rows.findIndex(({ date }) => date === today) - rowCountAboveToday);
  const visibleRowCount = hasLargeText
    ? MAX_VISIBLE_CARD_COUNT
    : Math.ceil((height - MIN_CONTROLS_HEIGHT) / GRID_ROW_HEIGHT);
  const initialRowCount = firstVisibleIndex + visibleRowCount;

  const scrollToToday = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollView.current?.scrollTo({
      y: Math.max(0, layout.y - rowCountAboveToday * GRID_ROW_HEIGHT),
      animated: false,
    });

  const renderRow = (row: TimetableRow): ReactNode => (
    <View key={row.date} onLayout={row.date === today ? scrollToToday : undefined}>
      <Row row={row} isToday={row.date === today} />
    </View>
  );

  return (
    <ScrollView ref={scrollView} showsVerticalScrollIndicator={false} contentContainerStyle={styles.rows}>
      {rows.slice(0, initialRowCount).map(renderRow)}
      <DeferredContent>{rows.slice(initialRowCount).map(renderRow)}</DeferredContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: GAP } });
