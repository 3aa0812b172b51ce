import { atom } from 'jotai/vanilla';

import { createDailyRecurrenceAtom } from '../alerts/daily-reminder';
import { createFeatureSeries } from '../alerts/feature-series';
import { localeAtom } from '../settings/locale';
import { khatmahProgressAtom } from './khatmah';
import { khatmahReminderMinuteAtom } from './khatmah-reminder';

const recurrenceAtom = createDailyRecurrenceAtom(
  khatmahReminderMinuteAtom,
  (get) => get(khatmahProgressAtom)?.portion.unreadPageCount === 0,
);

export const khatmahSeriesAtom = atom((get) => {
  const recurrence = get(recurrenceAtom);
  if (recurrence === null) return [];
  const { t } = get(localeAtom);
  return [
    createFeatureSeries(t, {
      key: 'khatmah',
      title: t('alerts.khatmah.title'),
      body: t('alerts.khatmah.body'),
      link: 'khatmah',
      recurrence,
    }),
  ];
});
