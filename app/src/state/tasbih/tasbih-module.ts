import type { StateModule } from '../core/state-module';

export const tasbihModule: StateModule = { storedDefinitions: [] };
