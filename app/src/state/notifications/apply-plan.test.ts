import { HEAVY_USER_REMINDERS } from '../../../../dev/fakes/alert/alert-scenarios';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { updateDisplaySettingsAtom } from '../settings/settings';

const ANDROID = { platform: 'android' } as const;

it('delivers each alert once when the process ends during a run', async () => {
  const listDeliveryTimes = ({ clock, notifications }) => {
    clock.setNow('2027-01-12T00:00:00Z');
    return notifications.listDelivered().map(({ time }) => time);
  };
  const scenario = { storedValues: HEAVY_USER_REMINDERS, fakes: { notifications: ANDROID } };
  const expectedTimes = listDeliveryTimes((await createTestStore(scenario)).services);
  const { store, services } = await createTestStore(scenario);
  const { notifications } = services;
  const cancelNotification = notifications.cancelNotification.bind(notifications);
  notifications.cancelNotification = (id) =>
    notifications.cancelCallCount < 25 ? cancelNotification(id) : new Promise(() => undefined);

  store.set(updateDisplaySettingsAtom, { language: 'ar' });
  await flushPromises();

  expect(listDeliveryTimes(services)).toEqual(expectedTimes);
});
