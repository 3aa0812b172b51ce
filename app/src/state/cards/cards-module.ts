import type { StateModule } from '../core/state-module';

export const cardsModule: StateModule = { storedDefinitions: [] };
