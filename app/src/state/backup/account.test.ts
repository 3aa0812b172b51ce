import { createBackedUpDevice } from '../../../test/create-test-device';
import { signOutAtom } from './account';
import { backupErrorAtom, syncStateAtom } from './backup-state';

describe('signOutAtom', () => {
  it('clears the ETag, also of an upload in progress', async () => {
    const { device } = await createBackedUpDevice();
    device.addEntry('Added');

    await Promise.all([device.backUpNow(), device.store.set(signOutAtom)]);

    expect(device.store.get(syncStateAtom).etag).toBeNull();
  });

  it('reports no error for a backup that starts during it', async () => {
    const { device } = await createBackedUpDevice();

    await Promise.all([device.store.set(signOutAtom), device.backUpNow()]);

    expect(device.store.get(backupErrorAtom)).toBeNull();
  });

  it('removes the token while the server is unreachable', async () => {
    const { device } = await createBackedUpDevice();
    device.services.backupAccount.errorCode = 'unreachable';

    await device.store.set(signOutAtom);

    expect(device.services.sessionStore.session).toBeNull();
  });
});

describe('a token signed out offline', () => {
  async function signOutOffline() {
    const { device } = await createBackedUpDevice();
    const { token } = device.services.sessionStore.session;
    device.services.backupAccount.errorCode = 'unreachable';
    await device.store.set(signOutAtom);
    return { device, token };
  }

  it('is revoked by a later launch', async () => {
    const { device, token } = await signOutOffline();

    const { services } = await device.relaunchApp();

    expect(services.backupAccount.revokedTokens).toEqual([token]);
  });

  it.each([null, 'notSignedIn'])(
    'leaves secure storage once the server answers with errorCode %s',
    async (errorCode) => {
      const { device } = await signOutOffline();
      device.services.backupAccount.errorCode = errorCode;

      await device.runBackgroundTaskAfter(1);

      expect(device.services.sessionStore.signedOutTokens).toEqual([]);
    },
  );
});

describe('a rejected token', () => {
  async function backUpWithRejectedToken() {
    const { account, device } = await createBackedUpDevice();
    account.errorCode = 'notSignedIn';
    await device.backUpNow();
    return device;
  }

  it('is removed from secure storage', async () => {
    const device = await backUpWithRejectedToken();

    expect(device.services.sessionStore.session).toBeNull();
  });

  it('leaves the local data unchanged', async () => {
    const device = await backUpWithRejectedToken();

    expect(device.listEntryTexts()).toEqual(['Original']);
  });
});
