import { getCountryName } from '@remembrance/content/cities/cities';
import type { CityTable } from '@remembrance/content/cities/city-format';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUtcOffsetMinutes } from '../../domain/calendar/time-zone';
import { formatLocationName } from '../../i18n/format-location-name';
import { nowAtom } from '../../state/core/device';
import { useLocale } from '../../state/settings/locale';
import { Gradient } from '../../ui/ornaments/gradient';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS } from '../../ui/tokens/layout';
import type { TypedLocation } from './create-typed-location';
import { WorldMap } from './world-map';

interface PositionCardProps {
  cityTable: CityTable;
  typedLocation: TypedLocation | null;
}

/** Shows where the typed coordinates are, or how to find them while `typedLocation` is null. */
export function PositionCard({ cityTable, typedLocation }: PositionCardProps): ReactNode {
  const locale = useLocale();
  const { t, language, formatDetails, formatUtcOffset } = locale;
  const { hasLargeText } = useTheme();
  const now = useAtomValue(nowAtom);
  const title = typedLocation
    ? formatLocationName(typedLocation.location, locale)
    : t('location.coordinates.prompt');
  const message = typedLocation
    ? formatDetails([
        getCountryName(typedLocation.city.countryCode, language),
        formatUtcOffset(getUtcOffsetMinutes(now, typedLocation.location.timeZone)),
      ])
    : t('location.coordinates.introduction');
  return (
    <View style={styles.card}>
      <Gradient colors={HIGHLIGHT_GRADIENT} />
      {!hasLargeText && <WorldMap cityTable={cityTable} position={typedLocation?.location} />}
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
