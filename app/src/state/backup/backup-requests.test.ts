import { createBackedUpDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { signOutAtom } from './account';
import { backupNoticeAtom } from './backup-notice';
import { cancelRequestsAtom } from './backup-requests';
import { backupErrorAtom } from './backup-state';

async function startBackup(serverFields) {
  const context = await createBackedUpDevice();
  const writeBackup = jest.spyOn(Object.assign(context.account, serverFields), 'writeBackup');
  context.device.addEntry('Added');
  void context.device.backUpNow();
  await flushPromises();
  const advanceSeconds = async (seconds: number) => {
    context.device.services.clock.advanceBy(seconds * 1000);
    await flushPromises();
  };
  return { ...context, writeBackup, advanceSeconds };
}

describe.each(['rateLimited', 'serverUnavailable'])('%s with a Retry-After', (errorCode) => {
  it.each([
    [9, false],
    [10, true],
  ])('of 10 seconds is retried after %d seconds: %s', async (seconds, isUploaded) => {
    const { account, advanceSeconds, readRemoteText } = await startBackup({
      errorCode,
      retryAfterSeconds: 10,
    });
    account.errorCode = null;

    await advanceSeconds(seconds);

    expect(readRemoteText().includes('Added')).toBe(isUploaded);
  });

  it('is reported as a busy server after two retries', async () => {
    const { device, advanceSeconds } = await startBackup({ errorCode, retryAfterSeconds: 10 });

    await advanceSeconds(10);
    await advanceSeconds(10);

    expect(device.store.get(backupErrorAtom)).toMatchObject({ code: 'serverBusy', retryAfterSeconds: 10 });
  });

  it('suspends the automatic backup until it has passed', async () => {
    const { device, writeBackup } = await startBackup({ errorCode, retryAfterSeconds: 7200 });

    await device.runBackgroundTaskAfter(1);

    expect(writeBackup).toHaveBeenCalledTimes(1);
  });
});

describe('a server that hangs', () => {
  it('has its request aborted by a cancellation', async () => {
    const { device, writeBackup } = await startBackup({ isHanging: true });

    device.store.set(cancelRequestsAtom);

    expect(writeBackup.mock.lastCall[3].signal.aborted).toBe(true);
  });

  it('receives a canceled backup at the next refresh', async () => {
    const { account, device, readRemoteText } = await startBackup({ isHanging: true });
    device.store.set(cancelRequestsAtom);
    await flushPromises();
    account.isHanging = false;

    await device.runBackgroundTaskAfter(1);

    expect(readRemoteText()).toContain('Added');
  });

  it('does not delay a sign-out', async () => {
    const { device } = await startBackup({ isHanging: true });

    await device.store.set(signOutAtom);

    expect(device.getStatus()).toBe('off');
  });
});

it.each([
  [2, null],
  [7, 'failed'],
])('gives Home, after %d days of failed backups, the notice %s', async (dayCount, expectedNotice) => {
  const { device } = await startBackup({ errorCode: 'serverUnavailable' });

  await device.runBackgroundTaskAfter(dayCount * 24);

  expect(device.store.get(backupNoticeAtom)).toBe(expectedNotice);
});
