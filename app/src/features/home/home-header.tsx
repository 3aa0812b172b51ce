import { useAtomValue } from 'jotai/react';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { foreignTimeZoneLabelAtom, hijriTodayAtom, todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { displaySettingsAtom } from '../../state/settings/settings';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { NextPrayerCountdown } from './next-prayer-countdown';

function TodayDates(): ReactNode {
  const { formatHijriDate, formatWeekdayAndDate } = useLocale();
  const { isHijriDateVisible } = useAtomValue(displaySettingsAtom);
  const hijriToday = useAtomValue(hijriTodayAtom);
  const today = useAtomValue(todayAtom);
  const timeZoneLabel = useAtomValue(foreignTimeZoneLabelAtom);
  return (
    <View style={useStyles().dates}>
      {isHijriDateVisible && (
        <Text variant="headline" color="onArtwork">
          {formatHijriDate(hijriToday)}
        </Text>
      )}
      <Text variant={isHijriDateVisible ? 'caption' : 'headline'} color="onArtwork">
        {formatWeekdayAndDate(today)}
      </Text>
      {timeZoneLabel !== null && (
        <Text variant="label" color="onArtwork">
          {timeZoneLabel}
        </Text>
      )}
    </View>
  );
}

function LocationButton({ cityName }: { cityName: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('location.change', { city: cityName })}
      onPress={() => navigation.navigate('Location')}
      style={styles.locationButton}
    >
      <Icon icon={MapPinIcon} size={15} weight="fill" color="onArtwork" />
      <Text variant="caption" color="onArtwork" numberOfLines={2} style={styles.cityName}>
        {cityName}
      </Text>
    </Touchable>
  );
}

export function HomeHeader({ schedule }: { schedule: PrayerSchedule | null }): ReactNode {
  const { t, localize } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <TodayDates />
        {schedule && <LocationButton cityName={localize(schedule.location.cityName)} />}
      </View>
      {schedule ? (
        <NextPrayerCountdown schedule={schedule} />
      ) : (
        <View style={styles.prompt}>
          <Text variant="heading" color="onArtwork">
            {t('prayer.noLocationTitle')}
          </Text>
          {!hasLargeText && <Text color="onArtwork">{t('prayer.noLocationMessage')}</Text>}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  // The bottom padding keeps the text in the dark part of the sky.
  header: {
    minHeight: 250,
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: hasLargeText ? 104 : 72,
  },
  topRow: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: GAP,
  },
  dates: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  locationButton: {
    maxWidth: hasLargeText ? '100%' : '45%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.artworkOverlay,
  },
  cityName: { flexShrink: 1 },
  prompt: { maxWidth: '68%', paddingTop: GAP },
}));
