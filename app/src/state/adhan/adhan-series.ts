import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { addMinutes } from 'date-fns/addMinutes';
import { atom, type Getter } from 'jotai/vanilla';

import { createAdhanLink } from '../../domain/adhan/adhan-link';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { createChannel, type NotificationChannel } from '../../domain/notifications/notification-request';
import type { PrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import { createToneChannel } from '../alerts/tone-channel';
import { servicesAtom } from '../core/services';
import { locationAtom } from '../location/location';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { adhanMuteEndAtom, isMutedAt } from './adhan-mute';
import { adhanSettingsAtom, getPrayerVoiceAtom } from './adhan-settings';

interface PrayerContext {
  prayer: PrayerName;
  city: string;
  calculateTimes: PrayerCalculator;
  /** Returns `channel`, or the silent channel for a `time` within the mute. */
  applyMute: (channel: NotificationChannel, time: Date) => NotificationChannel;
}

export function getAdhanChannel(get: Getter, prayer: PrayerName): NotificationChannel {
  const { t, localize } = get(localeAtom);
  const { mode, toneId, fullLength } = get(adhanSettingsAtom)[prayer];
  if (mode !== 'adhan') return createToneChannel(t, mode === 'tone' ? toneId : 'silent');

  const voice = get(getPrayerVoiceAtom(prayer));
  if (voice === null) return createToneChannel(t, toneId, 'alarm');
  // iOS replaces a sound of more than 30 seconds with its default sound.
  const length = fullLength && get(servicesAtom).notifications.platform === 'android' ? 'full' : 'clip';
  return createChannel(
    t(`alerts.channels.${length}`, { sound: localize(voice.name) }),
    getAdhanFileNames(voice.id)[length],
    'alarm',
  );
}

function createAdhanSeries(
  get: Getter,
  { prayer, city, calculateTimes, applyMute }: PrayerContext,
): AlertSeries | null {
  if (get(adhanSettingsAtom)[prayer].mode === 'off') return null;
  const { t, formatTime, formatDetails } = get(localeAtom);
  const timeZone = get(timeZoneAtom);
  const prayerName = t(`prayer.names.${prayer}`);
  const body = t('adhan.notificationBody', { prayer: prayerName, city });
  const channel = getAdhanChannel(get, prayer);
  return {
    key: prayer,
    kind: 'adhan',
    label: t('adhan.label', { prayer: prayerName }),
    recurrence: { type: 'solar', getTime: (date) => calculateTimes(date)[prayer] },
    createContent: (time) => ({
      title: formatDetails([prayerName, formatTime(time, timeZone)]),
      body,
      link: createAdhanLink({ prayer, time }),
      channel: applyMute(channel, time),
    }),
  };
}

function createAdvanceSeries(
  get: Getter,
  { prayer, city, calculateTimes, applyMute }: PrayerContext,
): AlertSeries | null {
  const { mode, toneId, advanceMinutes } = get(adhanSettingsAtom)[prayer];
  if (advanceMinutes === 0) return null;
  const { t, formatTime, formatDetails, formatSpokenDuration } = get(localeAtom);
  const timeZone = get(timeZoneAtom);
  const prayerName = t(`prayer.names.${prayer}`);
  const title = t('adhan.advance.notificationTitle', {
    prayer: prayerName,
    duration: formatSpokenDuration(advanceMinutes),
  });
  const channel = createToneChannel(t, mode === 'silent' ? 'silent' : toneId);
  return {
    key: `before-${prayer}`,
    kind: 'reminder',
    label: t('adhan.advance.label', { prayer: prayerName }),
    recurrence: {
      type: 'solar',
      getTime: (date) => addMinutes(calculateTimes(date)[prayer], -advanceMinutes),
    },
    createContent: (time) => ({
      title,
      body: formatDetails([formatTime(addMinutes(time, advanceMinutes), timeZone), city]),
      link: 'prayer',
      channel: applyMute(channel, time),
    }),
  };
}

/** The adhan and the advance reminder of each prayer. */
export const adhanSeriesAtom = atom((get): AlertSeries[] => {
  const location = get(locationAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (location === null || calculateTimes === null) return [];

  const { t, localize } = get(localeAtom);
  const muteEnd = get(adhanMuteEndAtom);
  const silentChannel = createToneChannel(t, 'silent');
  return PRAYER_NAMES.flatMap((prayer) => {
    const context: PrayerContext = {
      prayer,
      city: localize(location.cityName),
      calculateTimes,
      applyMute: (channel, time) => (isMutedAt(time, muteEnd) ? silentChannel : channel),
    };
    return [createAdhanSeries(get, context), createAdvanceSeries(get, context)].filter(
      (series) => series !== null,
    );
  });
});
