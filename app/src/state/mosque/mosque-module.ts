import { atom } from 'jotai/vanilla';

import type { StateModule } from '../core/state-module';
import { readSeriesAtoms } from '../notifications/alert-series';
import { iqamahSeriesAtom } from './iqamah';
import { answeredPlaceIdsAtom } from './link-offer';
import { mosqueCollection } from './mosque-collection';
import { dismissedEndDateAtom, timetableEndSeriesAtom } from './timetable-end';

export const mosqueModule: StateModule = {
  storedDefinitions: [
    mosqueCollection.definition,
    dismissedEndDateAtom.definition,
    answeredPlaceIdsAtom.definition,
  ],
  alertSeriesAtom: atom((get) => readSeriesAtoms(get, [iqamahSeriesAtom, timetableEndSeriesAtom])),
};
