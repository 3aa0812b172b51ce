import { isAfter } from 'date-fns/isAfter';
import { atom } from 'jotai/vanilla';

import { createFeatureSeries } from '../alerts/feature-series';
import { nowAtom } from '../core/device';
import { localeAtom } from '../settings/locale';
import { cardSettingsAtom } from './card-settings';
import { feedStatusAtom } from './daily-feed';

/** A string, so that its dependents do not change with each minute. */
const pendingTimeAtom = atom((get) => {
  const { notificationTime } = get(feedStatusAtom);
  const isPending = notificationTime !== null && isAfter(notificationTime, get(nowAtom));
  return isPending && get(cardSettingsAtom).isNotificationEnabled ? notificationTime : null;
});

/** The time of the pending "new daily content" notification, or null. */
const dailyContentNotificationTimeAtom = atom((get) => {
  const time = get(pendingTimeAtom);
  return time === null ? null : new Date(time);
});

export const dailyContentSeriesAtom = atom((get) => {
  const time = get(dailyContentNotificationTimeAtom);
  if (time === null) return [];
  const { t } = get(localeAtom);
  return [
    createFeatureSeries(t, {
      key: 'dailyContent',
      title: t('alerts.dailyContent.title'),
      body: t('alerts.dailyContent.body'),
      link: 'cards/today',
      recurrence: { type: 'once', time },
    }),
  ];
});
