import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { Card } from '../../ui/surfaces/card';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import type { TimetableRow } from './format-timetable';

/** One day of the timetable at a text size that the grid cannot hold. */
export function DayCard({ row, isToday }: { row: TimetableRow; isToday: boolean }): ReactNode {
  const { t, formatDayAndMonth, formatWeekdayAndDate, formatHijriDayAndMonth } = useLocale();
  const styles = useStyles();
  return (
    <Card style={[styles.card, row.isFriday && styles.friday, isToday && styles.today]}>
      <View style={styles.inset}>
        <Text weight="medium">
          {isToday
            ? t('prayer.todayDate', { date: formatDayAndMonth(row.date, 'short') })
            : formatWeekdayAndDate(row.date, 'short')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatHijriDayAndMonth(row.hijriDate)}
        </Text>
        {row.occasion !== null && (
          <Text variant="caption" color="accentText">
            {row.occasion}
          </Text>
        )}
      </View>
      <TimeStrip items={row.cells} />
      {row.hasEstimates && (
        <Text variant="label" color="textSecondary" style={styles.inset}>
          {`* ${t('prayer.estimated')}`}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 2, marginHorizontal: GAP, marginTop: 8, paddingHorizontal: 4, paddingVertical: 8 },
  inset: { paddingHorizontal: GAP },
  friday: { backgroundColor: colors.surfaceVariant },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
