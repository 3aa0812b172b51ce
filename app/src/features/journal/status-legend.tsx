import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrayerStatus } from '../../domain/journal/journal-day';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { PrayerMark } from './prayer-mark';

/** Explains the marks of `statuses`. */
export function StatusLegend({ statuses }: { statuses: readonly PrayerStatus[] }): ReactNode {
  const { t } = useLocale();
  return (
    <View aria-hidden style={styles.legend}>
      {statuses.map((status) => (
        <View key={status} style={styles.item}>
          <PrayerMark kind={status} size={17} />
          <Text variant="label" color="textSecondary">
            {t(`journal.statuses.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 11, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
