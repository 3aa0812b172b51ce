import { createJournalValues, fillDays } from '../../../../dev/journal-values';
import { createAccount, createTestDevice } from '../../../test/create-test-device';
import { ALL_ON_TIME, createTestJournal, TODAY } from '../../../test/create-test-journal';
import { decodeDay } from '../../domain/journal/month-record';
import { mergeBackupAtom } from '../backup/merge-backup';
import { recordPageReadAtom } from '../khatmah/khatmah-actions';
import { Repository } from '../storage/repository';
import { widgetSnapshotAtom } from '../widgets/widget-snapshot';
import { eraseJournalAtom } from './journal-lifecycle';
import { journalMonths } from './journal-records';
import { togglePrayerAtom, weekCountsAtom } from './prayer-log';
import { recordRevisedPagesAtom, recordRoutineAtom } from './record-activity';

const PLANNED_TODAY = { journalPlannedFasts: [{ date: TODAY, kind: 'fasted' }] };

it('counts a page that is turned twice once', async () => {
  const { store, readDay } = await createTestJournal();

  for (const page of [3, 4, 3]) store.set(recordPageReadAtom, page);

  expect(readDay().readPageCount).toBe(2);
});

it('never counts fewer than 0 revised pages', async () => {
  const { store, readDay } = await createTestJournal({ days: { [TODAY]: { revisedPageCount: 2 } } });

  store.set(recordRevisedPagesAtom, -3);

  expect(readDay().revisedPageCount).toBe(0);
});

it.each([
  ['sleep', TODAY],
  ['morning', '2027-01-10'],
])('records the %s adhkar of the hour before Fajr on %s', async (routine, expectedDate) => {
  const { store, readDay } = await createTestJournal({ now: '2027-01-10T05:00:00+02:00' });

  store.set(recordRoutineAtom, routine, true);

  expect(readDay(expectedDate).activities).toEqual([routine]);
});

it('records nothing while the journal is off', async () => {
  const { store } = await createTestJournal({ settings: { isEnabled: false } });

  store.set(recordPageReadAtom, 3);
  store.set(recordRoutineAtom, 'evening', true);

  expect(store.get(journalMonths.recordsAtom)).toEqual([]);
});

it('leaves no date in storage after it is erased', async () => {
  const storedValues = { ...PLANNED_TODAY, journalPause: { startDate: '2027-01-05', muteEnd: null } };
  const { runAction, storage } = await createTestJournal({
    days: { [TODAY]: { fast: 'fasted' } },
    storedValues,
  });
  await runAction(recordPageReadAtom, 3);

  await runAction(eraseJournalAtom);

  expect([...storage.entries].filter(([key]) => key.startsWith('data/journal')).join()).not.toContain('2027');
});

it('merges two phones by day, then by prayer', async () => {
  const account = createAccount();
  const remoteDays = {
    '2027-01-08': { prayers: { isha: 'onTime' } },
    [TODAY]: { prayers: { fajr: 'congregation' } },
  };
  await createTestDevice({ account, storedValues: createJournalValues(remoteDays) });
  const storedValues = createJournalValues({ [TODAY]: { prayers: { asr: 'onTime' } } });
  const { store } = await createTestDevice({ account, storedValues });

  await store.set(mergeBackupAtom);

  expect(
    store
      .get(journalMonths.recordsAtom)
      .flat()
      .map((row) => decodeDay(row).prayers),
  ).toEqual([{ isha: 'onTime' }, { fajr: 'congregation', asr: 'onTime' }]);
});

it('changes nothing in the widgets', async () => {
  const days = { [TODAY]: { prayers: ALL_ON_TIME, fast: 'fasted' } };

  const journals = [
    await createTestJournal({ days, storedValues: PLANNED_TODAY }),
    await createTestJournal(),
  ];

  expect(journals[0].store.get(widgetSnapshotAtom)).toEqual(journals[1].store.get(widgetSnapshotAtom));
});

describe('with ten years of records', () => {
  const days = fillDays({ startDate: '2017-01-09', dayCount: 3652 }, () => ({ prayers: ALL_ON_TIME }));

  it('parses only the current month for the launch and Home', async () => {
    const readValue = jest.spyOn(Repository.prototype, 'readValue');

    (await createTestJournal({ days })).store.get(weekCountsAtom);

    const keys = readValue.mock.calls.map(([key]) => key).filter((key) => key.startsWith('journalMonths/'));
    expect(new Set(keys)).toEqual(new Set(['journalMonths/2027-01']));
  });

  it('writes only the current month for a log', async () => {
    const { runAction, storage } = await createTestJournal({ days });
    const writeEntries = jest.spyOn(storage, 'writeEntries');

    await runAction(togglePrayerAtom, { prayer: 'asr', date: TODAY });

    expect(writeEntries.mock.calls.flat(2).map(([key]) => key)).toEqual(['data/journalMonths/2027-01']);
  });
});
