import type { StateModule } from '../core/state-module';
import { deleteExpiredCountersAtom } from './counts';
import { storedReaderSettingsAtom } from './reader-settings';
import { afterPrayerActivityAtom, counters, orders, overrides, personalEntries } from './records';

export const adhkarModule: StateModule = {
  storedDefinitions: [
    personalEntries.definition,
    overrides.definition,
    orders.definition,
    counters.definition,
    afterPrayerActivityAtom.definition,
    storedReaderSettingsAtom.definition,
  ],
  async refreshState(store) {
    store.set(deleteExpiredCountersAtom);
  },
};
