import { createStoredReminders, HEAVY_USER_REMINDERS } from '../../../../dev/fakes/alert/alert-scenarios';
import { createTestAlerts, isAdhan, isAudible } from '../../../test/create-test-alerts';
import { flushPromises } from '../../../test/create-test-store';
import { DEFAULT_SUHOOR_ALARM } from '../../domain/alerts/suhoor-alarm';
import { appliedPlanAtom } from '../notifications/notification-plan';
import { muteForHourAtom, muteUntilDateAtom } from './adhan-mute';

describe('a mute of 14 days on iOS', () => {
  it.each([
    ['five adhans', {}],
    ['a heavy user', HEAVY_USER_REMINDERS],
  ])('ends with the Fajr adhan of its last date for %s', async (_user, storedValues) => {
    const { runAction, deliverUntil } = await createTestAlerts({ storedValues });

    await runAction(muteUntilDateAtom, '2027-01-23');

    const adhans = deliverUntil('2027-01-28T00:00:00+02:00').filter(isAdhan).filter(isAudible);
    expect([adhans[0].prayerReference, adhans.length]).toEqual([{ prayer: 'fajr', date: '2027-01-23' }, 25]);
  });

  it('leaves as many audible adhans scheduled as before it', async () => {
    const { runAction, notifications } = await createTestAlerts();
    const countAudibleAdhans = () => notifications.listPending().filter(isAdhan).filter(isAudible).length;
    const expectedCount = countAudibleAdhans();

    await runAction(muteUntilDateAtom, '2027-01-23');

    expect(countAudibleAdhans()).toBe(expectedCount);
  });
});

describe.each(['ios', 'android'] as const)('an hour of mute at Friday prayer on %s', (platform) => {
  async function muteAtNoon() {
    const schedule = { type: 'interval', intervalMinutes: 60, startMinute: 480, endMinute: 1320 } as const;
    const alerts = await createTestAlerts({
      now: '2027-01-15T11:50:00+02:00',
      storedValues: createStoredReminders({ istighfar: { schedule } }),
      fakes: { notifications: { platform } },
    });
    await alerts.runAction(muteForHourAtom);
    return alerts;
  }

  it('delivers the hourly reminder and the adhan without sound', async () => {
    const { deliverUntil } = await muteAtNoon();

    expect(deliverUntil('2027-01-15T12:50:00+02:00').map(isAudible)).toEqual([false, false]);
  });

  it('sounds every later reminder with the app closed', async () => {
    const { deliverUntil } = await muteAtNoon();

    const reminders = deliverUntil('2027-01-18T00:00:00+02:00', 'Seeking forgiveness');

    expect(reminders.filter(isAudible)).toHaveLength(10 + 15 + 15);
  });

  it('does not mark the reminder as too frequent', async () => {
    const { store } = await muteAtNoon();

    expect(store.get(appliedPlanAtom).truncatedSeriesKeys).toEqual([]);
  });

  it('restores the repeating trigger when it ends', async () => {
    const { clock, notifications } = await muteAtNoon();

    clock.advanceBy(60 * 60_000);
    await flushPromises();

    expect(notifications.listPending().filter(({ trigger }) => trigger.type === 'daily')).toHaveLength(15);
  });
});

it('exempts only the night and suhoor alarms', async () => {
  const { runAction, deliverUntil } = await createTestAlerts({
    now: '2027-02-15T12:00:00+02:00',
    storedValues: { ...HEAVY_USER_REMINDERS, suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } },
  });

  await runAction(muteUntilDateAtom, '2027-02-17');

  const audibleAlerts = deliverUntil('2027-02-17T00:00:00+02:00').filter(isAudible);
  expect(audibleAlerts.map(({ title }) => title)).toEqual(['Last third of the night', 'Time for suhoor']);
});
