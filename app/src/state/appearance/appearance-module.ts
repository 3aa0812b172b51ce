import type { StateModule } from '../core/state-module';

export const appearanceModule: StateModule = { storedDefinitions: [] };
