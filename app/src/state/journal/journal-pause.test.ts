import { isAudible } from '../../../test/create-test-alerts';
import { createTestJournal, TODAY } from '../../../test/create-test-journal';
import { activeMuteEndAtom, muteUntilDateAtom } from '../adhan/adhan-mute';
import { setJournalEnabledAtom } from './journal-lifecycle';
import { pauseJournalAtom, resumeJournalAtom } from './journal-pause';
import {
  markPausedRamadanDaysAtom,
  owedFastCountAtom,
  owedPrayerTotalAtom,
  pausedRamadanDatesAtom,
} from './make-up';

async function createPausedJournal({ mutesAdhan = false, ...scenario } = {}) {
  const app = await createTestJournal(scenario);
  await app.runAction(pauseJournalAtom, { mutesAdhan });
  return app;
}

it('covers the days between the one on which it starts and the one on which it ends', async () => {
  const { store, openAppAt, readDay } = await createPausedJournal();
  await openAppAt('2027-01-11T12:00:00+02:00');

  store.set(resumeJournalAtom);

  expect(['08', '09', '10', '11'].map((day) => readDay(`2027-01-${day}`).isPaused)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

it('leaves a missed prayer of a paused day out of the prayers to make up', async () => {
  const prayers = { fajr: 'missed' };

  const { store } = await createTestJournal({
    days: { '2027-01-02': { prayers, isPaused: true }, [TODAY]: { prayers } },
    storedValues: { journalPause: { startDate: TODAY, muteEnd: null } },
  });

  expect(store.get(owedPrayerTotalAtom)).toBe(0);
});

describe('the adhan', () => {
  it.each([false, true])('follows mutesAdhan=%s', async (mutesAdhan) => {
    const { deliverUntil } = await createPausedJournal({ mutesAdhan });

    expect(deliverUntil('2027-01-10T18:00:00+02:00', 'Maghrib').some(isAudible)).toBe(!mutesAdhan);
  });

  it('sounds again after the user resumes', async () => {
    const { runAction, deliverUntil } = await createPausedJournal({ mutesAdhan: true });

    await runAction(resumeJournalAtom);

    expect(deliverUntil('2027-01-09T18:00:00+02:00', 'Maghrib').some(isAudible)).toBe(true);
  });

  it('is muted for at most 15 days', async () => {
    const { store } = await createPausedJournal({ mutesAdhan: true });

    expect(store.get(activeMuteEndAtom)).toEqual(new Date('2027-01-24T00:00:00+02:00'));
  });

  it('is unmuted when the journal is turned off', async () => {
    const { store } = await createPausedJournal({ mutesAdhan: true });

    store.set(setJournalEnabledAtom, false);

    expect(store.get(activeMuteEndAtom)).toBeNull();
  });

  it('keeps a mute that the user set separately', async () => {
    const { store } = await createPausedJournal({ mutesAdhan: true });
    store.set(muteUntilDateAtom, '2027-01-12');

    store.set(resumeJournalAtom);

    expect(store.get(activeMuteEndAtom)).toEqual(new Date('2027-01-12T00:00:00+02:00'));
  });
});

describe('a pause from 28 Sha‘ban to 3 Ramadan', () => {
  async function endPause(clockTime = '04:00') {
    const { store, openAppAt } = await createPausedJournal({ now: '2027-02-05T12:00:00+02:00' });
    await openAppAt(`2027-02-11T${clockTime}:00+02:00`);
    store.set(resumeJournalAtom);
    return store;
  }

  it('offers its days of Ramadan without counting them', async () => {
    const store = await endPause();

    expect(store.get(pausedRamadanDatesAtom)).toEqual(['2027-02-08', '2027-02-09', '2027-02-10']);
    expect(store.get(owedFastCountAtom)).toBe(0);
  });

  it('also offers the day on which it ends after Fajr', async () => {
    const store = await endPause('13:00');

    expect(store.get(pausedRamadanDatesAtom).at(-1)).toBe('2027-02-11');
  });

  it.each([
    ['owed', 3],
    ['notOwed', 0],
  ])('ends the offer with the answer %s and %d fasts to make up', async (answer, expectedCount) => {
    const store = await endPause();

    store.set(markPausedRamadanDaysAtom, answer);

    expect([store.get(pausedRamadanDatesAtom), store.get(owedFastCountAtom)]).toEqual([[], expectedCount]);
  });
});
