import { addMinutes } from 'date-fns/addMinutes';
import { atom } from 'jotai/vanilla';

import { findSighting, listSightings } from '../../domain/calendar/announcements';
import { addCivilDays } from '../../domain/calendar/civil-date';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { createToneChannel } from '../alerts/tone-channel';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { hijriTodayAtom } from '../prayer/today';
import { islamicDayAtom } from '../ramadan/islamic-day';
import { localeAtom } from '../settings/locale';
import { hijriCalendarAtom } from './hijri-calendar';

/** A notification stops the sound of the previous one, so this one follows the end of the Maghrib adhan. */
const NOTIFICATION_DELAY_MINUTES = 10;

/** Set from the Maghrib of 29 Sha‘ban or 29 Ramadan until the Maghrib two days later, otherwise null. */
export const currentSightingAtom = atom((get) =>
  findSighting(get(islamicDayAtom).date, get(hijriCalendarAtom)),
);

const hijriYearAtom = atom((get) => get(hijriTodayAtom).year);

/** One silent notification for each announcement of this year that the user has not reported. */
export const sightingSeriesAtom = atom((get): AlertSeries[] => {
  const calculateTimes = get(prayerCalculatorAtom);
  if (calculateTimes === null) return [];
  const { t } = get(localeAtom);
  return listSightings(get(hijriYearAtom), get(hijriCalendarAtom))
    .filter(({ isAnnounced }) => !isAnnounced)
    .map(({ name, earlyStartDate }) => {
      const { maghrib } = calculateTimes(addCivilDays(earlyStartDate, -1));
      const title = t(`sighting.${name}.question`);
      return {
        key: `sighting-${name}`,
        kind: 'reminder',
        label: title,
        recurrence: { type: 'once', time: addMinutes(maghrib, NOTIFICATION_DELAY_MINUTES) },
        createContent: () => ({
          title,
          body: t('sighting.notificationBody'),
          link: 'calendar',
          channel: createToneChannel(t, 'silent'),
        }),
      };
    });
});
