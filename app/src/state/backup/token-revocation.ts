import { atom, type Getter } from 'jotai/vanilla';

import { toBackupError } from '../../domain/backup/backup-error';
import { createSerialQueue } from '../core/serial-queue';
import { servicesAtom } from '../core/services';

const tokenQueueAtom = atom(createSerialQueue);

function updateSignedOutTokens(get: Getter, updateTokens: (tokens: string[]) => string[]): Promise<void> {
  const { sessionStore } = get(servicesAtom);
  return get(tokenQueueAtom).enqueueTask(async () =>
    sessionStore.writeSignedOutTokens(updateTokens(await sessionStore.readSignedOutTokens())),
  );
}

export function addSignedOutToken(get: Getter, token: string): Promise<void> {
  return updateSignedOutTokens(get, (tokens) => [...tokens, token]);
}

/** Revokes the token of each ended session. A token stays in secure storage until the server confirms it. */
export async function revokeSignedOutTokens(get: Getter): Promise<void> {
  const { sessionStore, backupAccount, logger } = get(servicesAtom);
  try {
    for (const token of await sessionStore.readSignedOutTokens()) {
      await backupAccount.deleteSession(token).catch((error: unknown) => {
        if (toBackupError(error).code !== 'notSignedIn') throw error;
      });
      await updateSignedOutTokens(get, (tokens) => tokens.filter((otherToken) => otherToken !== token));
    }
  } catch (error) {
    logger.logWarning('Revoking a signed-out token failed; the next refresh retries it', error);
  }
}
