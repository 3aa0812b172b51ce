import type { StateModule } from '../core/state-module';

export const quranModule: StateModule = { storedDefinitions: [] };
