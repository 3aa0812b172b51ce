import { fireEvent, screen } from '@testing-library/react-native';

import { createStoredReminders } from '../../../dev/fakes/alert/alert-scenarios';
import { createEntryValues } from '../adhkar-fixtures';
import { createBackupText, createRemoteBackups, USER_VALUES } from '../backup-fixtures';
import { renderSignedIn } from '../backup-screens';
import { createAccount, createBackedUpDevice, createTestDevice } from '../create-test-device';
import { pressButton, relaunchApp, renderApp, runAndSettle } from '../render-app';

const LOCAL_VALUES = {
  'adhkarEntries/local': Object.values(createEntryValues([{ text: 'Local entry' }]))[0],
  ...createStoredReminders({ Charity: {} }),
  quranBookmarks: [{ surah: 36, ayah: 1 }],
};

async function restoreBackup(rowName: string | RegExp) {
  await pressButton(rowName);
  await pressButton('Restore to this phone');
}

async function importFile(pickedText: string) {
  const app = await renderApp({ link: 'backup', fakes: { backupFiles: { pickedText } } });
  await pressButton('Import from a file');
  return app;
}

/** Relaunches a test device with its screens. */
async function renderDevice({ services: { storage, backupStore, clock } }, link = 'backup') {
  await runAndSettle();
  return renderSignedIn(
    { storage: { entries: new Map(storage.entries) }, backupStore },
    { link, now: clock.getNow().toISOString() },
  );
}

describe('a restore', () => {
  it('leaves a dhikr recoverable after a second restore and an undo', async () => {
    const { device } = await createBackedUpDevice();
    device.addEntry('Backed up');
    await device.backUpNow();
    device.addEntry('Added');
    const { services } = await renderDevice(device);
    await restoreBackup('Restore the latest backup');
    await restoreBackup('Restore the previous backup');
    await restoreBackup(/^Undo the last restore/);

    await fireEvent.press(screen.getAllByRole('button', { name: /^Before an earlier restore/ }).at(-1));
    await pressButton('Restore to this phone');

    expect(services.storage.entries.has('data/adhkarEntries/Added')).toBe(true);
  });

  it('of a previous backup leaves a day-old latest backup in the account', async () => {
    const { device } = await createBackedUpDevice();
    device.addEntry('Latest');
    await device.backUpNow();
    await device.runBackgroundTaskAfter(25);
    const { services } = await renderDevice(device);

    await restoreBackup('Restore the previous backup');

    expect(services.storage.entries.has('data/adhkarEntries/Latest')).toBe(false);
    expect(services.backupStore.backups.at(-1).text).toContain('Latest');
  });
});

