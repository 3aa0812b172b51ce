import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { getSoundUsage } from '../../domain/adhan/adhan-settings';
import { getPrayerEnd, getSnoozeTime, SNOOZE_MINUTES } from '../../domain/adhan/prayer-end';
import { WAKING_TONE_ID } from '../../domain/alerts/tones';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { prayerReferenceSchema, type PrayerReference } from '../../domain/notifications/notification-request';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { createToneChannel } from '../alerts/tone-channel';
import { servicesAtom } from '../core/services';
import type { NotificationAction } from '../core/state-module';
import { formatSalahNameOnDate } from '../prayer/format-prayer-name';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { adhanSettingsAtom } from './adhan-settings';

/** The latest "Remind me in 10 minutes". `time` is an ISO instant. */
export const snoozeAtom = createStoredAtom({
  key: 'prayerSnooze',
  version: 1,
  schema: v.nullable(v.object({ ...prayerReferenceSchema.entries, time: isoInstantSchema })),
  defaultValue: null,
  isBackedUp: false,
});

const snoozePrayerAtom = atom(null, (get, set, reference: PrayerReference) => {
  const calculateTimes = get(prayerCalculatorAtom);
  if (calculateTimes === null) return;
  const { clock, toast } = get(servicesAtom);
  const { t, formatTime } = get(localeAtom);
  const time = getSnoozeTime(clock.getNow(), getPrayerEnd(reference, calculateTimes).time);
  if (time === null) {
    toast.showMessage(t('adhan.snooze.tooLate'), 'error');
    return;
  }
  set(snoozeAtom, { ...reference, time: time.toISOString() });
  toast.showMessage(t('adhan.snooze.scheduled', { time: formatTime(time, get(timeZoneAtom)) }), 'success');
});

export const snoozeAction: NotificationAction = {
  id: 'snooze',
  titleAtom: atom((get) => {
    const { t, formatSpokenDuration } = get(localeAtom);
    return t('adhan.snooze.action', { duration: formatSpokenDuration(SNOOZE_MINUTES) });
  }),
  handlePressAtom: snoozePrayerAtom,
};

export const snoozeSeriesAtom = atom((get): AlertSeries[] => {
  const snooze = get(snoozeAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (snooze === null || calculateTimes === null) return [];
  const { prayer, date } = snooze;
  const time = new Date(snooze.time);
  const end = getPrayerEnd(snooze, calculateTimes);
  // A later change of the settings can move the end of the prayer.
  if (time >= end.time) return [];

  const { t, formatTime } = get(localeAtom);
  const setting = get(adhanSettingsAtom)[prayer];
  const toneId = prayer === 'fajr' ? WAKING_TONE_ID : setting.toneId;
  const content = {
    title: t('adhan.snooze.title', { prayer: formatSalahNameOnDate(prayer, date, t) }),
    body: t('adhan.snooze.body', {
      next: t(`prayer.names.${end.name}`),
      time: formatTime(end.time, get(timeZoneAtom)),
    }),
    link: 'prayer',
    channel: createToneChannel(t, setting.mode === 'silent' ? 'silent' : toneId, getSoundUsage(setting)),
    prayerReference: { prayer, date },
  };
  return [
    {
      key: 'snooze',
      kind: 'snooze',
      label: content.title,
      recurrence: { type: 'once', time },
      createContent: () => content,
    },
  ];
});
