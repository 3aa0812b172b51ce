import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { addMinutes } from 'date-fns/addMinutes';
import { atom, type Getter } from 'jotai/vanilla';

import { createAdhanLink } from '../../domain/adhan/adhan-link';
import { getSoundUsage } from '../../domain/adhan/adhan-settings';
import { getAdhanDeadline } from '../../domain/adhan/prayer-end';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { createChannel, type NotificationChannel } from '../../domain/notifications/notification-request';
import type { PrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import { isFastDay } from '../../domain/ramadan/iftar';
import { formatAdhanBody, formatAdvanceBody, notificationCityAtom } from '../alerts/notification-city';
import { createToneChannel } from '../alerts/tone-channel';
import { servicesAtom } from '../core/services';
import { plannedFastDatesAtom } from '../journal/planned-fasts';
import { formatIqamah, formatSalahName, formatSalahNameOnDate } from '../prayer/format-prayer-name';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { adhanSettingsAtom, getPrayerVoiceAtom } from './adhan-settings';

interface PrayerContext {
  prayer: PrayerName;
  city: string | null;
  calculateTimes: PrayerCalculator;
}

export function getAdhanChannel(get: Getter, prayer: PrayerName): NotificationChannel {
  const { t, localize } = get(localeAtom);
  const setting = get(adhanSettingsAtom)[prayer];
  const { mode, toneId, fullLength } = setting;
  const usage = getSoundUsage(setting);
  if (mode !== 'adhan') return createToneChannel(t, mode === 'tone' ? toneId : 'silent', usage);

  const voice = get(getPrayerVoiceAtom(prayer));
  if (voice === null) return createToneChannel(t, toneId, usage);
  // iOS replaces a sound of more than 30 seconds with its default sound.
  const length = fullLength && get(servicesAtom).notifications.platform === 'android' ? 'full' : 'clip';
  return createChannel(
    t(`alerts.channels.${length}`, { sound: localize(voice.name) }),
    getAdhanFileNames(voice.id)[length],
    usage,
  );
}

function createAdhanSeries(get: Getter, { prayer, city, calculateTimes }: PrayerContext): AlertSeries | null {
  if (get(adhanSettingsAtom)[prayer].mode === 'off') return null;
  const locale = get(localeAtom);
  const { t, formatTime, formatDetails } = locale;
  const timeZone = get(timeZoneAtom);
  const channel = getAdhanChannel(get, prayer);
  const plannedFastDates = get(plannedFastDatesAtom);
  return {
    key: prayer,
    kind: 'adhan',
    label: t('adhan.label', { prayer: formatSalahName(prayer, t) }),
    recurrence: {
      type: 'solar',
      getTime: (date) => calculateTimes(date)[prayer],
      getDeadline: (date) => getAdhanDeadline({ prayer, date }, calculateTimes),
    },
    createContent(triggerTime, date) {
      const times = calculateTimes(date);
      const time = times[prayer];
      const prayerName = formatSalahNameOnDate(prayer, date, t);
      const isIftar = prayer === 'maghrib' && isFastDay(times, plannedFastDates);
      const names = isIftar ? [prayerName, t('ramadan.boundaries.iftar')] : [prayerName];
      const sentence = formatAdhanBody(prayerName, city, locale, triggerTime > time);
      return {
        title: formatDetails([...names, formatTime(time, timeZone)]),
        body: [sentence, formatIqamah(prayer, times, timeZone, locale)].filter(Boolean).join('\n'),
        link: createAdhanLink({ prayer, time }),
        channel,
        prayerReference: { prayer, date },
      };
    },
  };
}

function createAdvanceSeries(
  get: Getter,
  { prayer, city, calculateTimes }: PrayerContext,
): AlertSeries | null {
  const { mode, toneId, advanceMinutes } = get(adhanSettingsAtom)[prayer];
  if (mode === 'off' || advanceMinutes === 0) return null;
  const locale = get(localeAtom);
  const { t, formatTime, formatSpokenDuration } = locale;
  const timeZone = get(timeZoneAtom);
  const duration = formatSpokenDuration(advanceMinutes);
  const channel = createToneChannel(t, mode === 'silent' ? 'silent' : toneId);
  return {
    key: `before-${prayer}`,
    kind: 'reminder',
    label: t('adhan.advance.label', { prayer: formatSalahName(prayer, t) }),
    recurrence: {
      type: 'solar',
      getTime: (date) => addMinutes(calculateTimes(date)[prayer], -advanceMinutes),
    },
    createContent: (time, date) => ({
      title: t('adhan.advance.notificationTitle', {
        prayer: formatSalahNameOnDate(prayer, date, t),
        duration,
      }),
      body: formatAdvanceBody(formatTime(addMinutes(time, advanceMinutes), timeZone), city, locale),
      link: 'prayer',
      channel,
    }),
  };
}

/** The adhan and the advance reminder of each prayer. */
export const adhanSeriesAtom = atom((get): AlertSeries[] => {
  const calculateTimes = get(prayerCalculatorAtom);
  if (calculateTimes === null) return [];

  const city = get(notificationCityAtom);
  return PRAYER_NAMES.flatMap((prayer) => {
    const context = { prayer, city, calculateTimes };
    return [createAdhanSeries(get, context), createAdvanceSeries(get, context)].filter(
      (series) => series !== null,
    );
  });
});
