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
    const { device, readRemoteText } = await createBackedUpDevice();
    device.addEntry('Added');

    await device.runBackgroundTaskAfter(hourCount);

    expect(readRemoteText().includes('Added')).toBe(isUploaded);
  });

  it('sends no request for unchanged data, even after a relaunch', async () => {
    const { account, device } = await createBackedUpDevice();
    account.errorCode = 'unreachable';
    const relaunchedDevice = await device.relaunchApp();

    await relaunchedDevice.runBackgroundTaskAfter(48);

    expect(relaunchedDevice.getStatus()).toBe('on');
  });

  it('has the status "failed" during a database outage', async () => {
    const { account, device } = await createBackedUpDevice();
    device.addEntry('Added');
    account.errorCode = 'serverUnavailable';
    await device.runBackgroundTaskAfter(24);

    expect(device.getStatus()).toBe('failed');
  });

  it('uploads at the first refresh after a database outage', async () => {
    const { account, device, readRemoteText } = await createBackedUpDevice();
    device.addEntry('Added');
    account.errorCode = 'serverUnavailable';
    await device.runBackgroundTaskAfter(24);

    account.errorCode = null;
    await device.runBackgroundTaskAfter(1);

    expect(readRemoteText()).toContain('Added');
  });

  it('clears the failure of a requested backup of unchanged data', async () => {
    const { account, device } = await createBackedUpDevice();
    account.errorCode = 'unreachable';
    await device.backUpNow();
    account.errorCode = null;

    await device.runBackgroundTaskAfter(1);

    expect(device.getStatus()).toBe('on');
  });

  it('reads the session again after secure storage was locked', async () => {
    const device = await createTestDevice({
      account: createAccount(),
      fakes: { sessionStore: { isLocked: true } },
    });
    device.services.sessionStore.isLocked = false;

    await device.runBackgroundTaskAfter(1);

    expect(device.getStatus()).toBe('on');
  });
});

describe('backUpNowAtom', () => {
  it('keeps the previous backup when the data has not changed', async () => {
    const { account, device } = await createBackedUpDevice();
    device.addEntry('Added');

    await device.backUpNow();
    await device.backUpNow();

    expect(account.backups[0].text).not.toContain('Added');
  });

  it('includes a change made during an upload in the next one', async () => {
    const { account, device, readRemoteText } = await createBackedUpDevice();
    const writeBackup = account.writeBackup.bind(account);
    jest.spyOn(account, 'writeBackup').mockImplementationOnce((...parameters) => {
      device.addEntry('During');
      return writeBackup(...parameters);
    });
    device.addEntry('Before');
    await device.backUpNow();

    await device.runBackgroundTaskAfter(24);

    expect(readRemoteText()).toContain('During');
  });

  it.each([
    [null, 'Backed up'],
    ['unreachable', 'Not backed up'],
  ])('reports errorCode %s with the toast "%s"', async (errorCode, expectedMessage) => {
    const { account, device } = await createBackedUpDevice();
    account.errorCode = errorCode;

    await device.backUpNow();

    expect(device.services.toast.messages).toEqual([expectedMessage]);
  });
});
