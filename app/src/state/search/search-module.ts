import type { StateModule } from '../core/state-module';
import { recentResultsAtom } from './recent-results';

export const searchModule: StateModule = { storedDefinitions: [recentResultsAtom.definition] };
