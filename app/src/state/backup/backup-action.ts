import { atom, type Getter, type Setter, type WritableAtom } from 'jotai/vanilla';

import { BackupError, toBackupError } from '../../domain/backup/backup-error';
import { isOnlineAtom } from '../core/device';
import { createSerialQueue } from '../core/serial-queue';
import { servicesAtom } from '../core/services';
import { backupErrorAtom, resetSessionAtom } from './backup-state';
import { writeBaseCopies } from './base-copies';

export type ActionResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: BackupError };

export type BackupAction<Parameters extends unknown[], Value> = WritableAtom<
  null,
  Parameters,
  Promise<ActionResult<Value>>
>;

const queueAtom = atom(createSerialQueue);

/** Runs `operation` after every earlier one, so that an upload never overlaps a restore or a change of account. */
export function runExclusively<Value>(get: Getter, operation: () => Promise<Value>): Promise<Value> {
  return get(queueAtom).enqueueTask(operation);
}

async function discardRevokedSession(get: Getter, set: Setter, error: BackupError): Promise<void> {
  set(resetSessionAtom, null);
  set(backupErrorAtom, error);
  // If the removal fails, the server rejects the token again after the next launch.
  const { sessionStore, logger } = get(servicesAtom);
  await sessionStore
    .removeSession()
    .catch((cause: unknown) => logger.logWarning('removeSession failed', cause));
  await writeBaseCopies(get, []);
}

function logFailure(get: Getter, error: BackupError): void {
  const { logger } = get(servicesAtom);
  const isFault = error.code === 'deviceFailure' || error.code === 'storageFailure';
  if (isFault) logger.logError(error.message, error.cause);
  else logger.logWarning(error.message, error.cause);
}

/** Creates an action that resolves to the value or the error of `operation`, and never rejects. */
export function createBackupAction<Parameters extends unknown[], Value>(
  operation: (get: Getter, set: Setter, ...parameters: Parameters) => Promise<Value>,
): BackupAction<Parameters, Value> {
  return atom(null, async (get, set, ...parameters): Promise<ActionResult<Value>> => {
    try {
      return { value: await operation(get, set, ...parameters) };
    } catch (cause) {
      const error = toBackupError(cause);
      logFailure(get, error);
      if (error.code === 'notSignedIn') await discardRevokedSession(get, set, error);
      const isOffline = error.code === 'unreachable' && !get(isOnlineAtom);
      return { error: isOffline ? new BackupError('offline', { cause }) : error };
    }
  });
}
