import { createTestAlerts } from '../../../test/create-test-alerts';
import { setPrayerOffsetAtom } from '../settings/settings';

it('logs the cause of each request that fails', async () => {
  const { notifications, logger, runAction } = await createTestAlerts();
  const errors = [new Error('Cancelling failed'), new Error('Scheduling failed')];
  jest.spyOn(notifications, 'cancelNotification').mockRejectedValueOnce(errors[0]);
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(errors[1]);

  await runAction(setPrayerOffsetAtom, 'maghrib', 5);

  expect(logger.warnings.map(({ cause }) => cause)).toEqual(expect.arrayContaining(errors));
});
