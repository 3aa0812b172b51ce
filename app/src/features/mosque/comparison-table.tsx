import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_NAMES, type PrayerTimes } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';

interface ComparisonTableProps {
  timesBefore: PrayerTimes;
  timesAfter: PrayerTimes;
  timeZone: string;
}

export function ComparisonTable({ timesBefore, timesAfter, timeZone }: ComparisonTableProps): ReactNode {
  const { t, formatTime } = useLocale();
  const cellProps = { scaling: 'limited', style: styles.cell } as const;
  return (
    <ListSection>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {[t('mosque.before'), t('mosque.after')].map((title) => (
          <Text key={title} variant="caption" color="textSecondary" align="end" {...cellProps}>
            {title}
          </Text>
        ))}
      </View>
      {PRAYER_NAMES.map((name) => {
        const prayer = t(`prayer.names.${name}`);
        const before = formatTime(timesBefore[name], timeZone);
        const after = formatTime(timesAfter[name], timeZone);
        return (
          <View
            key={name}
            accessible
            aria-label={t('mosque.comparison', { prayer, before, after })}
            style={styles.row}
          >
            <Text {...cellProps}>{prayer}</Text>
            <Text color="textSecondary" align="end" {...cellProps}>
              {before}
            </Text>
            <Text
              color={before === after ? 'textSecondary' : 'primary'}
              weight={before === after ? 'regular' : 'semibold'}
              align="end"
              {...cellProps}
            >
              {after}
            </Text>
          </View>
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  cell: { flex: 1 },
});
