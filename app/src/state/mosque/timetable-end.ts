import { daysInWeek } from 'date-fns/constants';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { toInstant } from '../../domain/calendar/local-time';
import { findEndDate } from '../../domain/mosque/stored-timetable';
import { findTimetableDeviation } from '../../domain/mosque/timetable-deviation';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { storedDateSchema } from '../../domain/storage/stored-date';
import { createToneChannel } from '../alerts/tone-channel';
import { locationAtom } from '../location/location';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom, todayAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';
import { mosqueAtom } from './mosque';

const NOTICE_DAY_COUNT = daysInWeek;
const NOTIFICATION_MINUTE_OF_DAY = 10 * 60;

export const dismissedEndDateAtom = createStoredAtom({
  key: 'dismissedTimetableEndDate',
  version: 1,
  schema: v.nullable(storedDateSchema),
  defaultValue: null,
  isBackedUp: false,
});

const endDateAtom = atom((get) =>
  findEndDate(get(mosqueAtom).timetable, addCivilDays(get(todayAtom), -NOTICE_DAY_COUNT)),
);

/** The timetable's last date, from a week before it to a week after it, until the user dismisses the notice. */
export const noticeEndDateAtom = atom((get): CivilDate | null => {
  const endDate = get(endDateAtom);
  if (endDate === undefined || endDate === get(dismissedEndDateAtom)) return null;
  return get(todayAtom) >= addCivilDays(endDate, -NOTICE_DAY_COUNT) ? endDate : null;
});

/** How the times move when the timetable ends, until a week after that. Null if they hardly move. */
export const endDeviationAtom = atom((get) => {
  const endDate = get(endDateAtom);
  const location = get(locationAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (endDate === undefined || location === null || calculateTimes === null) return null;
  return findTimetableDeviation(calculateTimes(endDate), location, get(prayerSettingsAtom));
});

/** Reaches a user who only hears the adhan and does not open the app. */
export const timetableEndSeriesAtom = atom((get): AlertSeries[] => {
  const endDate = get(endDateAtom);
  if (endDate === undefined) return [];
  const { t, formatDayAndMonth } = get(localeAtom);
  const noticeDate = addCivilDays(endDate, -NOTICE_DAY_COUNT);
  return [
    {
      key: 'timetable-end',
      kind: 'reminder',
      label: t('myMosque.timetable'),
      recurrence: {
        type: 'once',
        time: toInstant(noticeDate, NOTIFICATION_MINUTE_OF_DAY, get(timeZoneAtom)),
      },
      createContent: () => ({
        title: t('myMosque.ending.title', { date: formatDayAndMonth(endDate) }),
        body: t('myMosque.ending.message'),
        link: 'mosque',
        channel: createToneChannel(t, DEFAULT_TONE_ID),
      }),
    },
  ];
});
