import type { StateModule } from '../core/state-module';
import { khatmahPlanAtom } from './khatmah';
import { khatmahReminderAtom } from './khatmah-reminder';
import { khatmahSeriesAtom } from './khatmah-series';

export const khatmahModule: StateModule = {
  storedDefinitions: [khatmahPlanAtom.definition, khatmahReminderAtom.definition],
  alertSeriesAtom: khatmahSeriesAtom,
};
