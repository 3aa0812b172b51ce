import { atom } from 'jotai/vanilla';

import type { StateModule } from '../core/state-module';
import { readSeriesAtoms } from '../notifications/alert-series';
import { iqamahSeriesAtom } from './iqamah';
import { mosqueCollection } from './mosque-collection';
import { dismissedEndDateAtom, timetableEndSeriesAtom } from './timetable-end';
import { linkMosqueAtom, matchingMosqueAtom } from './unlinked-mosques';

export const mosqueModule: StateModule = {
  storedDefinitions: [mosqueCollection.definition, dismissedEndDateAtom.definition],
  alertSeriesAtom: atom((get) => readSeriesAtoms(get, [iqamahSeriesAtom, timetableEndSeriesAtom])),
  startSubscriptions(store) {
    const linkMatchingMosque = (): void => {
      const mosque = store.get(matchingMosqueAtom);
      if (mosque) store.set(linkMosqueAtom, mosque);
    };
    linkMatchingMosque();
    store.sub(matchingMosqueAtom, linkMatchingMosque);
  },
};
