import type { StateModule } from '../core/state-module';

export const adhkarModule: StateModule = { storedDefinitions: [] };
