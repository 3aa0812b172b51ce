import type { StateModule } from '../core/state-module';
import { loadSessionAtom } from './account';
import { backUpIfDueAtom } from './back-up';
import { syncStateAtom } from './backup-state';
import { rollbackCreatedAtAtom } from './rollback-copy';

export const backupModule: StateModule = {
  storedDefinitions: [syncStateAtom.definition, rollbackCreatedAtAtom.definition],
  async refreshState(store) {
    await store.set(loadSessionAtom);
    await store.set(backUpIfDueAtom);
  },
};
