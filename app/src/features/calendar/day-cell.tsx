import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toDateParts } from '../../domain/calendar/civil-date';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, GAP } from '../../ui/tokens/layout';
import { DAY_MARK_KINDS, type DayDescription, type DayMark } from './describe-day';

interface DayCellProps {
  day: DayDescription;
  isToday: boolean;
  onPress: () => void;
}

export function DayCell({ day: { date, hijriDate, marks }, isToday, onPress }: DayCellProps): ReactNode {
  const { t, formatDigits, formatHijriDayAndMonth, formatWeekdayAndDate } = useLocale();
  const styles = useStyles();
  const hasMark = (kind: DayMark['kind']): boolean => marks.some((mark) => mark.kind === kind);
  const dayColor = hasMark('oddNight') || hasMark('occasion') ? 'accentText' : 'text';
  const labels = [
    ...(isToday ? [t('calendar.today')] : []),
    formatHijriDayAndMonth(hijriDate),
    formatWeekdayAndDate(date),
    ...marks.map(({ title }) => title),
  ];
  return (
    <Touchable aria-label={labels.join(', ')} onPress={() => onPress()} style={styles.target}>
      <View
        style={[
          styles.cell,
          hasMark('oddNight') && styles.oddNight,
          hasMark('unannounced') && styles.unannounced,
          isToday && styles.today,
        ]}
      >
        <Text weight="semibold" color={isToday ? 'onPrimary' : dayColor} scaling="limited">
          {formatDigits(hijriDate.day)}
        </Text>
        <Text variant="label" color={isToday ? 'onPrimary' : 'textSecondary'} scaling="limited">
          {formatDigits(toDateParts(date).day)}
        </Text>
        {hasMark('occasion') && <View style={[styles.occasion, styles.bar, isToday && styles.todayBar]} />}
      </View>
    </Touchable>
  );
}

/** Explains each kind of mark in `marks`. */
export function MarkLegend({ marks }: { marks: DayMark[] }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {DAY_MARK_KINDS.filter((kind) => marks.some((mark) => mark.kind === kind)).map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <View style={[styles.swatch, styles[kind], kind === 'oddNight' && styles.outlinedSwatch]} />
          <Text variant="label" color="textSecondary" style={styles.legendLabel}>
            {t(`hijriCalendar.marks.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { padding: 2 },
  cell: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    paddingBottom: 7,
    borderRadius: 13,
  },
  today: { backgroundColor: colors.primary },
  oddNight: { backgroundColor: colors.accentContainer },
  unannounced: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: colors.textSecondary },
  // A bar, because a dot beside Arabic-Indic digits reads as a zero.
  occasion: { width: 12, height: 3, borderRadius: 1.5, backgroundColor: colors.accent },
  bar: { position: 'absolute', bottom: 3 },
  todayBar: { backgroundColor: colors.onPrimary },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    rowGap: 2,
    paddingHorizontal: GAP,
    paddingTop: 8,
  },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  outlinedSwatch: { borderWidth: BORDER_WIDTH, borderColor: colors.accent },
}));
