import { useAtomValue } from 'jotai/react';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { foreignTimeZoneLabelAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { SecondsCountdown } from './seconds-countdown';

export function PrayerHeader({ schedule: { location, period } }: { schedule: PrayerSchedule }): ReactNode {
  const { t, localize } = useLocale();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { method } = useAtomValue(prayerSettingsAtom);
  const timeZoneLabel = useAtomValue(foreignTimeZoneLabelAtom);
  const cityName = formatLocationName(location, { t, localize });
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <Touchable
          aria-label={t('location.change', { city: cityName })}
          onPress={() => navigation.navigate('Location')}
          style={styles.locationButton}
        >
          <View style={styles.cityRow}>
            <Text variant="headline" color="onArtwork" style={styles.cityName}>
              {cityName}
            </Text>
            <Icon icon={CaretDownIcon} size={14} color="onArtwork" />
          </View>
          <Text variant="caption" color="onArtwork">
            {t(`settings.methods.${method}`)}
          </Text>
          {timeZoneLabel !== null && (
            <Text variant="label" color="onArtwork">
              {timeZoneLabel}
            </Text>
          )}
        </Touchable>
        <View style={styles.actions}>
          <IconButton
            icon={CompassIcon}
            color="onArtwork"
            label={t('qibla.title')}
            onPress={() => navigation.navigate('Qibla')}
          />
          <IconButton
            icon={CalendarDotsIcon}
            color="onArtwork"
            label={t('timetable.open')}
            onPress={() => navigation.navigate('Timetable')}
          />
        </View>
      </View>
      <SecondsCountdown
        title={t('prayer.countdown', { prayer: t(`prayer.names.${period.next.name}`) })}
        target={period.next.time}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  // The larger gap holds the top of the sun's arc, which large text omits.
  header: { gap: hasLargeText ? GAP : 46, paddingTop: 4, paddingBottom: 44 },
  topRow: {
    flexDirection: hasLargeText ? 'column-reverse' : 'row',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 8,
  },
  locationButton: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE },
  cityRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  cityName: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'flex-end' },
}));
