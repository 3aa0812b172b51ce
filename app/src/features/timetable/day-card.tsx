import type { ReactNode } from 'react';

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
      <Text weight="medium" align="center">
        {isToday
          ? t('prayer.todayDate', { date: formatDayAndMonth(row.date) })
          : formatWeekdayAndDate(row.date)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {formatHijriDayAndMonth(row.hijriDate)}
      </Text>
      {row.occasion !== null && (
        <Text variant="caption" color="accentText" align="center">
          {row.occasion}
        </Text>
      )}
      <TimeStrip items={row.cells} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 2, marginHorizontal: GAP, marginTop: 8, padding: 8 },
  friday: { backgroundColor: colors.surfaceVariant },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
