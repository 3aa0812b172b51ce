import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DaytimeInterval } from '../../domain/prayer/daytime-intervals';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';

const BAR_HEIGHT = 12;

/** The color of the interval `name` on the DaylightBar. */
export function IntervalSwatch({ name }: Pick<DaytimeInterval, 'name'>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.swatch, name === 'duha' ? styles.recommended : styles.disliked]} />;
}

/** Draws `intervals` to scale between sunrise and Maghrib. */
export function DaylightBar({
  times: { sunrise, maghrib },
  intervals,
}: {
  times: PrayerTimes;
  intervals: DaytimeInterval[];
}): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const toPercent = (start: Date, end: Date): `${number}%` =>
    `${(100 * differenceInMinutes(end, start)) / differenceInMinutes(maghrib, sunrise)}%`;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        {intervals.map(({ name, start, end }) => (
          <View
            key={name}
            style={[
              styles.segment,
              name === 'duha' ? styles.recommended : styles.disliked,
              { start: toPercent(sunrise, start), width: toPercent(start, end) },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary" scaling="limited">
          {t('prayer.names.sunrise')}
        </Text>
        <Text variant="label" color="textSecondary" scaling="limited">
          {t('prayer.names.maghrib')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: 4, paddingTop: 16, paddingBottom: 10 },
  track: { height: BAR_HEIGHT, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  segment: { position: 'absolute', height: BAR_HEIGHT },
  swatch: { width: 4, height: 32, borderRadius: 2 },
  recommended: { backgroundColor: colors.primary },
  disliked: { backgroundColor: colors.accent },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
