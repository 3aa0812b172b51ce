import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createBackupText } from '../../../test/backup-fixtures';
import { createAccount, launchPhone } from '../../../test/backup-phone';
import { signOutAtom } from './account';
import { backupErrorAtom, conflictAtom, syncStateAtom } from './backup-state';
import {
  loadBackupFileAtom,
  loadCurrentBackupAtom,
  loadPreviousBackupAtom,
  loadRollbackCopyAtom,
} from './restore-sources';

/** Launches a phone whose one entry, "Original", is backed up. */
async function launchBackedUpPhone() {
  const account = createAccount();
  const phone = await launchPhone({ account, storedValues: createEntryValues([{ text: 'Original' }]) });
  return { account, phone, readRemoteText: () => account.backups.at(-1).text };
}

describe('the automatic backup', () => {
  it('runs at once for an account without a backup', async () => {
    const { readRemoteText } = await launchBackedUpPhone();

    expect(readRemoteText()).toContain('Original');
  });

  it.each([
    [23, false],
    [24, true],
    [-48, true],
  ])('after %d hours, uploads a change: %s', async (hourCount, isUploaded) => {
    const { phone, readRemoteText } = await launchBackedUpPhone();
    phone.addEntry('Added');

    await phone.runBackgroundTaskAfter(hourCount);

    expect(readRemoteText().includes('Added')).toBe(isUploaded);
  });

  it('sends no request for unchanged data, even after a relaunch', async () => {
    const { account, phone } = await launchBackedUpPhone();
    account.errorCode = 'unreachable';
    const relaunchedPhone = await phone.relaunchApp();

    await relaunchedPhone.runBackgroundTaskAfter(48);

    expect(relaunchedPhone.getStatus()).toBe('on');
  });

  it('uploads at the first refresh after a database outage', async () => {
    const { account, phone, readRemoteText } = await launchBackedUpPhone();
    phone.addEntry('Added');
    account.errorCode = 'serverUnavailable';
    await phone.runBackgroundTaskAfter(24);
    expect(phone.getStatus()).toBe('failed');

    account.errorCode = null;
    await phone.runBackgroundTaskAfter(1);

    expect(readRemoteText()).toContain('Added');
  });

  it('reads the session again after secure storage was locked', async () => {
    const phone = await launchPhone({
      account: createAccount(),
      fakes: { sessionStore: { isLocked: true } },
    });
    phone.services.sessionStore.isLocked = false;

    await phone.runBackgroundTaskAfter(1);

    expect(phone.getStatus()).toBe('on');
  });
});

describe('backUpNowAtom', () => {
  it('keeps the previous backup when the data has not changed', async () => {
    const { account, phone } = await launchBackedUpPhone();
    phone.addEntry('Added');

    await phone.backUpNow();
    await phone.backUpNow();

    expect(account.backups[0].text).not.toContain('Added');
  });

  it('includes a change made during an upload in the next one', async () => {
    const { account, phone, readRemoteText } = await launchBackedUpPhone();
    const writeBackup = account.writeBackup.bind(account);
    jest.spyOn(account, 'writeBackup').mockImplementationOnce((...parameters) => {
      phone.addEntry('During');
      return writeBackup(...parameters);
    });
    phone.addEntry('Before');
    await phone.backUpNow();

    await phone.runBackgroundTaskAfter(24);

    expect(readRemoteText()).toContain('During');
  });

  it('signs out and keeps the local data when the token is rejected', async () => {
    const { account, phone } = await launchBackedUpPhone();
    account.errorCode = 'notSignedIn';

    await phone.backUpNow();

    expect(phone.services.sessionStore.session).toBeNull();
    expect(phone.listEntryTexts()).toEqual(['Original']);
  });
});