describe('an imported file', () => {
  const createKhatmahText = (startDate: string) =>
    createBackupText({ ...USER_VALUES, khatmahPlan: { ...USER_VALUES.khatmahPlan, startDate } });

  it.each([
    ['a khatmah of the year 0027', createKhatmahText('0027-01-03'), 'Khatmah pages'],
    ['a khatmah of the year 9999', createKhatmahText('9999-12-31'), 'Khatmah pages'],
    [
      'a reminder under another ID',
      createBackupText({ 'reminders/other': USER_VALUES['reminders/kahf'] }),
      'Reminders',
    ],
  ])('reports %s as a damaged item', async (_description, text, expectedName) => {
    await importFile(text);

    expect(screen.getByText(/^1 item in this backup is damaged/)).toBeOnTheScreen();
    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  it('that is a picture is refused as not a backup', async () => {
    const bytes = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
    const pickFile = async () => ({ byteCount: bytes.length, readBytes: async () => bytes });
    await renderApp({ link: 'backup', fakes: { backupFiles: { pickFile } } });

    await pressButton('Import from a file');

    expect(screen.getByRole('alert')).toHaveTextContent(/This is not a Remembrance backup/);
  });

  it('with a damaged khatmah leaves the next launch its adhans', async () => {
    const app = await importFile(createKhatmahText('0027-01-03'));
    await pressButton('Restore to this phone');

    const { services } = await relaunchApp(app.services);

    expect(services.logger.errors).toEqual([]);
    expect(services.notifications.listPending()).not.toHaveLength(0);
  });

  it.each([
    ['10,000 nesting levels', () => '['.repeat(10_000) + ']'.repeat(10_000), /nested too deeply/],
    [
      '20,000 adhkar',
      () => createBackupText(createEntryValues(Array(20_000).fill({}))),
      /more items than the app can hold in “My Adhkar”/,
    ],
  ])('with %s is refused for that cause', async (_description, createText, expectedMessage) => {
    await importFile(createText());

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('truncated prayer settings', () => {
  async function renderWithTruncatedSettings() {
    const device = await createTestDevice({
      account: createAccount(),
      prayerSettings: { offsets: { asr: 5 } },
    });
    const originalText = device.services.storage.entries.get('data/prayerSettings');
    device.services.storage.entries.set('data/prayerSettings', originalText.slice(0, 40));
    const { services } = await renderDevice(device, '');
    return { services, originalText };
  }

  it('are reported on Home', async () => {
    await renderWithTruncatedSettings();

    expect(await screen.findByText('Your prayer settings were reset')).toBeOnTheScreen();
  });

  it('are restored from the backup that Home offers', async () => {
    const { services, originalText } = await renderWithTruncatedSettings();

    await pressButton('Restore from a backup');
    await restoreBackup('Restore the latest backup');

    expect(services.storage.entries.get('data/prayerSettings')).toBe(originalText);
  });
});

describe('two phones', () => {
  it('make Home say that backup is paused, even after an offline relaunch', async () => {
    const { account, device } = await createBackedUpDevice();
    account.backups = createRemoteBackups(createBackupText()).backups;
    device.addEntry('Added');
    await device.runBackgroundTaskAfter(10 * 24);
    account.errorCode = 'unreachable';

    await renderDevice(device, '');

    expect(screen.getByText('Backup is paused')).toBeOnTheScreen();
  });

  it('have the adhkar, bookmarks and reminders of both after "Keep both"', async () => {
    const { services } = await renderSignedIn(
      { backupStore: createRemoteBackups(createBackupText()) },
      { storedValues: LOCAL_VALUES },
    );

    await pressButton('Keep both');

    const { entries } = JSON.parse(services.backupStore.backups.at(-1).text);
    expect(Object.keys(entries)).toEqual(
      expect.arrayContaining(Object.keys({ ...LOCAL_VALUES, ...USER_VALUES })),
    );
    expect(entries.quranBookmarks.value).toMatchObject([
      ...LOCAL_VALUES.quranBookmarks,
      ...USER_VALUES.quranBookmarks,
    ]);
  });

  it('with identical data ask nothing', async () => {
    const account = createAccount();
    await createTestDevice({ account, storedValues: USER_VALUES });

    await renderSignedIn({ backupStore: account }, { storedValues: USER_VALUES });

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  });
});

describe('a server that hangs', () => {
  const renderHangingBackup = () =>
    renderSignedIn({ backupStore: { isHanging: true }, backupFiles: { pickedText: createBackupText() } });

  it('lets the backup be canceled', async () => {
    await renderHangingBackup();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not delay a restore from a file', async () => {
    const { services } = await renderHangingBackup();
    await runAndSettle(
      () => void fireEvent.press(screen.getByRole('button', { name: 'Restore the latest backup' })),
    );

    await restoreBackup('Import from a file');

    expect(services.toast.messages).toEqual(['Restored']);
  });

  it('leaves no error once a backup succeeds', async () => {
    const { services } = await renderSignedIn({ backupStore: { errorCode: 'unreachable' } });
    await pressButton('Restore the latest backup');
    services.backupStore.errorCode = null;

    await pressButton('Back up now');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
