import type { StateModule } from '../core/state-module';

export const khatmahModule: StateModule = { storedDefinitions: [] };
