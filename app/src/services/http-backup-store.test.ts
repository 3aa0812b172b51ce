import { createHttpBackupStore } from './http-backup-store';

const store = createHttpBackupStore('https://api.example.com');
const DOCUMENT = 'x'.repeat(5_000_000);
/** At 256 kbit/s. */
const TRANSFER_DURATION_MS = (DOCUMENT.length * 8) / 256;

function waitUnlessAborted(durationMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

function mockResponseAfter(durationMs: number) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => {
    await waitUnlessAborted(durationMs, signal);
    return { status: 204, headers: new Headers({ etag: '"1"' }), text: async () => '' };
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('uploads 5 MB at 256 kbit/s', async () => {
  mockResponseAfter(TRANSFER_DURATION_MS);

  const upload = store.writeBackup('token', DOCUMENT, null);
  await jest.advanceTimersByTimeAsync(TRANSFER_DURATION_MS);

  expect(await upload).toBe('"1"');
});

it('downloads 5 MB at 256 kbit/s', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => ({
    status: 200,
    headers: new Headers({ etag: '"1"', 'content-length': String(DOCUMENT.length) }),
    text: () => waitUnlessAborted(TRANSFER_DURATION_MS, signal).then(() => DOCUMENT),
  }));

  const download = store.readBackup('token');
  await jest.advanceTimersByTimeAsync(TRANSFER_DURATION_MS);

  expect((await download).text).toHaveLength(DOCUMENT.length);
});

it('times out a small upload after about 30 seconds', async () => {
  mockResponseAfter(60_000);

  const upload = store.writeBackup('token', '{}', null).catch((error) => error);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(await upload).toMatchObject({ code: 'unreachable' });
});

it('ends a request when its signal is aborted', async () => {
  mockResponseAfter(10_000);
  const abortController = new AbortController();
  const download = store.readBackup('token', { signal: abortController.signal });

  abortController.abort();

  await expect(download).rejects.toThrow('code=unreachable');
});

it.each([
  [429, '{"code":"rateLimited","message":""}'],
  [503, '{"code":"databaseUnavailable","message":""}'],
  [503, '<html>Service Unavailable</html>'],
])('reports the Retry-After of status %d with the body %s', async (status, body) => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status, headers: new Headers({ 'retry-after': '10' }), text: async () => body });

  await expect(store.readBackup('token')).rejects.toMatchObject({ retryAfterSeconds: 10 });
});
