import { screen } from '@testing-library/react-native';

import { createBackupText, createRemoteBackups, SESSION, USER_VALUES } from '../backup-fixtures';
import { enterCode, renderSignedIn, requestCode, VALID_CODE } from '../backup-screens';
import { pressButton, relaunchApp, renderApp, runAndSettle } from '../render-app';

describe('"Restore a backup" at first launch', () => {
  async function signInAtFirstLaunch(...remoteTexts: string[]) {
    const app = await renderApp({
      isFirstLaunch: true,
      fakes: { backupStore: createRemoteBackups(...remoteTexts) },
    });
    await pressButton('Restore a backup');
    await requestCode();
    await enterCode(VALID_CODE);
    return app;
  }

  it('says that an account has no backup, and uploads none', async () => {
    const { services } = await signInAtFirstLaunch();

    expect(screen.getByText('This account has no backup yet')).toBeOnTheScreen();
    expect(services.backupStore.backups).toEqual([]);
  });

  it('continues to the first step that the backup does not answer', async () => {
    await signInAtFirstLaunch(createBackupText({ manualLocation: USER_VALUES.savedCities[0] }));

    await pressButton('Restore this backup');
    await pressButton('Restore to this phone');

    expect(screen.getByText('Hear the adhan on time')).toBeOnTheScreen();
  });
});

describe('a mailed code', () => {
  async function openCodeScreen() {
    const { services } = await renderApp({ link: 'backup' });
    await requestCode();
    return services;
  }

  it('can be entered after the app restarts', async () => {
    const { services } = await relaunchApp(await openCodeScreen());

    await enterCode(VALID_CODE);

    expect(services.sessionStore.session.email).toBe(SESSION.email);
  });

  it('does not reopen its screen once it has expired', async () => {
    await relaunchApp(await openCodeScreen(), { now: '2027-01-09T14:20:00Z' });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('does not reopen a screen that the user has left', async () => {
    const services = await openCodeScreen();
    await pressButton('Back');

    await relaunchApp(services);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('can be entered when the server refuses to mail another', async () => {
    const { clock, backupAccount } = await openCodeScreen();
    await pressButton('Back');
    await runAndSettle(() => clock.advanceBy(120_000));
    backupAccount.errorCode = 'rateLimited';

    await pressButton('Send code');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  it('replaces two typed digits when it is pasted', async () => {
    const services = await openCodeScreen();
    await enterCode('12');

    await enterCode(`12${VALID_CODE}`);

    expect(services.sessionStore.session.email).toBe(SESSION.email);
  });
});

it('revokes a token that was signed out offline once the connection returns', async () => {
  const { services } = await renderSignedIn({
    network: { isConnected: false },
    backupAccount: { errorCode: 'unreachable' },
  });
  await pressButton(/^Sign out/);
  await pressButton('Sign out of this phone');
  services.backupAccount.errorCode = null;

  await runAndSettle(() => services.network.setOnline(true));

  expect(services.backupAccount.revokedTokens).toEqual([SESSION.token]);
});
