import { createBackedUpDevice, createTestDevice } from '../../../test/create-test-device';
import { personalEntries } from '../adhkar/records';
import { storedPhrasesAtom } from '../tasbih/phrases';
import { conflictAtom } from './backup-state';
import { mergeBackupAtom } from './merge-backup';
import { loadCurrentBackupAtom, loadRollbackCopyAtom } from './restore-sources';

const createPhrase = (id: string) => ({ id, text: id, target: 33 });

const deleteOriginal = ({ store }) => store.set(personalEntries.getRecordAtom('entry-0'), undefined);

/** Creates two devices that agree on the entry "Original" and two phrases. */
async function createDevicePair() {
  const { account, device } = await createBackedUpDevice();
  device.store.set(storedPhrasesAtom, ['a', 'b'].map(createPhrase));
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
