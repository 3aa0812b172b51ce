import fc from 'fast-check';

import { createTestAlerts } from '../../../test/create-test-alerts';
import { getSnoozeTime } from '../../domain/adhan/prayer-end';

const BUTTON_TITLE = 'Remind me in 10 minutes';
const NOON = '2027-01-09T12:00:00+02:00';

/** Fajr is at 5:20 and sunrise at 6:52. */
async function snoozeFajrAt(time: string) {
  const alerts = await createTestAlerts({ now: '2027-01-09T05:00:00+02:00' });
  const [adhan] = alerts.deliverUntil(`2027-01-09T${time}:00+02:00`, 'Fajr');
  await alerts.notifications.pressAction(adhan, BUTTON_TITLE);
  return alerts;
}

it('reminds once, 10 minutes after the press, with the end of the prayer', async () => {
  const { deliverUntil } = await snoozeFajrAt('05:21');

  expect(deliverUntil(NOON, 'Reminder')).toMatchObject([
    {
      title: 'Reminder: Fajr prayer',
      body: 'Sunrise is at 6:52\u00a0AM.',
      time: new Date('2027-01-09T05:31:00+02:00'),
    },
  ]);
});

it('dismisses the pressed notification', async () => {
  const { notifications } = await snoozeFajrAt('05:21');

  expect(notifications.listPresented()).toEqual([]);
});

it('can be repeated from its own notification', async () => {
  const { notifications, deliverUntil } = await snoozeFajrAt('05:21');

  await notifications.pressAction(deliverUntil('2027-01-09T05:31:00+02:00', 'Reminder')[0], BUTTON_TITLE);

  expect(deliverUntil(NOON, 'Reminder')).toHaveLength(2);
});

it('is shortened to leave 5 minutes of the prayer', async () => {
  const { deliverUntil } = await snoozeFajrAt('06:44');

  expect(deliverUntil(NOON, 'Reminder')).toMatchObject([{ time: new Date('2027-01-09T06:47:00+02:00') }]);
});

it('is refused after the prayer has ended', async () => {
  const { deliverUntil } = await snoozeFajrAt('06:55');

  expect(deliverUntil(NOON, 'Reminder')).toEqual([]);
});

it('handles the press that launches the app', async () => {
  const prayerReference = { prayer: 'asr', date: '2027-01-09' } as const;
  const launchAction = { actionId: 'snooze', notificationId: 'id', prayerReference };

  const { deliverUntil } = await createTestAlerts({ fakes: { notifications: { launchAction } } });

  expect(deliverUntil('2027-01-09T16:20:00+02:00', 'Reminder: Asr')).toHaveLength(1);
});

it('is always between the press and the end of the prayer', () => {
  const prayerEnd = new Date('2027-01-09T04:52:00Z');
  fc.assert(
    fc.property(fc.integer({ min: -600, max: 1800 }), (remainingSeconds) => {
      const now = new Date(+prayerEnd - remainingSeconds * 1000);

      const time = getSnoozeTime(now, prayerEnd);

      expect(time === null ? remainingSeconds < 120 : now < time && time < prayerEnd).toBe(true);
    }),
  );
});
