import { addMinutes } from 'date-fns/addMinutes';
import { atom } from 'jotai/vanilla';

import type { AlertSeries } from '../../domain/notifications/alert-series';
import { plannedFastDatesAtom } from '../journal/planned-fasts';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { suhoorAlarmAtom } from './suhoor-alarm';
import { createToneChannel } from './tone-channel';

/** Home leads with the time left for suhoor, and asks about an awaited announcement. */
const HOME_LINK = '/';

/** `isEnabled` applies to Ramadan. A planned fast always has the alarm. */
export const suhoorSeriesAtom = atom((get): AlertSeries[] => {
  const { isEnabled, leadMinutes, soundId } = get(suhoorAlarmAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  const plannedDates = get(plannedFastDatesAtom);
  if ((!isEnabled && plannedDates.length === 0) || calculateTimes === null) return [];

  const { t, formatTime } = get(localeAtom);
  const timeZone = get(timeZoneAtom);
  const title = t('alerts.suhoor.notificationTitle');
  const channel = createToneChannel(t, soundId, 'alarm');
  const series: AlertSeries = {
    key: 'suhoor',
    kind: 'alarm',
    label: t('alerts.suhoor.title'),
    recurrence: {
      type: 'solar',
      getTime(date) {
        const { mayBeRamadan, suhoorEnd } = calculateTimes(date);
        const hasAlarm = mayBeRamadan ? isEnabled : plannedDates.includes(date);
        return hasAlarm ? addMinutes(suhoorEnd, -leadMinutes) : null;
      },
    },
    createContent(_time, date) {
      const { isAwaitingAnnouncement, suhoorEnd } = calculateTimes(date);
      const body = t(isAwaitingAnnouncement ? 'sighting.suhoorBody' : 'alerts.suhoor.notificationBody', {
        time: formatTime(suhoorEnd, timeZone),
      });
      return { title, body, link: HOME_LINK, channel };
    },
  };
  return [series];
});
