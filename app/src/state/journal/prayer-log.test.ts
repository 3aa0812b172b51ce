import { ALL_ON_TIME, createTestJournal, TODAY } from '../../../test/create-test-journal';
import { actionButtonsAtom } from '../notifications/notification-actions';
import { updatePrayerSettingsAtom } from '../settings/settings';
import { journalMonths } from './journal-records';
import { recentlyPrayedAtom, togglePrayerAtom, weekCountsAtom } from './prayer-log';

const ASR = { prayer: 'asr', date: TODAY };

it('does not log a prayer whose time has not begun', async () => {
  const { store } = await createTestJournal();

  store.set(togglePrayerAtom, { prayer: 'maghrib', date: TODAY });

  expect(store.get(journalMonths.recordsAtom)).toEqual([]);
});

it.each(['Auckland', 'Los Angeles'])(
  'keeps every record after travel to %s and a new method',
  async (city) => {
    const { store, chooseCity, readDay } = await createTestJournal();
    store.set(togglePrayerAtom, ASR);

    await chooseCity(city);
    store.set(updatePrayerSettingsAtom, { method: 'Karachi' });

    expect(readDay().prayers).toEqual({ asr: 'onTime' });
    expect(store.get(journalMonths.recordsAtom).flat()).toHaveLength(1);
  },
);

it('can undo a log after travel to where the prayer has not begun', async () => {
  const { store, chooseCity, readDay } = await createTestJournal({
    days: { [TODAY]: { prayers: { asr: 'onTime' } } },
  });
  await chooseCity('Los Angeles');

  store.set(togglePrayerAtom, ASR);

  expect(readDay().prayers).toEqual({});
});

it('counts the week without paused days, days with no log and prayers still to come', async () => {
  const days = {
    '2027-01-09': { prayers: ALL_ON_TIME },
    '2027-01-10': { prayers: { fajr: 'onTime' }, isPaused: true },
    '2027-01-12': { prayers: { fajr: 'missed', dhuhr: 'madeUp' } },
  };

  const { store } = await createTestJournal({ now: '2027-01-12T16:00:00+02:00', days });

  expect(store.get(weekCountsAtom)).toEqual({ prayedCount: 6, dueCount: 8 });
});

describe('the offer of the after-prayer adhkar', () => {
  it('starts when a prayer is logged', async () => {
    const { store } = await createTestJournal();
    store.set(togglePrayerAtom, ASR);

    expect(store.get(recentlyPrayedAtom)).toEqual(ASR);
  });

  it('ends after 20 minutes', async () => {
    const { store, openAppAt } = await createTestJournal();
    store.set(togglePrayerAtom, ASR);

    await openAppAt('2027-01-09T16:30:00+02:00');

    expect(store.get(recentlyPrayedAtom)).toBeNull();
  });

  it('is not made for a prayer of an earlier day', async () => {
    const { store } = await createTestJournal();

    store.set(togglePrayerAtom, { prayer: 'asr', date: '2027-01-05' });

    expect(store.get(recentlyPrayedAtom)).toBeNull();
  });
});

describe('"Prayed" on a notification', () => {
  it('logs an Isha on its own day when it is pressed after midnight', async () => {
    const { notifications, deliverUntil, readDay } = await createTestJournal();

    await notifications.pressAction(deliverUntil('2027-01-10T00:30:00+02:00', 'Isha')[0], 'Prayed');

    expect([readDay().prayers, readDay('2027-01-10').prayers]).toEqual([{ isha: 'onTime' }, {}]);
  });

  it('keeps the status of a prayer that is already logged', async () => {
    const days = { [TODAY]: { prayers: { maghrib: 'congregation' } } };
    const { notifications, deliverUntil, readDay } = await createTestJournal({ days });

    await notifications.pressAction(deliverUntil('2027-01-09T17:15:00+02:00', 'Maghrib')[0], 'Prayed');

    expect(readDay().prayers).toEqual({ maghrib: 'congregation' });
  });

  it('cancels the snooze of that prayer', async () => {
    const prayerSnooze = { prayer: 'maghrib', date: TODAY, time: '2027-01-09T15:30:00.000Z' };
    const { notifications, deliverUntil } = await createTestJournal({ storedValues: { prayerSnooze } });

    await notifications.pressAction(deliverUntil('2027-01-09T17:15:00+02:00', 'Maghrib')[0], 'Prayed');

    expect(deliverUntil('2027-01-09T18:00:00+02:00', 'Reminder: Maghrib')).toEqual([]);
  });

  it.each([
    ['off', { settings: { isEnabled: false } }],
    ['paused', { storedValues: { journalPause: { startDate: TODAY, muteEnd: null } } }],
  ])('is not offered while the journal is %s', async (_state, scenario) => {
    const { store } = await createTestJournal(scenario);

    expect(store.get(actionButtonsAtom).map(({ id }) => id)).toEqual(['snooze']);
  });
});
