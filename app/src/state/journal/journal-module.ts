import type { StateModule } from '../core/state-module';
import { journalMonths } from './journal-records';
import { journalSettingsAtom } from './journal-settings';
import { countedPagesAtom } from './record-activity';

export const journalModule: StateModule = {
  storedDefinitions: [journalSettingsAtom.definition, journalMonths.definition, countedPagesAtom.definition],
};
