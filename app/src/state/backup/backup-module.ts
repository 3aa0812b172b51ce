import type { Store } from 'jotai/vanilla';

import { isOnlineAtom } from '../core/device';
import type { StateModule } from '../core/state-module';
import { detectDamageAtom } from '../storage/damaged-data';
import { deletedRecords, eraseExpiredRecordsAtom } from '../storage/deleted-records';
import { replacedInvalidKeysAtom } from '../storage/stored-atoms';
import { loadSessionAtom } from './account';
import { backUpIfDueAtom } from './back-up';
import { baseHashesAtom, hasDivergedAtom, syncStateAtom } from './backup-state';
import { isFirstLaunchAtom } from './first-launch';
import { deleteExpiredCopiesAtom, rollbackCopiesAtom } from './rollback-copies';
import { challengeAtom } from './sign-in-challenge';
import { revokeSignedOutTokens } from './token-revocation';

async function sendDueRequests(store: Store): Promise<void> {
  await Promise.all([store.set(backUpIfDueAtom), revokeSignedOutTokens(store.get)]);
}

export const backupModule: StateModule = {
  storedDefinitions: [
    syncStateAtom.definition,
    baseHashesAtom.definition,
    hasDivergedAtom.definition,
    challengeAtom.definition,
    rollbackCopiesAtom.definition,
    deletedRecords.definition,
    replacedInvalidKeysAtom.definition,
  ],
  startDeferredSubscriptions(store) {
    store.sub(isFirstLaunchAtom, () => void store.set(backUpIfDueAtom));
    store.sub(isOnlineAtom, () => {
      if (store.get(isOnlineAtom)) void sendDueRequests(store);
    });
  },
  async refreshState(store) {
    store.set(detectDamageAtom);
    store.set(eraseExpiredRecordsAtom);
    await store.set(loadSessionAtom);
    await Promise.all([store.set(deleteExpiredCopiesAtom), sendDueRequests(store)]);
  },
};
