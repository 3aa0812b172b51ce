import type { StateModule } from '../core/state-module';

export const recitationModule: StateModule = { storedDefinitions: [] };
