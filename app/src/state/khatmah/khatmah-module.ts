import type { StateModule } from '../core/state-module';
import { khatmahPlanAtom } from './khatmah';
import { khatmahReminderAtom } from './khatmah-reminder';
import { khatmahSeriesAtom } from './khatmah-series';
import { trackHeardPages } from './track-heard-pages';

export const khatmahModule: StateModule = {
  storedDefinitions: [khatmahPlanAtom.definition, khatmahReminderAtom.definition],
  alertSeriesAtom: khatmahSeriesAtom,
  startDeferredSubscriptions: trackHeardPages,
};
