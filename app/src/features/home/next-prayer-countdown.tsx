import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLeadingEvent } from '../../domain/prayer/leading-event';
import { nowAtom } from '../../state/core/device';
import { plannedFastDatesAtom } from '../../state/journal/planned-fasts';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { formatEventNote, formatEventTitle } from './format-leading-event';

function DurationPart({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <>
      <Text variant="display" color="onArtwork">
        {value}
      </Text>
      <Text variant="heading" weight="regular" color="onArtwork" style={styles.unit}>
        {unit}
      </Text>
    </>
  );
}

/** Counts down to the event of `getLeadingEvent`. */
export function NextPrayerCountdown({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  const locale = useLocale();
  const { t, usesNativeDigits, formatDigits, formatTime, formatSpokenDuration, formatDetails } = locale;
  const { hasLargeText } = useTheme();
  const now = useAtomValue(nowAtom);
  const plannedFastDates = useAtomValue(plannedFastDatesAtom);
  const event = getLeadingEvent(now, schedule.period, schedule.calculateTimes, plannedFastDates);

  const totalMinutes = differenceInMinutes(event.time, now, { roundingMethod: 'ceil' });
  const hours = Math.floor(totalMinutes / 60);
  const minutes = String(totalMinutes % 60).padStart(hours > 0 && !usesNativeDigits ? 2 : 1, '0');
  const title = formatEventTitle(event, locale);
  const time = formatTime(event.time, schedule.location.timeZone);
  const note = formatEventNote(now, event, schedule, locale);
  const details = note === null ? [time] : [time, note];

  return (
    <View
      accessible
      role="timer"
      aria-label={`${title} ${formatSpokenDuration(totalMinutes)}, ${details.join(', ')}`}
    >
      <Text variant="headline" weight="regular" color="onArtwork" scaling="limited">
        {title}
      </Text>
      <View style={styles.duration}>
        {hours > 0 && <DurationPart value={formatDigits(hours)} unit={t('calendar.hourUnit')} />}
        <DurationPart value={formatDigits(minutes)} unit={t('calendar.minuteUnit')} />
      </View>
      <Text color="onArtwork">{hasLargeText ? time : formatDetails(details)}</Text>
      {hasLargeText && note !== null && (
        <Text variant="label" color="onArtwork" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', alignItems: 'baseline', gap: 4, marginVertical: -3 },
  unit: { marginEnd: 4 },
  // The rest of the width holds the sun or the crescent.
  note: { maxWidth: '76%' },
});
