import { useAtomValue } from 'jotai/react';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { foreignTimeZoneLabelAtom, hijriTodayLabelAtom, todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { displaySettingsAtom } from '../../state/settings/settings';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { NextPrayerCountdown } from './next-prayer-countdown';

function TodayDates(): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const navigation = useRootNavigation();
  const { isHijriDateVisible } = useAtomValue(displaySettingsAtom);
  const hijriLabel = useAtomValue(hijriTodayLabelAtom);
  const today = useAtomValue(todayAtom);
  const timeZoneLabel = useAtomValue(foreignTimeZoneLabelAtom);
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('hijriCalendar.open')}
      onPress={() => navigation.navigate('Calendar')}
      style={styles.dates}
    >
      {isHijriDateVisible && (
        <Text variant="headline" color="onArtwork">
          {hijriLabel}
        </Text>
      )}
      <View style={styles.gregorianRow}>
        <Text
          variant={isHijriDateVisible ? 'caption' : 'headline'}
          color="onArtwork"
          style={styles.gregorianDate}
        >
          {formatWeekdayAndDate(today)}
        </Text>
        <Icon icon={CaretRightIcon} size={12} weight="bold" color="onArtwork" isDirectional />
      </View>
      {timeZoneLabel !== null && (
        <Text variant="label" color="onArtwork">
          {timeZoneLabel}
        </Text>
      )}
    </Touchable>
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

function SearchButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={MagnifyingGlassIcon}
      size={20}
      color="onArtwork"
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
      style={useStyles().searchButton}
    />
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
        <View style={styles.actions}>
          {schedule && <LocationButton cityName={formatLocationName(schedule.location, { t, localize })} />}
          <SearchButton />
        </View>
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
  gregorianRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  gregorianDate: { flexShrink: 1 },
  actions: {
    maxWidth: hasLargeText ? '100%' : '55%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
  },
  searchButton: { borderRadius: MIN_TARGET_SIZE / 2, backgroundColor: colors.artworkOverlay },
  locationButton: {
    flexShrink: 1,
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
