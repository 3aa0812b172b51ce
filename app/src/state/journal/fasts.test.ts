import { createAnnouncement } from '../../../test/create-test-calendar';
import { createTestJournal } from '../../../test/create-test-journal';
import { FAST_REMINDERS } from '../../domain/journal/journal-settings';
import { getCountdownTarget } from '../../domain/ramadan/countdown-target';
import { setMonthStartAtom } from '../calendar/hijri-calendar';
import { nowAtom } from '../core/device';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { cancelPlannedFastAtom, planFastAtom, plannedFastDatesAtom } from './planned-fasts';
import { getRamadanTotalsAtom, recentRamadanAtom } from './ramadan-totals';

const MONDAY_PLAN = { date: '2027-01-11', kind: 'fasted' };
/** Arafah is on 15 May, Eid on the 16th and Tashriq until the 19th. */
const DHUL_HIJJAH_ANNOUNCED = { hijriAnnouncements: [createAnnouncement(12, '2027-05-07')] };

describe('a planned fast', () => {
  it.each(['fasted', 'makeUp'])('of kind %s gives only its own day the suhoor alarm', async (kind) => {
    const { runAction, deliverUntil } = await createTestJournal();

    await runAction(planFastAtom, { ...MONDAY_PLAN, kind });

    expect(deliverUntil('2027-01-11T04:30:00+02:00', 'Time for suhoor')).toHaveLength(0);
    expect(deliverUntil('2027-01-11T04:40:00+02:00', 'Time for suhoor')).toHaveLength(1);
    expect(deliverUntil('2027-01-14T12:00:00+02:00', 'Time for suhoor')).toHaveLength(1);
  });

  it('loses its alarm when it is removed', async () => {
    const { runAction, deliverUntil } = await createTestJournal({
      storedValues: { journalPlannedFasts: [MONDAY_PLAN] },
    });

    await runAction(cancelPlannedFastAtom, MONDAY_PLAN.date);

    expect(deliverUntil('2027-01-12T00:00:00+02:00', 'Time for suhoor')).toEqual([]);
  });

  it('counts down to the real Maghrib despite a negative offset', async () => {
    const { store } = await createTestJournal({
      now: '2027-01-09T17:10:00+02:00',
      prayerSettings: { offsets: { maghrib: -5 } },
      storedValues: { journalPlannedFasts: [{ date: '2027-01-09', kind: 'fasted' }] },
    });
    const { period, calculateTimes } = store.get(prayerScheduleAtom);

    expect(getCountdownTarget(store.get(nowAtom), period, calculateTimes, ['2027-01-09'])).toMatchObject({
      kind: 'iftar',
      time: new Date('2027-01-09T17:12:00+02:00'),
    });
  });

  it.each([
    ['Arafah', '2027-05-15', true],
    ['Eid al-Adha', '2027-05-16', false],
    ['the first day of Tashriq', '2027-05-17', false],
    ['the last day of Tashriq', '2027-05-19', false],
    ['the day after Tashriq', '2027-05-20', true],
    ['the expected Eid al-Fitr', '2027-03-09', false],
    ['the other possible Eid al-Fitr', '2027-03-10', false],
    ['a day of Ramadan', '2027-02-20', false],
  ])('on %s (%s) is accepted: %s', async (_name, date, isAccepted) => {
    const { store } = await createTestJournal({ prayerSettings: DHUL_HIJJAH_ANNOUNCED });

    store.set(planFastAtom, { date, kind: 'makeUp' });

    expect(store.get(plannedFastDatesAtom).includes(date)).toBe(isAccepted);
  });

  it('is withdrawn when a later announcement makes its day an Eid', async () => {
    const { store } = await createTestJournal({ prayerSettings: DHUL_HIJJAH_ANNOUNCED });
    store.set(planFastAtom, { date: '2027-05-15', kind: 'fasted' });

    store.set(setMonthStartAtom, { year: 1448, month: 12 }, '2027-05-06');

    expect(store.get(plannedFastDatesAtom)).toEqual([]);
  });
});

describe('the reminder of the evening before', () => {
  async function listEveningReminders(date: string, fastReminders, scenario = {}) {
    const { deliverUntil } = await createTestJournal({
      now: `${date}T10:00:00Z`,
      settings: { fastReminders },
      ...scenario,
    });
    return deliverUntil(`${date}T19:00:00Z`, 'Tomorrow').map(({ title }) => title);
  }

  it.each([
    ['monday', '2027-01-10', 'Tomorrow is Monday'],
    ['thursday', '2027-01-13', 'Tomorrow is Thursday'],
    ['whiteDays', '2027-01-22', 'Tomorrow is one of the white days'],
    ['arafah', '2027-05-14', 'Tomorrow is the day of Arafah (expected)'],
    ['ashura', '2027-06-14', 'Tomorrow is Ashura (expected)'],
  ])('%s comes on %s', async (reminder, date, expectedTitle) => {
    expect(await listEveningReminders(date, [reminder])).toEqual([expectedTitle]);
  });

  it('comes once for a Thursday that is a white day', async () => {
    expect(await listEveningReminders('2027-01-20', FAST_REMINDERS)).toEqual([
      'Tomorrow is one of the white days',
    ]);
  });

  it.each([
    ['unless it is turned on', '2027-01-10', [], {}],
    ['in Ramadan', '2027-02-14', FAST_REMINDERS, {}],
    ['before a Monday of Tashriq', '2027-05-16', FAST_REMINDERS, {}],
    [
      'during a pause',
      '2027-01-10',
      FAST_REMINDERS,
      { journalPause: { startDate: '2027-01-09', muteEnd: null } },
    ],
  ])('does not come %s', async (_description, date, reminders, storedValues) => {
    expect(await listEveningReminders(date, reminders, { storedValues })).toEqual([]);
  });
});

describe('the summary of Ramadan', () => {
  const days = {
    '2027-02-07': { activities: ['tarawih'], readPageCount: 5 },
    '2027-02-08': { fast: 'fasted', activities: ['tarawih'], readPageCount: 20 },
    '2027-02-09': { isPaused: true, readPageCount: 7 },
  };

  it('includes the tarawih of the first night and no paused day', async () => {
    const { store } = await createTestJournal({ days });

    expect(store.get(getRamadanTotalsAtom(1448))).toEqual([
      { name: 'fastCount', count: 1 },
      { name: 'tarawihCount', count: 2 },
      { name: 'pageCount', count: 20 },
    ]);
  });

  it.each([
    ['2027-03-08', false],
    ['2027-03-09', false],
    ['2027-03-10', true],
    ['2027-03-20', false],
  ])('is at the top of the journal on %s, with Eid unannounced: %s', async (date, isShown) => {
    const { store } = await createTestJournal({ now: `${date}T10:00:00Z`, days });

    expect(store.get(recentRamadanAtom) !== null).toBe(isShown);
  });
});
