import { createBackedUpDevice } from '../../../test/create-test-device';
import { signOutAtom } from './account';
import { backupErrorAtom, syncStateAtom } from './backup-state';

describe('signOutAtom', () => {
  it('clears the ETag, also of an upload in progress', async () => {
    const { phone } = await createBackedUpDevice();
    phone.addEntry('Added');

    await Promise.all([phone.backUpNow(), phone.store.set(signOutAtom)]);

    expect(phone.store.get(syncStateAtom).etag).toBeNull();
  });

  it('reports no error for a backup that starts during it', async () => {
    const { phone } = await createBackedUpDevice();

    await Promise.all([phone.store.set(signOutAtom), phone.backUpNow()]);

    expect(phone.store.get(backupErrorAtom)).toBeNull();
  });

  it('removes the token while the server is unreachable', async () => {
    const { phone } = await createBackedUpDevice();
    phone.services.backupAccount.errorCode = 'unreachable';

    await phone.store.set(signOutAtom);

    expect(phone.services.sessionStore.session).toBeNull();
  });
});

describe('a token signed out offline', () => {
  async function signOutOffline() {
    const { phone } = await createBackedUpDevice();
    const { token } = phone.services.sessionStore.session;
    phone.services.backupAccount.errorCode = 'unreachable';
    await phone.store.set(signOutAtom);
    return { phone, token };
  }

  it('is revoked by a later launch', async () => {
    const { phone, token } = await signOutOffline();

    const { services } = await phone.relaunchApp();

    expect(services.backupAccount.revokedTokens).toEqual([token]);
  });

  it.each([null, 'notSignedIn'])(
    'leaves secure storage once the server answers with errorCode %s',
    async (errorCode) => {
      const { phone } = await signOutOffline();
      phone.services.backupAccount.errorCode = errorCode;

      await phone.runBackgroundTaskAfter(1);

      expect(phone.services.sessionStore.signedOutTokens).toEqual([]);
    },
  );
});

describe('a rejected token', () => {
  async function backUpWithRejectedToken() {
    const { account, phone } = await createBackedUpDevice();
    account.errorCode = 'notSignedIn';
    await phone.backUpNow();
    return phone;
  }

  it('is removed from secure storage', async () => {
    const phone = await backUpWithRejectedToken();

    expect(phone.services.sessionStore.session).toBeNull();
  });

  it('leaves the local data unchanged', async () => {
    const phone = await backUpWithRejectedToken();

    expect(phone.listEntryTexts()).toEqual(['Original']);
  });
});
