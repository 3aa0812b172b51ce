import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nowAtom } from '../../state/core/device';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { describeIshaCountdown } from './describe-isha-countdown';
import { formatEventNote, formatEventTitle, hasIshaCountdown } from './format-leading-event';
import { IshaCountdown } from './isha-countdown';
import { useLeadingEvent } from './use-leading-event';

function DurationPart({ value, unit, scale }: { value: string; unit: string; scale: number }): ReactNode {
  return (
    <View style={styles.durationPart}>
      <Text variant="display" scale={scale} color="onArtwork">
        {value}
      </Text>
      <Text variant="heading" weight="regular" scale={scale} color="onArtwork">
        {unit}
      </Text>
    </View>
  );
}

/** Counts down to the event of `getLeadingEvent`. */
export function NextPrayerCountdown({
  schedule,
  isCompact,
}: {
  schedule: PrayerSchedule;
  isCompact: boolean;
}): ReactNode {
  const locale = useLocale();
  const { t, usesNativeDigits, formatDigits, formatTime, formatSpokenDuration, formatDetails } = locale;
  const { hasLargeText } = useTheme();
  const now = useAtomValue(nowAtom);
  const event = useLeadingEvent(schedule);
  const scale = isCompact ? 0.85 : 1;

  const totalMinutes = differenceInMinutes(event.time, now, { roundingMethod: 'ceil' });
  const hours = Math.floor(totalMinutes / 60);
  const minutes = String(totalMinutes % 60).padStart(hours > 0 && !usesNativeDigits ? 2 : 1, '0');
  const title = formatEventTitle(event, locale);
  const time = formatTime(event.time, schedule.location.timeZone);
  const note = formatEventNote(now, event, schedule, locale);
  const details = note === null ? [time] : [time, note];
  const isha =
    hasIshaCountdown(event, schedule.period) && describeIshaCountdown(now, schedule.period, locale);
  const labelParts = [
    `${title} ${formatSpokenDuration(totalMinutes)}`,
    ...details,
    ...(isha ? [isha.label] : []),
  ];

  return (
    <View accessible role="timer" aria-label={labelParts.join(', ')}>
      <Text variant="headline" weight="regular" color="onArtwork" scaling="limited">
        {title}
      </Text>
      <View style={styles.duration}>
        {hours > 0 && (
          <DurationPart value={formatDigits(hours)} unit={t('calendar.hourUnit')} scale={scale} />
        )}
        <DurationPart value={formatDigits(minutes)} unit={t('calendar.minuteUnit')} scale={scale} />
      </View>
      <Text color="onArtwork">{hasLargeText ? time : formatDetails(details)}</Text>
      {hasLargeText && note !== null && (
        <Text variant="label" color="onArtwork">
          {note}
        </Text>
      )}
      {isha && <IshaCountdown {...isha} />}
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -3 },
  durationPart: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
});
