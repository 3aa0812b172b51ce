import { useAtomValue } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { hasIftarHeadlineAtom } from '../../state/ramadan/iftar';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { useSkylineClearance } from '../../ui/ornaments/skyline';
import { useSkyLayout } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, MIN_TARGET_SIZE, SCREEN_MARGIN, SHEET_RADIUS } from '../../ui/tokens/layout';
import { IftarHeadline } from './iftar-headline';
import { NextPrayerCountdown } from './next-prayer-countdown';
import { TodayDates } from './today-dates';

/** In a narrower sky, the dates and the countdown are smaller, and the city has no icon. */
const MIN_REGULAR_WIDTH = 360;
const HEADER_GAP = 16;

function LocationButton({ cityName, isCompact }: { cityName: string; isCompact: boolean }): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('location.change', { city: cityName })}
      onPress={() => navigation.navigate('Location')}
      style={[styles.locationButton, isCompact && styles.compactLocationButton]}
    >
      {!isCompact && <Icon icon={MapPinIcon} size={15} weight="fill" color="onArtwork" />}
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
  const isCompact = useSkyLayout().width < MIN_REGULAR_WIDTH && !hasLargeText;
  const clearance = useSkylineClearance();
  const Headline = useAtomValue(hasIftarHeadlineAtom) ? IftarHeadline : NextPrayerCountdown;
  return (
    <View style={[styles.header, { paddingBottom: clearance.bottom - SHEET_RADIUS }]}>
      <View style={styles.topRow}>
        <TodayDates isCompact={isCompact} />
        <View style={styles.actions}>
          {schedule && (
            <LocationButton
              cityName={formatLocationName(schedule.location, { t, localize })}
              isCompact={isCompact}
            />
          )}
          <SearchButton />
        </View>
      </View>
      <View
        style={{
          minHeight: clearance.endHeight - HEADER_GAP,
          marginEnd: Math.max(clearance.end - SCREEN_MARGIN, 0),
        }}
      >
        {schedule ? (
          <Headline schedule={schedule} isCompact={isCompact} />
        ) : (
          <View style={styles.prompt}>
            <Text variant="heading" color="onArtwork">
              {t('prayer.noLocationTitle')}
            </Text>
            {!hasLargeText && <Text color="onArtwork">{t('prayer.noLocationMessage')}</Text>}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  header: { gap: HEADER_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  topRow: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: GAP,
  },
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
  compactLocationButton: { paddingHorizontal: GAP },
  cityName: { flexShrink: 1 },
  prompt: { paddingTop: GAP },
}));
