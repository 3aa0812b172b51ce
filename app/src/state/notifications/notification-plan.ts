import { atom, type Getter } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import { PENDING_LIMITS } from '../../domain/notifications/notification-request';
import { planNotifications, type NotificationPlan } from '../../domain/notifications/plan-notifications';
import { createToneChannel } from '../alerts/tone-channel';
import { deviceTimeZoneAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { alertSeriesAtom } from './alert-series';

export const pendingLimitAtom = atom((get) => PENDING_LIMITS[get(servicesAtom).notifications.platform]);

/** The plan that the phone holds. Null before the first reconciliation, after a failure and without permission. */
export const appliedPlanAtom = atom<NotificationPlan | null>(null);

export const hasSchedulingFailedAtom = atom(false);

export function createCurrentPlan(get: Getter, allowsExactAlarms: boolean): NotificationPlan {
  const { t } = get(localeAtom);
  return planNotifications({
    seriesList: get(alertSeriesAtom),
    finalNotice: {
      title: t('alerts.finalNotice.title'),
      body: t('alerts.finalNotice.body'),
      link: 'prayer',
      channel: createToneChannel(t, DEFAULT_TONE_ID),
    },
    now: get(servicesAtom).clock.getNow(),
    pendingLimit: get(pendingLimitAtom),
    deviceTimeZone: get(deviceTimeZoneAtom),
    allowsExactAlarms,
  });
}
