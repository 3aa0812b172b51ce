import * as v from 'valibot';

import { createStoredAtom } from '../storage/stored-atoms';

/** Whether the Prayer tab shows Duha and the disliked times. */
export const showsDaytimeIntervalsAtom = createStoredAtom({
  key: 'showsDaytimeIntervals',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
  isBackedUp: true,
});
