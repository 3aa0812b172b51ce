import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNightTimes } from '../../domain/prayer/night-times';
import { nowAtom } from '../../state/core/device';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';

function DurationPart({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <>
      <Text variant="display" color="onArtwork">
        {value}
      </Text>
      <Text variant="heading" weight="regular" color="onArtwork" maxScale={1.1} style={styles.unit}>
        {unit}
      </Text>
    </>
  );
}

export function NextPrayerCountdown({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  const { t, language, formatDigits, formatTime, formatSpokenDuration, formatDetails } = useLocale();
  const now = useAtomValue(nowAtom);
  const { period, location, calculateTimes } = schedule;
  const { next } = period;

  const totalMinutes = differenceInMinutes(next.time, now, { roundingMethod: 'ceil' });
  const hours = Math.floor(totalMinutes / 60);
  const minutes = String(totalMinutes % 60).padStart(hours > 0 && language === 'en' ? 2 : 1, '0');
  const title = t('prayer.countdown', { prayer: t(`prayer.names.${next.name}`) });

  const details = [formatTime(next.time, location.timeZone)];
  const { lastThird } = getNightTimes(period.previous.date, calculateTimes);
  if (calculateTimes(next.date).estimatedTimeNames.includes(next.name)) {
    details.push(t('prayer.estimated'));
  } else if (period.name === 'isha' && now < lastThird) {
    details.push(t('prayer.lastThirdAt', { time: formatTime(lastThird, location.timeZone) }));
  }

  return (
    <View
      accessible
      role="timer"
      aria-label={`${title} ${formatSpokenDuration(totalMinutes)}, ${details.join(', ')}`}
    >
      <Text variant="headline" weight="regular" color="onArtwork" maxScale={1.4}>
        {title}
      </Text>
      <View style={styles.duration}>
        {hours > 0 && <DurationPart value={formatDigits(hours)} unit={t('calendar.hourUnit')} />}
        <DurationPart value={formatDigits(minutes)} unit={t('calendar.minuteUnit')} />
      </View>
      <Text color="onArtwork" maxScale={1.3}>
        {formatDetails(details)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', alignItems: 'baseline', gap: 4, marginVertical: -3 },
  unit: { marginEnd: 4 },
});
