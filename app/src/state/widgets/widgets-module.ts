import type { StateModule } from '../core/state-module';

export const widgetsModule: StateModule = { storedDefinitions: [] };
