import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { prayerScheduleAtom } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';

/** Today's times under the current settings. */
export function TimesPreview(): ReactNode {
  const { t, localize, formatTimeParts } = useLocale();
  const schedule = useAtomValue(prayerScheduleAtom);
  if (schedule === null) return null;
  const { todayTimes, location } = schedule;
  const items = PRAYER_NAMES.map((name) => ({
    label: t(`prayer.names.${name}`),
    time: formatTimeParts(todayTimes[name], location.timeZone).clock,
  }));
  return (
    <HighlightCard style={styles.card}>
      <Text variant="caption" color="onArtworkAccent" align="center">
        {t('settings.calculation.preview', { city: localize(location.cityName) })}
      </Text>
      <TimeStrip items={items} isOnArtwork />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 8 } });
