import { createAccount, createBackedUpDevice, createTestDevice } from '../../../test/create-test-device';

describe('the automatic backup', () => {
  it('runs at once for an account without a backup', async () => {
    const { readRemoteText } = await createBackedUpDevice();

    expect(readRemoteText()).toContain('Original');
  });

  it.each([
    [23, false],
    [24, true],
    [-48, true],
  ])('after %d hours, uploads a change: %s', async (hourCount, isUploaded) => {
    const { phone, readRemoteText } = await createBackedUpDevice();
    phone.addEntry('Added');

    await phone.runBackgroundTaskAfter(hourCount);

    expect(readRemoteText().includes('Added')).toBe(isUploaded);
  });

  it('sends no request for unchanged data, even after a relaunch', async () => {
    const { account, phone } = await createBackedUpDevice();
    account.errorCode = 'unreachable';
    const relaunchedPhone = await phone.relaunchApp();

    await relaunchedPhone.runBackgroundTaskAfter(48);

    expect(relaunchedPhone.getStatus()).toBe('on');
  });

  it('has the status "failed" during a database outage', async () => {
    const { account, phone } = await createBackedUpDevice();
    phone.addEntry('Added');
    account.errorCode = 'serverUnavailable';
    await phone.runBackgroundTaskAfter(24);

    expect(phone.getStatus()).toBe('failed');
  });

  it('uploads at the first refresh after a database outage', async () => {
    const { account, phone, readRemoteText } = await createBackedUpDevice();
    phone.addEntry('Added');
    account.errorCode = 'serverUnavailable';
    await phone.runBackgroundTaskAfter(24);

    account.errorCode = null;
    await phone.runBackgroundTaskAfter(1);

    expect(readRemoteText()).toContain('Added');
  });

  it('clears the failure of a requested backup of unchanged data', async () => {
    const { account, phone } = await createBackedUpDevice();
    account.errorCode = 'unreachable';
    await phone.backUpNow();
    account.errorCode = null;

    await phone.runBackgroundTaskAfter(1);

    expect(phone.getStatus()).toBe('on');
  });

  it('reads the session again after secure storage was locked', async () => {
    const phone = await createTestDevice({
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
    const { account, phone } = await createBackedUpDevice();
    phone.addEntry('Added');

    await phone.backUpNow();
    await phone.backUpNow();

    expect(account.backups[0].text).not.toContain('Added');
  });

  it('includes a change made during an upload in the next one', async () => {
    const { account, phone, readRemoteText } = await createBackedUpDevice();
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

  it.each([
    [null, 'Backed up'],
    ['unreachable', 'Not backed up'],
  ])('reports errorCode %s with the toast "%s"', async (errorCode, expectedMessage) => {
    const { account, phone } = await createBackedUpDevice();
    account.errorCode = errorCode;

    await phone.backUpNow();

    expect(phone.services.toast.messages).toEqual([expectedMessage]);
  });
});
