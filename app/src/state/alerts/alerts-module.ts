import type { StateModule } from '../core/state-module';

export const alertsModule: StateModule = { storedDefinitions: [] };
