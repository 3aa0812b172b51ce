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
    context.phone.addEntry('First');
    context.account.dropsWriteResponses = true;
    await context.phone.backUpNow();
    context.account.dropsWriteResponses = false;
    return context;
  }

  it('is no conflict, even after a failed retry and a relaunch', async () => {
    const { account, phone, readRemoteText } = await loseWriteResponse();
    phone.addEntry('Second');
    account.errorCode = 'unreachable';
    await phone.backUpNow();
    account.errorCode = null;

    const relaunchedPhone = await phone.relaunchApp();

    expect(relaunchedPhone.getStatus()).toBe('on');
    expect(readRemoteText()).toContain('Second');
  });

  it('is a conflict once another phone has written', async () => {
    const { account, phone, readRemoteText } = await loseWriteResponse();
    const otherPhone = await createTestDevice({ account });
    await otherPhone.restoreFrom(loadCurrentBackupAtom);
    otherPhone.addEntry('Other');
    await otherPhone.backUpNow();

    await phone.backUpNow();

    expect(phone.getStatus()).toBe('paused');
    expect(readRemoteText()).toContain('Other');
  });
});

describe('the remote backup is not overwritten', () => {
  async function expectPausedBackup(phone, expectedRemoteText = 'Original') {
    phone.addEntry('Local');
    await phone.runBackgroundTaskAfter(24);
    await phone.backUpNow();

    expect(phone.getStatus()).toBe('paused');
    expect(phone.services.backupStore.backups.at(-1).text).toContain(expectedRemoteText);
    expect(phone.listEntryTexts()).toContain('Local');
  }

  it('after a reinstall with a surviving token', async () => {
    const { phone } = await createBackedUpDevice();

    await expectPausedBackup(await phone.relaunchApp(new Map()));
  });

  it('after a second phone has written', async () => {
    const { account, phone } = await createBackedUpDevice();
    const secondPhone = await createTestDevice({ account });
    await secondPhone.restoreFrom(loadCurrentBackupAtom);
    secondPhone.addEntry('Second phone');
    await secondPhone.backUpNow();

    await expectPausedBackup(phone, 'Second phone');
  });

  it('after a record has failed to load', async () => {
    const { phone } = await createBackedUpDevice();
    phone.services.storage.entries.set('data/adhkarEntries/entry-0', '{"version":1,"val');

    await expectPausedBackup(await phone.relaunchApp());
  });

  it('after a value failed to load in an earlier launch and was written again', async () => {
    const { phone } = await createBackedUpDevice();
    const validText = phone.services.storage.entries.get('data/prayerSettings');
    phone.services.storage.entries.set('data/prayerSettings', '');
    const damagedPhone = await phone.relaunchApp();
    damagedPhone.services.storage.entries.set('data/prayerSettings', validText);

    await expectPausedBackup(await damagedPhone.relaunchApp());
  });

  it('after a restore is undone', async () => {
    const { account } = await createBackedUpDevice();
    const newPhone = await createTestDevice({ account });
    await newPhone.restoreFrom(loadCurrentBackupAtom);
    await newPhone.restoreFrom(loadRollbackCopyAtom);

    await expectPausedBackup(newPhone);
  });

  it('after a file is imported', async () => {
    const { phone } = await createBackedUpDevice();
    phone.services.backupFiles.pickedText = createBackupText({});
    await phone.restoreFrom(loadBackupFileAtom);

    await expectPausedBackup(phone);
  });
});

describe('replacing a conflicting backup', () => {
  it('has the status "on" after it replaces the remote backup', async () => {
    const { account } = await createBackedUpDevice();
    const newPhone = await createTestDevice({ account });
    await newPhone.backUpNow(newPhone.store.get(conflictAtom).etag);

    expect(newPhone.getStatus()).toBe('on');
  });

  it('keeps the replaced one as the previous backup', async () => {
    const { account } = await createBackedUpDevice();
    const newPhone = await createTestDevice({ account });
    await newPhone.backUpNow(newPhone.store.get(conflictAtom).etag);

    await newPhone.restoreFrom(loadPreviousBackupAtom, 0);

    expect(newPhone.listEntryTexts()).toEqual(['Original']);
  });

  it('keeps the replaced one through later backups after a reinstall with a surviving token', async () => {
    const phone = await (await createBackedUpDevice()).phone.relaunchApp(new Map());
    await phone.backUpNow(phone.store.get(conflictAtom).etag);
    phone.addEntry('Added');
    await phone.runBackgroundTaskAfter(24);

    await phone.restoreFrom(loadPreviousBackupAtom, 0);

    expect(phone.listEntryTexts()).toEqual(['Original']);
  });

  it('asks again if the backup has changed since it was shown', async () => {
    const { account, phone } = await createBackedUpDevice();
    const newPhone = await createTestDevice({ account });
    phone.addEntry('Added');
    await phone.backUpNow();

    await newPhone.backUpNow(newPhone.store.get(conflictAtom).etag);

    expect(newPhone.store.get(conflictAtom).summary.itemCounts.adhkarEntries).toBe(2);
  });
});
