import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNightTimes } from '../../domain/prayer/night-times';
import { getCountdownTarget, type CountdownTarget } from '../../domain/ramadan/countdown-target';
import type { Locale } from '../../i18n/locale';
import { nowAtom } from '../../state/core/device';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';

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

/** Returns the one fact that is shown beside the target's time, or null. */
function formatTargetNote(
  now: Date,
  target: CountdownTarget,
  { period, location, calculateTimes }: PrayerSchedule,
  { t, formatTime }: Locale,
): string | null {
  const { estimatedTimeNames, imsak, sunrise, isAwaitingAnnouncement } = calculateTimes(target.date);
  if (isAwaitingAnnouncement) return t('ramadan.ifFasting');
  if (estimatedTimeNames.includes(target.prayerName)) return t('prayer.estimated');
  if (target.kind === 'suhoorEnd' && imsak < target.time) {
    return t('ramadan.imsakAt', { time: formatTime(imsak, location.timeZone) });
  }
  if (period.name === 'fajr') return t('prayer.sunriseAt', { time: formatTime(sunrise, location.timeZone) });
  const { lastThird } = getNightTimes(period.previous.date, calculateTimes);
  if (period.name !== 'isha' || now >= lastThird) return null;
  return t('prayer.lastThirdAt', { time: formatTime(lastThird, location.timeZone) });
}

/** Counts down to the next prayer or, in Ramadan, to the end of suhoor or to iftar. */
export function NextPrayerCountdown({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  const locale = useLocale();
  const { t, usesNativeDigits, formatDigits, formatTime, formatSpokenDuration, formatDetails } = locale;
  const { hasLargeText } = useTheme();
  const now = useAtomValue(nowAtom);
  const target = getCountdownTarget(now, schedule.period, schedule.calculateTimes);

  const totalMinutes = differenceInMinutes(target.time, now, { roundingMethod: 'ceil' });
  const hours = Math.floor(totalMinutes / 60);
  const minutes = String(totalMinutes % 60).padStart(hours > 0 && !usesNativeDigits ? 2 : 1, '0');
  const title =
    target.kind === 'prayer'
      ? t('prayer.countdown', { prayer: t(`prayer.names.${target.prayerName}`) })
      : t(`ramadan.countdown.${target.kind}`);
  const time = formatTime(target.time, schedule.location.timeZone);
  const note = formatTargetNote(now, target, schedule, locale);
  const details = note === null ? [time] : [time, note];

  return (
    <View
      accessible
      role="timer"
      aria-label={`${title} ${formatSpokenDuration(totalMinutes)}, ${details.join(', ')}`}
    >
      <Text variant="headline" weight="regular" color="onArtwork">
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
