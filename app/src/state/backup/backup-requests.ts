import { millisecondsInSecond } from 'date-fns/constants';
import { atom, type Getter, type Setter } from 'jotai/vanilla';

import { BackupError, toBackupError } from '../../domain/backup/backup-error';
import type { BackupStore } from '../../services/backup-services';
import { servicesAtom } from '../core/services';
import { requireToken } from './backup-state';

const MAX_RETRY_COUNT = 2;
/** A longer Retry-After is reported to the user instead of awaited. */
const MAX_RETRY_DELAY_SECONDS = 30;

/** Incremented by each cancellation. */
const generationAtom = atom(0);

const abortControllerAtom = atom((get) => {
  get(generationAtom);
  return new AbortController();
});

export const pendingRequestCountAtom = atom(0);

/** The epoch milliseconds until which a busy server has asked for no request. */
export const retryTimestampAtom = atom(0);

/** Rejects the requests of every sender created so far with the code `canceled`. */
export const cancelRequestsAtom = atom(null, (get, set) => {
  get(abortControllerAtom).abort();
  set(generationAtom, (generation) => generation + 1);
});

function runUntilAborted<Value>(signal: AbortSignal, task: () => Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsCanceled = (): void => reject(new BackupError('canceled'));
    if (signal.aborted) return rejectAsCanceled();
    signal.addEventListener('abort', rejectAsCanceled);
    void task()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCanceled));
  });
}

type StoreRequest<Value> = (
  store: BackupStore,
  token: string,
  options: { signal: AbortSignal },
) => Promise<Value>;

/** Sends `request`, and again after the Retry-After of a busy server. */
export type RequestSender = <Value>(request: StoreRequest<Value>) => Promise<Value>;

/** Creates the sender of one operation, so that a cancellation also stops the requests that it has yet to send. */
export function createRequestSender(get: Getter, set: Setter): RequestSender {
  const { backupStore, clock } = get(servicesAtom);
  const { signal } = get(abortControllerAtom);

  async function sendWithRetries<Value>(request: StoreRequest<Value>, retryCount = 0): Promise<Value> {
    try {
      return await runUntilAborted(signal, () => request(backupStore, requireToken(get), { signal }));
    } catch (cause) {
      const { retryAfterSeconds } = toBackupError(cause);
      if (retryAfterSeconds === 0) throw cause;
      const delayMs = retryAfterSeconds * millisecondsInSecond;
      set(retryTimestampAtom, clock.getNow().getTime() + delayMs);
      if (retryCount === MAX_RETRY_COUNT || retryAfterSeconds > MAX_RETRY_DELAY_SECONDS)
        throw new BackupError('serverBusy', { cause, retryAfterSeconds });
      await runUntilAborted(
        signal,
        () => new Promise<void>((resolve) => clock.scheduleTimeout(resolve, delayMs)),
      );
      return sendWithRetries(request, retryCount + 1);
    }
  }

  return (request) => {
    set(pendingRequestCountAtom, (count) => count + 1);
    return sendWithRetries(request).finally(() => set(pendingRequestCountAtom, (count) => count - 1));
  };
}
