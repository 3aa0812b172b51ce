import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PRAYER_TIME_NAMES, type PrayerTimes } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { ListSection } from '../../ui/lists/list-section';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';

interface ComparisonTableProps {
  timesBefore: PrayerTimes;
  timesAfter: PrayerTimes;
  timeZone: string;
}

export function ComparisonTable({ timesBefore, timesAfter, timeZone }: ComparisonTableProps): ReactNode {
  const { t, formatTime } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const cellProps = {
    variant: hasLargeText ? 'caption' : 'body',
    align: hasLargeText ? 'start' : 'end',
    style: styles.cell,
  } as const;
  return (
    <ListSection>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {[t('mosque.before'), t('mosque.after')].map((title) => (
          <Text key={title} {...cellProps} variant="caption" color="textSecondary">
            {title}
          </Text>
        ))}
      </View>
      {PRAYER_TIME_NAMES.map((name) => {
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
            <Text style={styles.name}>{prayer}</Text>
            <Text color="textSecondary" {...cellProps}>
              {before}
            </Text>
            <Text
              color={before === after ? 'textSecondary' : 'primary'}
              weight={before === after ? 'regular' : 'semibold'}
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

const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  name: hasLargeText ? { width: '100%' } : { flexGrow: 1, width: 0 },
  cell: { flex: 1 },
}));
