import { createBackedUpDevice, createTestDevice } from '../../../test/create-test-device';
import { personalEntries } from '../adhkar/records';
import { journalMonths } from '../journal/journal-records';
import { storedPhrasesAtom } from '../tasbih/phrases';
import { tallies } from '../tasbih/tallies';
import { signOutAtom } from './account';
import { conflictAtom } from './backup-state';
import { mergeBackupAtom } from './merge-backup';
import { loadCurrentBackupAtom, loadRollbackCopyAtom } from './restore-sources';

const LOGGED_ROW = '2027-01-02,t----,-,,0,0,-';
const monthAtom = journalMonths.getRecordAtom('2027-01');

const createPhrase = (id: string) => ({ id, text: id, target: 33 });

const deleteOriginal = ({ store }) => store.set(personalEntries.getRecordAtom('entry-0'), undefined);

/** Creates two devices that agree on the entry "Original", two phrases and one logged prayer. */
async function createDevicePair() {
  const { account, device } = await createBackedUpDevice();
  device.store.set(storedPhrasesAtom, ['a', 'b'].map(createPhrase));
  device.store.set(monthAtom, [LOGGED_ROW]);
  await device.backUpNow();
  const otherDevice = await createTestDevice({ account });
  await otherDevice.restoreFrom(loadCurrentBackupAtom);
  return { account, device, otherDevice };
}

/** Backs up `otherDevice`, so that `device` finds a conflict, and keeps both. */
async function mergeInto(device, otherDevice) {
  await otherDevice.backUpNow();
  await device.backUpNow();
  await device.store.set(mergeBackupAtom);
}

describe.each([
  ['this device', 'device', 'otherDevice'],
  ['the other device', 'otherDevice', 'device'],
])('what %s has deleted', (_title, deletingName, otherName) => {
  it('stays deleted if it is a record', async () => {
    const devices = await createDevicePair();
    deleteOriginal(devices[deletingName]);
    devices[otherName].addEntry('New');

    await mergeInto(devices.device, devices.otherDevice);

    expect(devices.device.listEntryTexts()).toEqual(['New']);
  });

  it('stays deleted if it is an item of a list', async () => {
    const devices = await createDevicePair();
    devices[deletingName].store.set(storedPhrasesAtom, [createPhrase('a')]);
    devices[otherName].addEntry('New');

    await mergeInto(devices.device, devices.otherDevice);

    expect(devices.device.store.get(storedPhrasesAtom)).toEqual([createPhrase('a')]);
  });

  it('stays deleted if the other one has changed the same list', async () => {
    const devices = await createDevicePair();
    devices[deletingName].store.set(storedPhrasesAtom, [createPhrase('a')]);
    devices[otherName].store.set(storedPhrasesAtom, ['a', 'b', 'c'].map(createPhrase));

    await mergeInto(devices.device, devices.otherDevice);

    expect(devices.device.store.get(storedPhrasesAtom)).toEqual(['a', 'c'].map(createPhrase));
  });

  it('stays deleted if it was the only log of a month that the other one has changed', async () => {
    const devices = await createDevicePair();
    devices[deletingName].store.set(monthAtom, undefined);
    devices[otherName].store.set(monthAtom, [LOGGED_ROW, '2027-01-03,c----,-,,0,0,-']);

    await mergeInto(devices.device, devices.otherDevice);

    expect(devices.device.store.get(monthAtom)).toEqual(['2027-01-03,c----,-,,0,0,-']);
  });

  it('returns if the other one has edited it', async () => {
    const devices = await createDevicePair();
    deleteOriginal(devices[deletingName]);
    devices[otherName].addEntry('Edited', 'entry-0');

    await mergeInto(devices.device, devices.otherDevice);

    expect(devices.device.listEntryTexts()).toEqual(['Edited']);
  });
});

it('keeps a deletion through a merge on each device', async () => {
  const { device, otherDevice } = await createDevicePair();
  deleteOriginal(device);
  otherDevice.addEntry('New');
  await mergeInto(device, otherDevice);

  await mergeInto(otherDevice, device);

  expect(otherDevice.listEntryTexts()).toEqual(['New']);
});

it('keeps a deletion after a device has found its own data in the other one’s backup', async () => {
  const { device, otherDevice } = await createDevicePair();
  device.addEntry('New');
  await mergeInto(otherDevice, device);
  await device.backUpNow();
  deleteOriginal(device);

  await mergeInto(otherDevice, device);

  expect(otherDevice.listEntryTexts()).toEqual(['New']);
});

