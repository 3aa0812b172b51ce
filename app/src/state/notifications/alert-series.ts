import { addMinutes } from 'date-fns/addMinutes';
import { atom, type Getter } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import { getWeekday } from '../../domain/calendar/civil-date';
import { getCivilDate, getMinuteOfDay } from '../../domain/calendar/local-time';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { ALL_WEEKDAYS, type Recurrence } from '../../domain/notifications/recurrence';
import { adhanSeriesAtom } from '../adhan/adhan-series';
import { suhoorAlarmAtom } from '../alerts/suhoor-alarm';
import { createToneChannel } from '../alerts/tone-channel';
import { dailyContentNotificationTimeAtom } from '../cards/daily-content-notification';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { khatmahProgressAtom } from '../khatmah/khatmah';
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

/** The device's current weekday while today's pages are read and its reminder is still to come, otherwise null. */
const skippedKhatmahWeekdayAtom = atom((get) => {
  // Within the pending limit of iOS, five more triggers would displace a day of adhans.
  if (get(servicesAtom).notifications.platform === 'ios') return null;
  const minute = get(khatmahReminderMinuteAtom);
  if (minute === null || get(khatmahProgressAtom)?.portion.unreadPageCount !== 0) return null;
  const now = get(nowAtom);
  const timeZone = get(deviceTimeZoneAtom);
  return getMinuteOfDay(now, timeZone) <= minute ? getWeekday(getCivilDate(now, timeZone)) : null;
});

/** A daily trigger cannot skip a date, so weekly triggers for the other six weekdays replace it meanwhile. */
const khatmahSeriesAtom = atom((get) => {
  const minute = get(khatmahReminderMinuteAtom);
  if (minute === null) return null;
  const weekdays = ALL_WEEKDAYS.filter((weekday) => weekday !== get(skippedKhatmahWeekdayAtom));
  return createFeatureSeries(get, 'khatmah', { type: 'clock', weekdays, minutes: [minute] });
});

const dailyContentSeriesAtom = atom((get) => {
  const time = get(dailyContentNotificationTimeAtom);
  return time && createFeatureSeries(get, 'dailyContent', { type: 'once', time });
});

/** Every alert that is turned on. It changes with the settings, the location and the language, not each minute. */
export const alertSeriesAtom = atom((get) =>
  [
    ...get(adhanSeriesAtom),
    ...get(reminderSeriesAtom),
    get(suhoorSeriesAtom),
    get(khatmahSeriesAtom),
    get(dailyContentSeriesAtom),
  ].filter((series) => series !== null),
);
