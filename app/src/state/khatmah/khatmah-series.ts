import { atom } from 'jotai/vanilla';

import { getWeekday } from '../../domain/calendar/civil-date';
import { getCivilDate, getMinuteOfDay } from '../../domain/calendar/local-time';
import { ALL_WEEKDAYS } from '../../domain/notifications/recurrence';
import { createFeatureSeries } from '../alerts/feature-series';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { khatmahProgressAtom } from './khatmah';
import { khatmahReminderMinuteAtom } from './khatmah-reminder';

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
export const khatmahSeriesAtom = atom((get) => {
  const minute = get(khatmahReminderMinuteAtom);
  if (minute === null) return [];
  const { t } = get(localeAtom);
  const weekdays = ALL_WEEKDAYS.filter((weekday) => weekday !== get(skippedKhatmahWeekdayAtom));
  return [
    createFeatureSeries(t, {
      key: 'khatmah',
      title: t('alerts.khatmah.title'),
      body: t('alerts.khatmah.body'),
      link: 'khatmah',
      recurrence: { type: 'clock', weekdays, minutes: [minute] },
    }),
  ];
});
