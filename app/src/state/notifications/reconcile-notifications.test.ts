import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createStoredReminders, HEAVY_USER_REMINDERS } from '../../../../dev/fakes/alert/alert-scenarios';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { alertProblemAtom } from '../alerts/alert-status';
import { sendTestAlertAtom } from '../alerts/test-alert';
import { refreshAppStore } from '../create-app-store';
import { locationAtom, setLocationAtom } from '../location/location';
import { setPrayerOffsetAtom, updateDisplaySettingsAtom } from '../settings/settings';
import { reconcileNotificationsAtom } from './reconcile-notifications';

const ANDROID = { platform: 'android' } as const;

afterEach(() => jest.restoreAllMocks());

describe('difference', () => {
  it('leaves one alert per prayer after three overlapping runs', async () => {
    const { store, services } = await createTestStore();

    const runs = [];
    for (const offset of [1, 2, 3]) {
      store.set(setPrayerOffsetAtom, 'maghrib', offset);
      runs.push(store.set(reconcileNotificationsAtom));
      const callCount = services.notifications.scheduleCallCount;
      while (services.notifications.scheduleCallCount === callCount) await Promise.resolve();
    }
    await Promise.all(runs);

    services.clock.setNow('2027-01-09T22:00:00Z');
    expect(services.notifications.listDelivered().map(({ title }) => title)).toEqual([
      'Maghrib · 5:15\u00a0PM',
      expect.stringMatching(/^Isha/),
    ]);
  });

  it.each(['ios', 'android'] as const)(
    'makes no schedule or cancel call on %s when nothing changed',
    async (platform) => {
      const { store, services } = await createTestStore({
        storedValues: HEAVY_USER_REMINDERS,
        fakes: { notifications: { platform } },
      });
      const { scheduleCallCount } = services.notifications;

      await refreshAppStore(store, 'foreground');

      expect(services.notifications).toMatchObject({ scheduleCallCount, cancelCallCount: 0 });
    },
  );

  it('schedules the soonest alert first', async () => {
    const { services } = await createTestStore();

    const timestamps = services.notifications
      .listPending()
      .map(({ trigger }) => (trigger.type === 'date' ? +trigger.time : 0));

    expect(timestamps).toEqual([...timestamps].sort((first, second) => first - second));
  });

  it('does not cancel an adhan that is due but not yet delivered', async () => {
    const { store, services } = await createTestStore();
    const pendingIds = await services.notifications.listPendingIds();
    jest.spyOn(services.notifications, 'listPendingIds').mockResolvedValue(pendingIds);
    const cancelNotification = jest.spyOn(services.notifications, 'cancelNotification');

    services.clock.setNow('2027-01-09T15:12:00Z');
    await store.set(reconcileNotificationsAtom);

    expect(cancelNotification).not.toHaveBeenCalledWith(pendingIds[0]);
  });

  it('keeps a pending test alert', async () => {
    const { store, services } = await createTestStore();
    await store.set(sendTestAlertAtom);

    await store.set(reconcileNotificationsAtom);

    expect(await services.notifications.listPendingIds()).toContain('test');
  });
});

describe('a reminder at the minute of an adhan', () => {
  const storedValues = createStoredReminders({
    Daily: { schedule: { type: 'time', minuteOfDay: 17 * 60 + 12 } },
  });

  it('sounds 5 seconds before the adhan, so that it cannot interrupt it', async () => {
    const { services } = await createTestStore({ storedValues });

    services.clock.setNow('2027-01-09T17:14:00+02:00');

    expect(services.notifications.listDelivered()).toMatchObject([
      { title: 'Daily', time: new Date('2027-01-09T17:12:00+02:00') },
      { title: 'Maghrib · 5:12\u00a0PM', time: new Date('2027-01-09T17:12:05+02:00') },
    ]);
  });

  it('does not lose the adhan to a run within those seconds', async () => {
    const { store, services } = await createTestStore({ storedValues });

    services.clock.setNow('2027-01-09T17:12:02+02:00');
    await store.set(reconcileNotificationsAtom);

    expect(services.notifications.listPending().map(({ title }) => title)).toContain(
      'Maghrib · 5:12\u00a0PM',
    );
  });
});

