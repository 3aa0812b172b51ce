import type { StateModule } from '../core/state-module';
import { deletedRecords, eraseExpiredRecordsAtom } from '../storage/deleted-records';
import { loadSessionAtom } from './account';
import { backUpIfDueAtom } from './back-up';
import { syncStateAtom } from './backup-state';
import { rollbackCreatedAtAtom } from './rollback-copy';

export const backupModule: StateModule = {
  storedDefinitions: [syncStateAtom.definition, rollbackCreatedAtAtom.definition, deletedRecords.definition],
  async refreshState(store) {
    store.set(eraseExpiredRecordsAtom);
    await store.set(loadSessionAtom);
    await store.set(backUpIfDueAtom);
  },
};
