import { useAtomValue } from 'jotai/react';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import { formatPrayerName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { timesSourceLabelAtom } from '../../state/prayer/times-source';
import { foreignTimeZoneLabelAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { useSkyLayout } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { SecondsCountdown } from './seconds-countdown';
import { SunArch, useHasSunArch } from './sun-arch';

/** Fills a tall column. Elsewhere, large text collapses it to two lines, which leaves the screen to the times. */
export function PrayerHeader({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  const { t, localize } = useLocale();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { hasLargeText } = useTheme();
  const sourceLabel = useAtomValue(timesSourceLabelAtom);
  const timeZoneLabel = useAtomValue(foreignTimeZoneLabelAtom);
  const { isColumn } = useSkyLayout();
  const hasSunArch = useHasSunArch();
  const { location, period } = schedule;
  const countdownTitle = t('prayer.countdown', {
    prayer: formatPrayerName(period.next.name, period.next.date, t),
  });
  const cityName = formatLocationName(location, { t, localize });
  return (
    <View style={hasSunArch ? styles.tallColumn : [styles.header, isColumn && styles.shortColumn]}>
      <View style={styles.topRow}>
        <Touchable
          aria-label={t('location.change', { city: cityName })}
          onPress={() => navigation.navigate('Location')}
          style={styles.locationButton}
        >
          <View style={styles.cityRow}>
            <Text variant="headline" color="onArtwork" scaling="limited" style={styles.cityName}>
              {cityName}
            </Text>
            <Icon icon={CaretDownIcon} size={14} color="onArtwork" />
          </View>
          {!hasLargeText && (
            <Text variant="caption" color="onArtwork">
              {sourceLabel}
            </Text>
          )}
          {timeZoneLabel !== null && (
            <Text variant="label" color="onArtwork" scaling="limited">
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
      {hasSunArch ? (
        <SunArch schedule={schedule} countdownTitle={countdownTitle} />
      ) : (
        <SecondsCountdown
          title={countdownTitle}
          target={period.next.time}
          scale={hasLargeText ? 0.5 : 0.7}
          isSingleLine={hasLargeText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  // The gap holds the top of the sun's arc, which large text omits.
  header: hasLargeText ? { paddingBottom: 20 } : { gap: 46, paddingTop: 4, paddingBottom: 44 },
  // The arc is at the bottom of a short column, and the countdown stays within it.
  shortColumn: hasLargeText ? {} : { flexGrow: 1, justifyContent: 'space-between' },
  tallColumn: { flexGrow: 1, paddingTop: 4 },
  topRow: {
    flexDirection: 'row',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 8,
  },
  locationButton: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  cityRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  cityName: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'flex-end' },
}));
