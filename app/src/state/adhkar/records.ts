import * as v from 'valibot';

import { counterActivitySchema, counterSchema } from '../../domain/adhkar/counter';
import {
  MAX_PERSONAL_ENTRY_COUNT,
  orderSchema,
  overrideSchema,
  personalEntrySchema,
} from '../../domain/adhkar/dhikr-records';
import { createStoredAtom, createStoredCollection } from '../storage/stored-atoms';

/** One record per entry of My Adhkar. */
export const personalEntries = createStoredCollection({
  key: 'adhkarEntries',
  version: 1,
  schema: personalEntrySchema,
  isBackedUp: true,
  maxRecordCount: MAX_PERSONAL_ENTRY_COUNT,
  summary: { icon: 'notebook', getLabel: (t) => t('backup.summary.items.adhkar'), countItems: () => 1 },
});

/** One record per edited or deleted catalog entry. */
export const overrides = createStoredCollection({
  key: 'adhkarOverrides',
  version: 1,
  schema: overrideSchema,
  isBackedUp: true,
});

/** One record per reordered category. */
export const orders = createStoredCollection({
  key: 'adhkarOrders',
  version: 1,
  schema: orderSchema,
  isBackedUp: true,
});

/** One record per counted dhikr. */
export const counters = createStoredCollection({
  key: 'adhkarCounters',
  version: 1,
  schema: counterSchema,
  isBackedUp: false,
});

/** Without a location, it separates the counters of one prayer from those of the next. */
export const afterPrayerActivityAtom = createStoredAtom({
  key: 'afterPrayerActivity',
  version: 1,
  schema: v.nullable(counterActivitySchema),
  defaultValue: null,
  isBackedUp: false,
});