describe('inputs', () => {
  it('leaves no alert of the old city', async () => {
    const { store, services } = await createTestStore({
      storedValues: createStoredReminders({ 'last-third': {}, morning: {} }),
    });
    const cairoIds = (await services.notifications.listPendingIds()).filter((id) => !id.includes('notice'));
    const london = (await createTestStore({ city: 'London' })).store.get(locationAtom)!;

    store.set(setLocationAtom, london);
    await flushPromises();

    const pending = services.notifications.listPending();
    expect(pending.filter(({ id }) => cairoIds.includes(id))).toEqual([]);
    expect(pending.map(({ body }) => body)).toContain('It is time for Fajr in London.');
  });

  it('rewrites every alert in a new language', async () => {
    const { store, services } = await createTestStore({ storedValues: createStoredReminders({ sleep: {} }) });

    store.set(updateDisplaySettingsAtom, { language: 'ar' });
    await flushPromises();

    expect(services.notifications.listPending().map(({ title }) => /[a-z]/.test(title))).toEqual(
      Array(63).fill(false),
    );
  });

  it('extends the schedule at midnight', async () => {
    const { services } = await createTestStore();

    services.clock.advanceBy(Date.parse('2027-01-10T00:00:00+02:00') - +services.clock.getNow());
    await flushPromises();

    expect(services.notifications.listPending()).toHaveLength(63);
  });

  it('extends the schedule in a background refresh', async () => {
    const { store, services } = await createTestStore({ fakes: { appLifecycle: { isActive: false } } });

    services.clock.setNow('2027-01-19T12:00:00Z');
    await refreshAppStore(store, 'background');

    expect(services.notifications.listPending()).toHaveLength(63);
  });

  it('sets a repeating trigger again after the device changes its time zone', async () => {
    const { store, services } = await createTestStore({ storedValues: createStoredReminders({ sleep: {} }) });
    const scheduleNotification = jest.spyOn(services.notifications, 'scheduleNotification');

    services.clock.timeZone = 'Asia/Tokyo';
    await refreshAppStore(store, 'foreground');

    expect(scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: { type: 'daily', minuteOfDay: 22 * 60 + 30 } }),
    );
  });

  it('schedules nothing while the permission is denied', async () => {
    const { services } = await createTestStore({
      fakes: { alertPermissions: { notifications: 'denied' } },
    });

    expect(services.notifications.listPending()).toEqual([]);
  });

  it('schedules once the permission is granted in the system settings', async () => {
    const { store, services } = await createTestStore({
      fakes: { alertPermissions: { notifications: 'denied' } },
    });

    services.alertPermissions.notifications = 'granted';
    await refreshAppStore(store, 'foreground');

    expect(services.notifications.listPending()).toHaveLength(63);
  });
});

describe('Android', () => {
  it('replaces every inexact alarm once exact alarms are allowed', async () => {
    const { store, services } = await createTestStore({
      fakes: { notifications: ANDROID, alertPermissions: { allowsExactAlarms: false } },
    });

    services.alertPermissions.allowsExactAlarms = true;
    await refreshAppStore(store, 'foreground');

    expect(services.notifications).toMatchObject({ cancelCallCount: 449, scheduleCallCount: 2 * 449 });
  });

  it('sets the alarms that a force stop removed at the next launch', async () => {
    const { requests } = (await createTestStore({ fakes: { notifications: ANDROID } })).services
      .notifications;

    const { services } = await createTestStore({
      fakes: { notifications: { ...ANDROID, requests, disarmedIds: new Set(requests.keys()) } },
    });

    services.clock.setNow(new Date(+services.clock.getNow() + millisecondsInDay));
    expect(services.notifications.listDelivered()).toHaveLength(5);
  });

  it('ignores a silenced channel that no alert uses', async () => {
    const { store } = await createTestStore({
      fakes: { alertPermissions: { silencedChannelIds: ['alarm_tone_dew.wav'] } },
    });

    expect(store.get(alertProblemAtom)).toBeNull();
  });

  it('reports a silenced channel that an alert uses', async () => {
    const { store, services } = await createTestStore({
      fakes: { alertPermissions: { silencedChannelIds: ['alarm_tone_dew.wav'] } },
    });

    services.alertPermissions.silencedChannelIds = ['alarm_tone_calm.wav'];
    await refreshAppStore(store, 'foreground');

    expect(store.get(alertProblemAtom)).toBe('soundBlocked');
  });
});

describe('delivered notifications', () => {
  it('leaves an unread reminder listed hours later', async () => {
    const { store, services } = await createTestStore({
      storedValues: createStoredReminders({ Charity: {} }),
    });

    services.clock.setNow('2027-01-10T20:00:00+02:00');
    await refreshAppStore(store, 'background');

    expect(services.notifications.listPresented().map(({ title }) => title)).toContain('Charity');
  });

  it('dismisses all but the newest 12', async () => {
    const { store, services } = await createTestStore();

    services.clock.setNow('2027-01-19T12:00:00Z');
    await refreshAppStore(store, 'background');

    expect(services.notifications.listPresented()).toHaveLength(12);
  });
});

describe('a scheduling failure', () => {
  function createFailingStore() {
    return createTestStore({ fakes: { notifications: { isFailing: true } } });
  }

  it('is reported', async () => {
    const { store } = await createFailingStore();

    expect(store.get(alertProblemAtom)).toBe('schedulingFailed');
  });

  it('is retried within a minute', async () => {
    const { services } = await createFailingStore();

    services.notifications.isFailing = false;
    services.clock.advanceBy(millisecondsInMinute);
    await flushPromises();

    expect(services.notifications.listPending()).toHaveLength(63);
  });
});
