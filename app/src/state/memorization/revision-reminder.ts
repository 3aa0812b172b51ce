import { atom } from 'jotai/vanilla';

import { createDailyRecurrenceAtom, dailyReminderSchema } from '../alerts/daily-reminder';
import { createFeatureSeries } from '../alerts/feature-series';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { hasMemorizedAtom } from './memorized';
import { hasRevisedTodayAtom } from './revision';

export const revisionReminderAtom = createStoredAtom({
  key: 'revisionReminder',
  version: 1,
  schema: dailyReminderSchema,
  defaultValue: { isEnabled: false, minuteOfDay: 7 * 60 },
  isBackedUp: true,
});

const reminderMinuteAtom = atom((get) => {
  const { isEnabled, minuteOfDay } = get(revisionReminderAtom);
  return isEnabled && get(hasMemorizedAtom) ? minuteOfDay : null;
});

const recurrenceAtom = createDailyRecurrenceAtom(reminderMinuteAtom, (get) => get(hasRevisedTodayAtom));

export const revisionSeriesAtom = atom((get) => {
  const recurrence = get(recurrenceAtom);
  if (recurrence === null) return [];
  const { t } = get(localeAtom);
  return [
    createFeatureSeries(t, {
      key: 'revision',
      title: t('memorization.reminder.title'),
      body: t('memorization.reminder.body'),
      link: 'memorization',
      recurrence,
    }),
  ];
});
