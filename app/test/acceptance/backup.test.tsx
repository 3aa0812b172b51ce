import { screen } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createBackupText, createRemoteBackups, SESSION, USER_VALUES } from '../backup-fixtures';
import { enterCode, renderSignedIn, requestCode, VALID_CODE } from '../backup-screens';
import { createFileBackupStore } from '../file-backup-store';
import { openTab, pressButton, renderApp, runAndSettle } from '../render-app';

const directory = mkdtempSync(path.join(tmpdir(), 'remembrance-backup-'));
afterAll(() => rmSync(directory, { recursive: true }));

describe('a backup', () => {
  it('restores every kind of record after the app is deleted and reinstalled', async () => {
    const serviceOverrides = { backupStore: createFileBackupStore(path.join(directory, 'backups.json')) };
    await renderApp({ link: 'backup', storedValues: USER_VALUES, serviceOverrides });
    await requestCode();
    await enterCode(VALID_CODE);
    await pressButton('Back up now');
    await screen.unmount();

    const { services } = await renderApp({ link: 'backup', serviceOverrides });
    await requestCode();
    await enterCode(VALID_CODE);
    await pressButton('Restore this backup');
    await pressButton('Restore to this phone');

    for (const [key, value] of Object.entries(USER_VALUES)) {
      expect(JSON.parse(services.storage.entries.get(`data/${key}`)).value).toEqual(value);
    }
  });

  it('shows restored records without a relaunch', async () => {
    await renderSignedIn({ backupStore: createRemoteBackups(createBackupText()) });
    await pressButton('Restore this backup');
    await pressButton('Restore to this phone');

    await pressButton('Back');
    await openTab('Adhkar');
    await pressButton(/^My Adhkar/);

    expect(await screen.findByText('Test entry')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('explains an incomplete address', async () => {
    await renderApp({ link: 'backup' });

    await requestCode('name@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a full email address/);
  });

  it('says how long a rate limit lasts', async () => {
    await renderApp({
      link: 'backup',
      fakes: { backupAccount: { errorCode: 'rateLimited', retryAfterSeconds: 7190 } },
    });

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent('Too many tries. Try again in 2 hours.');
  });

  it('explains a wrong code', async () => {
    await renderApp({ link: 'backup' });
    await requestCode();

    await enterCode('11111111');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is not right/);
  });

  it('accepts a pasted code with Arabic-Indic digits and a space after a wrong code', async () => {
    await renderApp({ link: 'backup' });
    await requestCode();
    await enterCode('11111111');

    await enterCode('٤٠٧١ ٨٢٦٥');

    expect(screen.getByText('Today, 4:09 PM')).toBeOnTheScreen();
  });

  it('counts down to a new code', async () => {
    await renderApp({ link: 'backup' });

    await requestCode();

    expect(screen.getByText('Send a new code in 1:00')).toBeOnTheScreen();
  });

  it('offers a new code one minute after the last', async () => {
    const { services } = await renderApp({ link: 'backup' });
    await requestCode();

    await runAndSettle(() => services.clock.advanceBy(60_000));
    await pressButton('Send a new code');

    expect(services.backupAccount.codeRequests).toHaveLength(2);
  });

  it('explains an expired code', async () => {
    await renderApp({ link: 'backup', fakes: { backupAccount: { isCodeExpired: true } } });
    await requestCode();

    await enterCode(VALID_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(/This code has expired/);
  });
});

describe('a conflicting backup', () => {
  it('is shown with its date and contents', async () => {
    await renderSignedIn({ backupStore: createRemoteBackups(createBackupText()) });

    expect(screen.getByText('Yesterday, 9:40 PM')).toBeOnTheScreen();
    for (const item of [
      'My Adhkar: 3',
      'Reminders: 2',
      'Tasbih total: 14,250',
      'Bookmarks: 2',
      'Khatmah pages: 120',
      'Liked cards: 1',
      'Saved cities: 1',
    ]) {
      expect(screen.getByLabelText(`${item} in the backup, 0 on this phone`)).toBeOnTheScreen();
    }
  });

  it('is replaced after a confirmation', async () => {
    const { services } = await renderSignedIn({ backupStore: createRemoteBackups(createBackupText()) });

    await pressButton('Keep this phone’s data');
    await pressButton('Replace backup');

    expect(services.backupStore.backups.at(-1).text).not.toContain('Test entry');
  });

  it('can be restored as the previous backup after it is replaced', async () => {
    const { services } = await renderSignedIn({ backupStore: createRemoteBackups(createBackupText()) });
    await pressButton('Keep this phone’s data');
    await pressButton('Replace backup');

    await pressButton('Restore the previous backup');
    await pressButton('Restore to this phone');

    expect(services.storage.entries.get('data/adhkarEntries/entry-0')).toContain('Test entry');
  });

  it('can be neither restored nor replaced if a newer app made it', async () => {
    await renderSignedIn({ backupStore: createRemoteBackups(createBackupText({}, { schemaVersion: 999 })) });

    expect(screen.getByText(/made by a newer version of the app/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Restore|Keep) this/ })).toBeNull();
  });
});

describe('the list of previous backups', () => {
  async function openList() {
    const texts = [createBackupText({}), createBackupText(), createBackupText({})];
    await renderSignedIn({ backupStore: createRemoteBackups(...texts) });
    await pressButton('Restore the previous backup');
  }

  it('starts with the latest', async () => {
    await openList();

    expect(screen.getAllByRole('button', { name: /January 2027/ })[0]).toHaveTextContent(/^7 January/);
  });

  it('opens the backup of the chosen date', async () => {
    await openList();

    await pressButton(/^7 January/);

    expect(screen.getByLabelText(/^My Adhkar: 3 in the backup/)).toBeOnTheScreen();
  });
});

describe('Backup unavailable', () => {
  it.each([
    ['unreachable', false, /You are offline/],
    ['unreachable', true, /could not be reached/],
    ['tooLarge', true, /larger than a backup allows/],
    ['notSignedIn', true, /no longer signed in/],
  ])('names the cause of %s with isConnected=%s', async (errorCode, isConnected, cause) => {
    await renderSignedIn({ backupStore: { errorCode }, network: { isConnected } });

    expect(screen.getByRole('alert', { name: /^Backup unavailable/ })).toHaveTextContent(cause);
  });
});

describe('the account', () => {
  it('revokes the token and keeps the backup on sign-out', async () => {
    const { services } = await renderSignedIn();

    await pressButton(/^Sign out/);
    await pressButton('Sign out of this phone');

    expect(services.backupAccount.revokedTokens).toEqual([SESSION.token]);
    expect(services.backupStore.backups).toHaveLength(1);
  });

  it('is deleted after a confirmation', async () => {
    const { services } = await renderSignedIn();

    await pressButton('Delete account');
    await pressButton('Delete account and backups');

    expect(services.backupStore.backups).toEqual([]);
    expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  });

  it('stays signed in when the deletion fails', async () => {
    const { services } = await renderSignedIn({ backupAccount: { errorCode: 'unreachable' } });

    await pressButton('Delete account');
    await pressButton('Delete account and backups');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);
    expect(services.sessionStore.session).toEqual(SESSION);
  });
});

describe('a backup file', () => {
  it('is exported without an account', async () => {
    const { services } = await renderApp({ link: 'backup', storedValues: USER_VALUES });

    await pressButton('Export to a file');

    expect(services.backupFiles.sharedFiles).toEqual([
      { fileName: 'remembrance-backup-2027-01-09.json', text: expect.stringContaining('Test entry') },
    ]);
  });

  it('is not restored on a full phone', async () => {
    await renderApp({
      link: 'backup',
      fakes: { backupFiles: { pickedText: createBackupText() }, storage: { isFull: true } },
    });

    await pressButton('Import from a file');
    await pressButton('Restore to this phone');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  });
});
