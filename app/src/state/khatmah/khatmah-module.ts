import type { StateModule } from '../core/state-module';
import { khatmahPlanAtom } from './khatmah';
import { khatmahReminderAtom } from './khatmah-reminder';

export const khatmahModule: StateModule = {
  storedDefinitions: [khatmahPlanAtom.definition, khatmahReminderAtom.definition],
};
