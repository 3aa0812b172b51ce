import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';

import { createStoredReminders } from '../../../../dev/fakes/alert/alert-scenarios';
import { createEntryValues } from '../../../test/adhkar-fixtures';
import { USER_VALUES } from '../../../test/backup-fixtures';
import { createAccount, createBackedUpDevice, createTestDevice } from '../../../test/create-test-device';
import { EMPTY_MOSQUE } from '../../domain/mosque/mosque';
import { journalPauseAtom } from '../journal/journal-pause';
import { mosqueCollection } from '../mosque/mosque-collection';
import { MAX_BOOKMARK_NOTE_LENGTH } from '../quran/bookmarks';
import { lastReadVerseAtom } from '../quran/recent-positions';
import { prayerSettingsAtom } from '../settings/settings';
import { storedPhrasesAtom } from '../tasbih/phrases';
import { collectBackupRecords } from './backup-records';
import { mergeBackupAtom } from './merge-backup';
import { loadCurrentBackupAtom, loadRollbackCopyAtom } from './restore-sources';

async function mergeDevices(localScenario, remoteScenario) {
  const account = createAccount();
  await createTestDevice({ account, ...remoteScenario });
  const device = await createTestDevice({ account, ...localScenario });
  const { error } = await device.store.set(mergeBackupAtom);
  return { account, device, error };
}

async function mergeStoredValues(key: string, localValue, remoteValue) {
  const { device } = await mergeDevices(
    { storedValues: { [key]: localValue } },
    { storedValues: { [key]: remoteValue } },
  );
  return collectBackupRecords(device.store.get).find((record) => record.key === key).value;
}

const createVerse = (ayah: number) => ({ surah: 2, ayah });
const createPhrase = (id: string) => ({ id, text: id, target: 33 });
const createTally = (lifetimeCount: number) => ({ sessionCount: 0, lifetimeCount });
const createPlan = (readVerseCount: number) => ({ ...USER_VALUES.khatmahPlan, readVerseCount });
const createMosque = (minutes: number, prayer = 'fajr') => ({
  ...EMPTY_MOSQUE,
  iqamahRules: { [prayer]: { kind: 'delay', minutes } },
});

it.each([
  ['quranBookmarks', [1, 2].map(createVerse), [2, 3].map(createVerse), [1, 2, 3].map(createVerse)],
  ['tasbihPhrases', [createPhrase('a')], [createPhrase('b')], ['a', 'b'].map(createPhrase)],
  ['tasbihTallies/phrase', createTally(40), createTally(900), createTally(900)],
  ['khatmahPlan', createPlan(120), createPlan(300), { readVerseCount: 300 }],
  ['savedCities', [], USER_VALUES.savedCities, USER_VALUES.savedCities],
])('merges %s by its own rule', async (key, localValue, remoteValue, expectedValue) => {
  expect(await mergeStoredValues(key, localValue, remoteValue)).toMatchObject(expectedValue);
});

describe('a bookmark that both devices have', () => {
  const LONGEST_NOTE = 'a'.repeat(MAX_BOOKMARK_NOTE_LENGTH);

  it.each([
    ['takes a note that only the account has', undefined, 'Remote', 'Remote'],
    ['keeps a note that only this device has', 'Local', undefined, 'Local'],
    ['joins two different notes', 'Local', 'Remote', 'Local\n\nRemote'],
    ['does not repeat a note that the other one contains', 'Local', 'Local\n\nRemote', 'Local\n\nRemote'],
    ['keeps the local note if both would exceed the limit', LONGEST_NOTE, 'Remote', LONGEST_NOTE],
  ])('%s', async (_title, localNote, remoteNote, expectedNote) => {
    const [localBookmarks, remoteBookmarks] = [localNote, remoteNote].map((note) => [
      { ...createVerse(1), note },
    ]);

    const [bookmark] = await mergeStoredValues('quranBookmarks', localBookmarks, remoteBookmarks);

    expect(bookmark.note).toBe(expectedNote);
  });
});

it('keeps a new khatmah instead of the finished one before it', async () => {
  const newPlan = { ...createPlan(200), startDate: '2027-01-05' };
  const finishedPlan = { ...createPlan(VERSE_COUNT), startDate: '2026-12-01' };

  expect(await mergeStoredValues('khatmahPlan', newPlan, finishedPlan)).toEqual(newPlan);
});