describe('a lost response to a successful write', () => {
  async function loseWriteResponse() {
    const context = await launchBackedUpPhone();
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
    const otherPhone = await launchPhone({ account });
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
    const { phone } = await launchBackedUpPhone();

    await expectPausedBackup(await phone.relaunchApp(new Map()));
  });

  it('after a second phone has written', async () => {
    const { account, phone } = await launchBackedUpPhone();
    const secondPhone = await launchPhone({ account });
    await secondPhone.restoreFrom(loadCurrentBackupAtom);
    secondPhone.addEntry('Second phone');
    await secondPhone.backUpNow();

    await expectPausedBackup(phone, 'Second phone');
  });

  it('after a record has failed to load', async () => {
    const { phone } = await launchBackedUpPhone();
    phone.services.storage.entries.set('data/adhkarEntries/entry-0', '{"version":1,"val');

    await expectPausedBackup(await phone.relaunchApp());
  });

  it('after a value failed to load in an earlier launch and was written again', async () => {
    const { phone } = await launchBackedUpPhone();
    const validText = phone.services.storage.entries.get('data/prayerSettings');
    phone.services.storage.entries.set('data/prayerSettings', '');
    const damagedPhone = await phone.relaunchApp();
    damagedPhone.services.storage.entries.set('data/prayerSettings', validText);

    await expectPausedBackup(await damagedPhone.relaunchApp());
  });

  it('after a restore is undone', async () => {
    const { account } = await launchBackedUpPhone();
    const newPhone = await launchPhone({ account });
    await newPhone.restoreFrom(loadCurrentBackupAtom);
    await newPhone.restoreFrom(loadRollbackCopyAtom);

    await expectPausedBackup(newPhone);
  });

  it('after a file is imported', async () => {
    const { phone } = await launchBackedUpPhone();
    phone.services.backupFiles.pickedText = createBackupText({});
    await phone.restoreFrom(loadBackupFileAtom);

    await expectPausedBackup(phone);
  });
});

describe('replacing a conflicting backup', () => {
  it('keeps the replaced one as the previous backup', async () => {
    const { account } = await launchBackedUpPhone();
    const newPhone = await launchPhone({ account });
    await newPhone.backUpNow(newPhone.store.get(conflictAtom).etag);
    expect(newPhone.getStatus()).toBe('on');

    await newPhone.restoreFrom(loadPreviousBackupAtom, 0);

    expect(newPhone.listEntryTexts()).toEqual(['Original']);
  });

  it('keeps the replaced one through later backups after a reinstall with a surviving token', async () => {
    const phone = await (await launchBackedUpPhone()).phone.relaunchApp(new Map());
    await phone.backUpNow(phone.store.get(conflictAtom).etag);
    phone.addEntry('Added');
    await phone.runBackgroundTaskAfter(24);

    await phone.restoreFrom(loadPreviousBackupAtom, 0);

    expect(phone.listEntryTexts()).toEqual(['Original']);
  });

  it('asks again if the backup has changed since it was shown', async () => {
    const { account, phone } = await launchBackedUpPhone();
    const newPhone = await launchPhone({ account });
    phone.addEntry('Added');
    await phone.backUpNow();

    await newPhone.backUpNow(newPhone.store.get(conflictAtom).etag);

    expect(newPhone.store.get(conflictAtom).summary.itemCounts.adhkar).toBe(2);
  });
});

describe('signOutAtom', () => {
  it('clears the ETag, also of an upload in progress', async () => {
    const { phone } = await launchBackedUpPhone();
    phone.addEntry('Added');

    await Promise.all([phone.backUpNow(), phone.store.set(signOutAtom)]);

    expect(phone.store.get(syncStateAtom).etag).toBeNull();
    expect(phone.store.get(backupErrorAtom)).toBeNull();
  });

  it('removes the token while the server is unreachable', async () => {
    const { phone } = await launchBackedUpPhone();
    phone.services.backupAccount.errorCode = 'unreachable';

    await phone.store.set(signOutAtom);

    expect(phone.services.sessionStore.session).toBeNull();
  });
});
