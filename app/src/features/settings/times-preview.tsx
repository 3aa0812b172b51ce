import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { locationAtom } from '../../state/location/location';
import { useTimesPreview } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';

/** Today's times under the current settings. */
export function TimesPreview(): ReactNode {
  const { t, localize } = useLocale();
  const location = useAtomValue(locationAtom);
  const previewTimes = useTimesPreview();
  if (location === null) return null;
  return (
    <HighlightCard style={styles.card}>
      <Text variant="caption" color="onArtworkAccent" align="center">
        {t('settings.calculation.preview', { city: localize(location.cityName) })}
      </Text>
      <TimeStrip items={previewTimes()} isOnArtwork />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 8 } });
