import type { StateModule } from '../core/state-module';

export const backupModule: StateModule = { storedDefinitions: [] };
