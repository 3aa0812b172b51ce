import { createBackupText } from '../../../test/backup-fixtures';
import { createBackedUpDevice, createTestDevice } from '../../../test/create-test-device';
import { conflictAtom } from './backup-state';
import {
  loadBackupFileAtom,
  loadCurrentBackupAtom,
  loadPreviousBackupAtom,
  loadRollbackCopyAtom,
} from './restore-sources';

describe('a lost response to a successful write', () => {
  async function loseWriteResponse() {
    const context = await createBackedUpDevice();
    context.device.addEntry('First');
    context.account.dropsWriteResponses = true;
    await context.device.backUpNow();
    context.account.dropsWriteResponses = false;
    return context;
  }

  it('is no conflict, even after a failed retry and a relaunch', async () => {
    const { account, device, readRemoteText } = await loseWriteResponse();
    device.addEntry('Second');
    account.errorCode = 'unreachable';
    await device.backUpNow();
    account.errorCode = null;

    const relaunchedDevice = await device.relaunchApp();

    expect(relaunchedDevice.getStatus()).toBe('on');
    expect(readRemoteText()).toContain('Second');
  });

  it('is a conflict once another phone has written', async () => {
    const { account, device, readRemoteText } = await loseWriteResponse();
    const otherDevice = await createTestDevice({ account });
    await otherDevice.restoreFrom(loadCurrentBackupAtom);
    otherDevice.addEntry('Other');
    await otherDevice.backUpNow();

    await device.backUpNow();

    expect(device.getStatus()).toBe('paused');
    expect(readRemoteText()).toContain('Other');
  });
});

describe('the remote backup is not overwritten', () => {
  async function expectPausedBackup(device, expectedRemoteText = 'Original') {
    device.addEntry('Local');
    await device.runBackgroundTaskAfter(24);
    await device.backUpNow();

    expect(device.getStatus()).toBe('paused');
    expect(device.services.backupStore.backups.at(-1).text).toContain(expectedRemoteText);
    expect(device.listEntryTexts()).toContain('Local');
  }

  it('after a reinstall with a surviving token', async () => {
    const { device } = await createBackedUpDevice();

    await expectPausedBackup(await device.relaunchApp(new Map()));
  });

  it('after a second phone has written', async () => {
    const { account, device } = await createBackedUpDevice();
    const secondDevice = await createTestDevice({ account });
    await secondDevice.restoreFrom(loadCurrentBackupAtom);
    secondDevice.addEntry('Second phone');
    await secondDevice.backUpNow();

    await expectPausedBackup(device, 'Second phone');
  });

  it('after a record has failed to load', async () => {
    const { device } = await createBackedUpDevice();
    device.services.storage.entries.set('data/adhkarEntries/entry-0', '{"version":1,"val');

    await expectPausedBackup(await device.relaunchApp());
  });

  it('after a value failed to load in an earlier launch and was written again', async () => {
    const { device } = await createBackedUpDevice();
    const validText = device.services.storage.entries.get('data/prayerSettings');
    device.services.storage.entries.set('data/prayerSettings', '');
    const damagedDevice = await device.relaunchApp();
    damagedDevice.services.storage.entries.set('data/prayerSettings', validText);

    await expectPausedBackup(await damagedDevice.relaunchApp());
  });

  it('after a restore is undone', async () => {
    const { account } = await createBackedUpDevice();
    const newDevice = await createTestDevice({ account });
    await newDevice.restoreFrom(loadCurrentBackupAtom);
    await newDevice.restoreFrom(loadRollbackCopyAtom);

    await expectPausedBackup(newDevice);
  });

  it('after a file is imported', async () => {
    const { device } = await createBackedUpDevice();
    device.services.backupFiles.pickedText = createBackupText({});
    await device.restoreFrom(loadBackupFileAtom);

    await expectPausedBackup(device);
  });
});

describe('replacing a conflicting backup', () => {
  it('has the status "on" after it replaces the remote backup', async () => {
    const { account } = await createBackedUpDevice();
    const newDevice = await createTestDevice({ account });
    await newDevice.backUpNow(newDevice.store.get(conflictAtom).etag);

    expect(newDevice.getStatus()).toBe('on');
  });

  it('keeps the replaced one as the previous backup', async () => {
    const { account } = await createBackedUpDevice();
    const newDevice = await createTestDevice({ account });
    await newDevice.backUpNow(newDevice.store.get(conflictAtom).etag);

    await newDevice.restoreFrom(loadPreviousBackupAtom, 0);

    expect(newDevice.listEntryTexts()).toEqual(['Original']);
  });

  it('keeps the replaced one through later backups after a reinstall with a surviving token', async () => {
    const device = await (await createBackedUpDevice()).device.relaunchApp(new Map());
    await device.backUpNow(device.store.get(conflictAtom).etag);
    device.addEntry('Added');
    await device.runBackgroundTaskAfter(24);

    await device.restoreFrom(loadPreviousBackupAtom, 0);

    expect(device.listEntryTexts()).toEqual(['Original']);
  });

  it('asks again if the backup has changed since it was shown', async () => {
    const { account, device } = await createBackedUpDevice();
    const newDevice = await createTestDevice({ account });
    device.addEntry('Added');
    await device.backUpNow();

    await newDevice.backUpNow(newDevice.store.get(conflictAtom).etag);

    expect(newDevice.store.get(conflictAtom).summary.itemCounts.adhkarEntries).toBe(2);
  });
});
