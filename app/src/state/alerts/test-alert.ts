import { addSeconds } from 'date-fns/addSeconds';
import { atom, type Getter } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import { TEST_NOTIFICATION_ID } from '../../domain/notifications/notification-id';
import type { NotificationChannel } from '../../domain/notifications/notification-request';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { getAdhanChannel } from '../adhan/adhan-series';
import { adhanSettingsAtom } from '../adhan/adhan-settings';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { requestNotificationPermissionAtom } from './alert-permissions';
import { createToneChannel } from './tone-channel';

/** Leaves time to lock the phone. `alerts.test.scheduled` states this value. */
const TEST_DELAY_SECONDS = 5;

/** Uses a real adhan's channel where there is one, so that the test has the same volume and system settings. */
function getTestChannel(get: Getter): NotificationChannel {
  const prayer = PRAYER_NAMES.find((name) => get(adhanSettingsAtom)[name].mode === 'adhan');
  return prayer ? getAdhanChannel(get, prayer) : createToneChannel(get(localeAtom).t, DEFAULT_TONE_ID);
}

export const sendTestAlertAtom = atom(null, async (get, set) => {
  const { notifications, clock, toast, logger } = get(servicesAtom);
  const { t } = get(localeAtom);
  const permissions = await set(requestNotificationPermissionAtom);
  if (permissions.notifications !== 'granted') {
    toast.showMessage(t('alerts.problems.denied.title'), 'error');
    return;
  }
  try {
    const channel = getTestChannel(get);
    await notifications.registerChannel(channel);
    await notifications.scheduleNotification({
      id: TEST_NOTIFICATION_ID,
      title: t('alerts.test.title'),
      body: t('alerts.test.body'),
      link: 'alert-status',
      channel,
      trigger: { type: 'date', time: addSeconds(clock.getNow(), TEST_DELAY_SECONDS) },
      isUrgent: true,
    });
    toast.showMessage(t('alerts.test.scheduled'), 'success');
  } catch (error) {
    logger.logWarning('Scheduling the test alert failed', error);
    toast.showMessage(t('alerts.test.failed'), 'error');
  }
});
