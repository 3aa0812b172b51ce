import { addMinutes } from 'date-fns/addMinutes';
import { atom, type Getter } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { ALL_WEEKDAYS, type Recurrence } from '../../domain/notifications/recurrence';
import { adhanSeriesAtom } from '../adhan/adhan-series';
import { suhoorAlarmAtom } from '../alerts/suhoor-alarm';
import { createToneChannel } from '../alerts/tone-channel';
import { dailyContentNotificationTimeAtom } from '../cards/daily-content-notification';
import { khatmahReminderMinuteAtom } from '../khatmah/khatmah-reminder';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { reminderSeriesAtom } from '../reminders/reminder-series';
import { localeAtom } from '../settings/locale';

const FEATURE_LINKS = { khatmah: 'khatmah', dailyContent: 'cards/today' };

export const suhoorSeriesAtom = atom((get): AlertSeries | null => {
  const { isEnabled, leadMinutes, soundId } = get(suhoorAlarmAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (!isEnabled || calculateTimes === null) return null;

  const { t, formatTime } = get(localeAtom);
  const timeZone = get(timeZoneAtom);
  const title = t('alerts.suhoor.notificationTitle');
  const channel = createToneChannel(t, soundId, 'alarm');
  return {
    key: 'suhoor',
    kind: 'alarm',
    label: t('alerts.suhoor.title'),
    recurrence: {
      type: 'solar',
      getTime(date) {
        const { isRamadan, suhoorEnd } = calculateTimes(date);
        return isRamadan ? addMinutes(suhoorEnd, -leadMinutes) : null;
      },
    },
    createContent: (time) => ({
      title,
      body: t('alerts.suhoor.notificationBody', {
        time: formatTime(addMinutes(time, leadMinutes), timeZone),
      }),
      link: 'ramadan',
      channel,
    }),
  };
});

function createFeatureSeries(
  get: Getter,
  key: keyof typeof FEATURE_LINKS,
  recurrence: Recurrence,
): AlertSeries {
  const { t } = get(localeAtom);
  const content = {
    title: t(`alerts.${key}.title`),
    body: t(`alerts.${key}.body`),
    link: FEATURE_LINKS[key],
    channel: createToneChannel(t, DEFAULT_TONE_ID),
  };
  return { key, kind: 'reminder', label: content.title, recurrence, createContent: () => content };
}

const khatmahSeriesAtom = atom((get) => {
  const minute = get(khatmahReminderMinuteAtom);
  return minute === null
    ? null
    : createFeatureSeries(get, 'khatmah', { type: 'clock', weekdays: ALL_WEEKDAYS, minutes: [minute] });
});

const dailyContentSeriesAtom = atom((get) => {
  const time = get(dailyContentNotificationTimeAtom);
  return time && createFeatureSeries(get, 'dailyContent', { type: 'once', time });
});

/** Every alert that is turned on. It changes with the settings, the location and the language, not the time. */
export const alertSeriesAtom = atom((get) =>
  [
    ...get(adhanSeriesAtom),
    ...get(reminderSeriesAtom),
    get(suhoorSeriesAtom),
    get(khatmahSeriesAtom),
    get(dailyContentSeriesAtom),
  ].filter((series) => series !== null),
);
