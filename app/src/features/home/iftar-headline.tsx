import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPendingIqamah } from '../../domain/prayer/leading-event';
import { nowAtom } from '../../state/core/device';
import { formatIqamah } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { describeIshaCountdown } from './describe-isha-countdown';
import { IshaCountdown } from './isha-countdown';

/** Replaces the countdown just after the Maghrib that ends a fast. */
export function IftarHeadline({
  schedule,
  isCompact,
}: {
  schedule: PrayerSchedule;
  isCompact: boolean;
}): ReactNode {
  const locale = useLocale();
  const { t, formatTime, formatDetails } = locale;
  const { hasLargeText } = useTheme();
  const now = useAtomValue(nowAtom);
  const { period, location, calculateTimes } = schedule;
  const times = calculateTimes(period.previous.date);

  const title = t('ramadan.iftarTime');
  const details = [
    t('prayer.prayerAt', {
      prayer: t('prayer.names.maghrib'),
      time: formatTime(times.maghrib, location.timeZone),
    }),
    times.estimatedTimeNames.includes('maghrib') ? t('prayer.estimated') : null,
    times.isAwaitingAnnouncement ? t('ramadan.ifFasting') : null,
    findPendingIqamah(now, period, calculateTimes) &&
      formatIqamah('maghrib', times, location.timeZone, locale),
  ].filter((detail) => detail !== null);
  const isha = describeIshaCountdown(now, period, locale);
  const label = [title, ...details, isha.label].join(', ');

  return (
    <View accessible role="timer" aria-label={label} style={styles.headline}>
      <Text variant="title" scale={isCompact || hasLargeText ? 1 : 1.35} scaling="limited" color="onArtwork">
        {title}
      </Text>
      <Text color="onArtwork">{formatDetails(details)}</Text>
      <IshaCountdown {...isha} />
    </View>
  );
}

const styles = StyleSheet.create({ headline: { paddingTop: 12 } });
