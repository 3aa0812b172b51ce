import { createBackedUpDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { signOutAtom } from './account';
import { backupNoticeAtom } from './backup-notice';
import { cancelRequestsAtom } from './backup-requests';
import { backupErrorAtom } from './backup-state';

async function startBackup(serverFields) {
  const context = await createBackedUpDevice();
  const writeBackup = jest.spyOn(Object.assign(context.account, serverFields), 'writeBackup');
  context.phone.addEntry('Added');
  void context.phone.backUpNow();
  await flushPromises();
  const advanceSeconds = async (seconds: number) => {
    context.phone.services.clock.advanceBy(seconds * 1000);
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
    const { phone, advanceSeconds } = await startBackup({ errorCode, retryAfterSeconds: 10 });

    await advanceSeconds(10);
    await advanceSeconds(10);

    expect(phone.store.get(backupErrorAtom)).toMatchObject({ code: 'serverBusy', retryAfterSeconds: 10 });
  });

  it('suspends the automatic backup until it has passed', async () => {
    const { phone, writeBackup } = await startBackup({ errorCode, retryAfterSeconds: 7200 });

    await phone.runBackgroundTaskAfter(1);

    expect(writeBackup).toHaveBeenCalledTimes(1);
  });
});

describe('a server that hangs', () => {
  it('has its request aborted by a cancellation', async () => {
    const { phone, writeBackup } = await startBackup({ isHanging: true });

    phone.store.set(cancelRequestsAtom);

    expect(writeBackup.mock.lastCall[3].signal.aborted).toBe(true);
  });

  it('receives a canceled backup at the next refresh', async () => {
    const { account, phone, readRemoteText } = await startBackup({ isHanging: true });
    phone.store.set(cancelRequestsAtom);
    await flushPromises();
    account.isHanging = false;

    await phone.runBackgroundTaskAfter(1);

    expect(readRemoteText()).toContain('Added');
  });

  it('does not delay a sign-out', async () => {
    const { phone } = await startBackup({ isHanging: true });

    await phone.store.set(signOutAtom);

    expect(phone.getStatus()).toBe('off');
  });
});

it.each([
  [2, null],
  [7, 'failed'],
])('gives Home, after %d days of failed backups, the notice %s', async (dayCount, expectedNotice) => {
  const { phone } = await startBackup({ errorCode: 'serverUnavailable' });

  await phone.runBackgroundTaskAfter(dayCount * 24);

  expect(phone.store.get(backupNoticeAtom)).toBe(expectedNotice);
});
