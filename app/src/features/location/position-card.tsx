import { getCountryName } from '@remembrance/content/cities/cities';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUtcOffsetMinutes } from '../../domain/calendar/time-zone';
import type { UserLocation } from '../../domain/location/user-location';
import { nowAtom } from '../../state/core/device';
import { useLocale } from '../../state/settings/locale';
import { Gradient } from '../../ui/ornaments/gradient';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS } from '../../ui/tokens/layout';
import { WorldMap } from './world-map';

/** Shows where the typed coordinates are, or how to find them while `location` is null. */
export function PositionCard({ location }: { location: UserLocation | null }): ReactNode {
  const { t, language, localize, formatDetails, formatUtcOffset } = useLocale();
  const { hasLargeText } = useTheme();
  const now = useAtomValue(nowAtom);
  const title = location
    ? t('location.coordinates.near', { city: localize(location.cityName) })
    : t('location.coordinates.prompt');
  const message = location
    ? formatDetails([
        getCountryName(location.countryCode, language),
        formatUtcOffset(getUtcOffsetMinutes(now, location.timeZone)),
      ])
    : t('location.coordinates.introduction');
  return (
    <View style={styles.card}>
      <Gradient colors={HIGHLIGHT_GRADIENT} />
      {!hasLargeText && <WorldMap position={location} />}
      <View accessible style={styles.texts}>
        <Text variant="heading" color="onArtwork" align="center" aria-live="polite">
          {title}
        </Text>
        <Text variant="caption" color="onArtworkSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden', backgroundColor: HIGHLIGHT_GRADIENT[0] },
  texts: { padding: CARD_PADDING },
});
