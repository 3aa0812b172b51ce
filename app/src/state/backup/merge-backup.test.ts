import { createStoredReminders } from '../../../../dev/fakes/alert/alert-scenarios';
import { createEntryValues } from '../../../test/adhkar-fixtures';
import { USER_VALUES } from '../../../test/backup-fixtures';
import { createAccount, createBackedUpDevice, createTestDevice } from '../../../test/create-test-device';
import { prayerSettingsAtom } from '../settings/settings';
import { collectBackupRecords } from './backup-records';
import { mergeBackupAtom } from './merge-backup';
import { loadCurrentBackupAtom, loadRollbackCopyAtom } from './restore-sources';

async function mergeDevices(localScenario, remoteScenario) {
  const account = createAccount();
  await createTestDevice({ account, ...remoteScenario });
  const phone = await createTestDevice({ account, ...localScenario });
  const { error } = await phone.store.set(mergeBackupAtom);
  return { account, phone, error };
}

const createVerse = (ayah: number) => ({ surah: 2, ayah });
const createPhrase = (id: string) => ({ id, text: id, target: 33 });
const createTally = (lifetimeCount: number) => ({ sessionCount: 0, lifetimeCount });
const createPlan = (readVerseCount: number) => ({ ...USER_VALUES.khatmahPlan, readVerseCount });

it.each([
  ['quranBookmarks', [1, 2].map(createVerse), [2, 3].map(createVerse), [1, 2, 3].map(createVerse)],
  ['tasbihPhrases', [createPhrase('a')], [createPhrase('b')], ['a', 'b'].map(createPhrase)],
  ['tasbihTallies/phrase', createTally(40), createTally(900), createTally(900)],
  ['khatmahPlan', createPlan(120), createPlan(300), { readVerseCount: 300 }],
  ['savedCities', [], USER_VALUES.savedCities, USER_VALUES.savedCities],
])('merges %s by its own rule', async (key, localValue, remoteValue, expectedValue) => {
  const { phone } = await mergeDevices(
    { storedValues: { [key]: localValue } },
    { storedValues: { [key]: remoteValue } },
  );

  expect(collectBackupRecords(phone.store.get).find((record) => record.key === key).value).toMatchObject(
    expectedValue,
  );
});

it('keeps the settings of this device', async () => {
  const { phone } = await mergeDevices({ prayerSettings: { offsets: { asr: 5 } } }, {});

  expect(phone.store.get(prayerSettingsAtom).offsets.asr).toBe(5);
});

it('takes the settings of the account when the local ones were reset', async () => {
  const phone = await createTestDevice({ account: createAccount(), prayerSettings: { offsets: { asr: 5 } } });
  phone.services.storage.entries.set('data/prayerSettings', '{"version":1,"val');
  const damagedPhone = await phone.relaunchApp();

  await damagedPhone.store.set(mergeBackupAtom);

  expect(damagedPhone.store.get(prayerSettingsAtom).offsets.asr).toBe(5);
});

describe('a record that both devices have', () => {
  async function editOnOtherDevice() {
    const { account, phone } = await createBackedUpDevice();
    const otherPhone = await createTestDevice({ account });
    await otherPhone.restoreFrom(loadCurrentBackupAtom);
    otherPhone.addEntry('Remote edit', 'entry-0');
    await otherPhone.backUpNow();
    return phone;
  }

  it('takes an edit that only the other device has made', async () => {
    const phone = await editOnOtherDevice();

    await phone.store.set(mergeBackupAtom);

    expect(phone.listEntryTexts()).toEqual(['Remote edit']);
  });

  it('keeps the local edit when both have edited it', async () => {
    const phone = await editOnOtherDevice();
    phone.addEntry('Local edit', 'entry-0');

    await phone.store.set(mergeBackupAtom);

    expect(phone.listEntryTexts()).toEqual(['Local edit']);
  });
});

it('can be undone', async () => {
  const { phone } = await mergeDevices({}, { storedValues: createEntryValues([{}]) });

  await phone.restoreFrom(loadRollbackCopyAtom);

  expect(phone.listEntryTexts()).toEqual([]);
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
