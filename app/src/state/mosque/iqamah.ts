import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { atom } from 'jotai/vanilla';

import type { IqamahRule } from '../../domain/mosque/iqamah-rule';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import {
  CONGREGATION_NAMES,
  getNameOnDate,
  toPrayerName,
  type CongregationName,
} from '../../domain/prayer/jumuah';
import { adhanSettingsAtom } from '../adhan/adhan-settings';
import { requestNotificationPermissionAtom } from '../alerts/alert-permissions';
import { formatAdvanceBody, notificationCityAtom } from '../alerts/notification-city';
import { createToneChannel } from '../alerts/tone-channel';
import { locationAtom } from '../location/location';
import { formatSalahName } from '../prayer/format-prayer-name';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { localeAtom } from '../settings/locale';
import { mosqueAtom, updateMosqueAtom } from './mosque';

export const setIqamahRuleAtom = atom(
  null,
  (get, set, name: CongregationName, rule: IqamahRule | undefined) =>
    set(updateMosqueAtom, { iqamahRules: { ...get(mosqueAtom).iqamahRules, [name]: rule } }),
);

/** A `leadMinutes` of 0 turns the alert off. */
export const setIqamahAlertAtom = atom(null, (get, set, name: CongregationName, leadMinutes: number) => {
  const { alertLeadMinutes } = get(mosqueAtom);
  set(updateMosqueAtom, { alertLeadMinutes: { ...alertLeadMinutes, [name]: leadMinutes || undefined } });
  if (leadMinutes > 0 && alertLeadMinutes[name] === undefined) void set(requestNotificationPermissionAtom);
});

export const iqamahSeriesAtom = atom((get) => {
  const location = get(locationAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (location === null || calculateTimes === null) return [];
  const locale = get(localeAtom);
  const { t, formatTime, formatSpokenDuration } = locale;
  const city = get(notificationCityAtom);

  return CONGREGATION_NAMES.flatMap((name): AlertSeries[] => {
    const leadMinutes = get(mosqueAtom).alertLeadMinutes[name];
    if (leadMinutes === undefined) return [];
    const prayerName = toPrayerName(name);
    const { mode, toneId } = get(adhanSettingsAtom)[prayerName];
    const values = { prayer: formatSalahName(name, t), duration: formatSpokenDuration(leadMinutes) };
    return [
      {
        key: `iqamah-${name}`,
        kind: 'reminder',
        label: t('iqamah.alertLabel', values),
        recurrence: {
          type: 'solar',
          getTime(date) {
            const iqamah =
              getNameOnDate(prayerName, date) === name && calculateTimes(date).iqamah[prayerName];
            return iqamah ? subMinutes(iqamah, leadMinutes) : null;
          },
        },
        createContent: (time) => ({
          title: t(name === 'jumuah' ? 'iqamah.jumuahNotificationTitle' : 'iqamah.notificationTitle', values),
          body: formatAdvanceBody(formatTime(addMinutes(time, leadMinutes), location.timeZone), city, locale),
          link: 'prayer',
          channel: createToneChannel(t, mode === 'silent' ? 'silent' : toneId),
        }),
      },
    ];
  });
});