it('counts each tasbih tap of both devices once through a merge on each', async () => {
  const { device, otherDevice } = await createDevicePair();
  const tallyAtom = tallies.getRecordAtom('a');
  const addTaps = ({ store }, tapCount: number) =>
    store.set(tallyAtom, (tally) => ({
      sessionCount: 0,
      lifetimeCount: (tally?.lifetimeCount ?? 0) + tapCount,
    }));
  addTaps(device, 100);
  addTaps(otherDevice, 33);
  await mergeInto(device, otherDevice);
  addTaps(otherDevice, 7);

  await mergeInto(otherDevice, device);

  expect(otherDevice.store.get(tallyAtom).lifetimeCount).toBe(140);
});

describe('the copies of the common ancestor', () => {
  const listCopyKeys = ({ services }) =>
    [...services.storage.entries.keys()].filter((key) => key.startsWith('backupBase/'));

  it('are only of the current keys that have a merge rule', async () => {
    const { device } = await createDevicePair();
    device.store.set(monthAtom, undefined);

    await device.backUpNow();

    expect(listCopyKeys(device)).toEqual(['backupBase/tasbihPhrases']);
  });

  it('are removed by a sign-out', async () => {
    const { device } = await createDevicePair();

    await device.store.set(signOutAtom);

    expect(listCopyKeys(device)).toEqual([]);
  });

  it.each([
    ['unreadable', '{"version":1,"val'],
    ['outdated', JSON.stringify({ version: 1, value: ['c', 'd'].map(createPhrase) })],
  ])('delete nothing if they are %s', async (_title, text) => {
    const { device, otherDevice } = await createDevicePair();
    device.services.storage.entries.set('backupBase/tasbihPhrases', text);
    device.store.set(storedPhrasesAtom, ['a', 'b', 'c'].map(createPhrase));
    otherDevice.store.set(storedPhrasesAtom, ['a', 'b', 'd'].map(createPhrase));

    await mergeInto(device, otherDevice);

    expect(device.store.get(storedPhrasesAtom)).toEqual(['a', 'b', 'c', 'd'].map(createPhrase));
  });
});

describe('a record that is absent without a deletion', () => {
  it('stays when a device that never had it has replaced the backup', async () => {
    const { account, device } = await createBackedUpDevice();
    const otherDevice = await createTestDevice({ account, storedValues: { tasbihPhrases: [] } });
    await otherDevice.backUpNow(otherDevice.store.get(conflictAtom).etag);

    await mergeInto(device, otherDevice);

    expect(device.listEntryTexts()).toEqual(['Original']);
  });

  it('stays when the other device has restored older data and replaced the backup', async () => {
    const { device, otherDevice } = await createDevicePair();
    await otherDevice.restoreFrom(loadRollbackCopyAtom);
    await otherDevice.backUpNow(otherDevice.store.get(conflictAtom).etag);

    await mergeInto(device, otherDevice);

    expect(device.listEntryTexts()).toEqual(['Original']);
  });

  it('stays when the server has returned to an earlier document', async () => {
    const { account, device } = await createBackedUpDevice();
    const earlierBackups = [...account.backups];
    device.addEntry('New');
    await device.backUpNow();
    account.backups = earlierBackups;

    await device.store.set(mergeBackupAtom);

    expect(device.listEntryTexts()).toEqual(['New', 'Original']);
  });

  it('returns after this device has restored older data', async () => {
    const { device, otherDevice } = await createDevicePair();
    await otherDevice.restoreFrom(loadRollbackCopyAtom);

    await mergeInto(otherDevice, device);

    expect(otherDevice.listEntryTexts()).toEqual(['Original']);
  });

  it('returns after its local text was damaged', async () => {
    const { device, otherDevice } = await createDevicePair();
    device.services.storage.entries.set('data/adhkarEntries/entry-0', '{"version":1,"val');
    const damagedDevice = await device.relaunchApp();

    await mergeInto(damagedDevice, otherDevice);

    expect(damagedDevice.listEntryTexts()).toEqual(['Original']);
  });

  it('stays when its text in the account is damaged', async () => {
    const { account, device } = await createBackedUpDevice();
    const backup = account.backups.at(-1);
    const document = JSON.parse(backup.text);
    document.entries['adhkarEntries/entry-0'].value = 'damaged';
    backup.text = JSON.stringify(document);

    await device.store.set(mergeBackupAtom);

    expect(device.listEntryTexts()).toEqual(['Original']);
  });
});