it('keeps the iqamah rules and the timetable days of both devices for one mosque', async () => {
  const DAY = '360,440,720,850,990,1080,,,,,';
  const localMosque = { ...createMosque(10), timetable: { '2027-01-31': DAY } };
  const remoteMosque = { ...createMosque(20, 'isha'), timetable: { '2027-02-01': DAY } };

  expect(await mergeStoredValues('mosques/place', localMosque, remoteMosque)).toMatchObject({
    iqamahRules: { fajr: { minutes: 10 }, isha: { minutes: 20 } },
    timetable: { '2027-01-31': DAY, '2027-02-01': DAY },
  });
});

it.each([
  ['the reading position', lastReadVerseAtom, createVerse(5), createVerse(138)],
  ['a tasbih phrase', storedPhrasesAtom, [createPhrase('a')], [{ ...createPhrase('a'), text: 'Edited' }]],
  ['a pause of the journal', journalPauseAtom, { startDate: '2027-01-02', muteEnd: null }, null],
  ['an iqamah', mosqueCollection.getRecordAtom('place'), createMosque(10), createMosque(20)],
])('takes %s that only the other device has changed', async (_title, storedAtom, baseValue, editedValue) => {
  const { account, device } = await createBackedUpDevice();
  device.store.set(storedAtom, baseValue);
  await device.backUpNow();
  const otherDevice = await createTestDevice({ account });
  await otherDevice.restoreFrom(loadCurrentBackupAtom);
  otherDevice.store.set(storedAtom, editedValue);
  await otherDevice.backUpNow();

  await device.store.set(mergeBackupAtom);

  expect(device.store.get(storedAtom)).toEqual(editedValue);
});

it('keeps the settings of this device', async () => {
  const { device } = await mergeDevices({ prayerSettings: { offsets: { asr: 5 } } }, {});

  expect(device.store.get(prayerSettingsAtom).offsets.asr).toBe(5);
});

it('takes the settings of the account when the local ones were reset', async () => {
  const device = await createTestDevice({
    account: createAccount(),
    prayerSettings: { offsets: { asr: 5 } },
  });
  device.services.storage.entries.set('data/prayerSettings', '{"version":1,"val');
  const damagedDevice = await device.relaunchApp();

  await damagedDevice.store.set(mergeBackupAtom);

  expect(damagedDevice.store.get(prayerSettingsAtom).offsets.asr).toBe(5);
});

describe('a record that both devices have', () => {
  async function editOnOtherDevice() {
    const { account, device } = await createBackedUpDevice();
    const otherDevice = await createTestDevice({ account });
    await otherDevice.restoreFrom(loadCurrentBackupAtom);
    otherDevice.addEntry('Remote edit', 'entry-0');
    await otherDevice.backUpNow();
    return device;
  }

  it('takes an edit that only the other device has made', async () => {
    const device = await editOnOtherDevice();

    await device.store.set(mergeBackupAtom);

    expect(device.listEntryTexts()).toEqual(['Remote edit']);
  });

  it('keeps the local edit when both have edited it', async () => {
    const device = await editOnOtherDevice();
    device.addEntry('Local edit', 'entry-0');

    await device.store.set(mergeBackupAtom);

    expect(device.listEntryTexts()).toEqual(['Local edit']);
  });
});

it('can be undone', async () => {
  const { device } = await mergeDevices({}, { storedValues: createEntryValues([{}]) });

  await device.restoreFrom(loadRollbackCopyAtom);

  expect(device.listEntryTexts()).toEqual([]);
});

it.each([
  ['reminders', (ids) => createStoredReminders(Object.fromEntries(ids.map((id) => [id, {}])))],
  ['tasbihPhrases', (ids) => ({ tasbihPhrases: ids.map(createPhrase) })],
])('refuses a union past the limit of %s', async (definitionKey, createValues) => {
  const [localScenario, remoteScenario] = ['local', 'remote'].map((side) => ({
    storedValues: createValues(Array.from({ length: 26 }, (_, index) => `${side}-${index}`)),
  }));

  const { error } = await mergeDevices(localScenario, remoteScenario);

  expect(error).toMatchObject({ code: 'tooManyItems', definitionKey });
});
