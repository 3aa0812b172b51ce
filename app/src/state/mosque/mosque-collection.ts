import { EMPTY_MOSQUE, mergeMosques, mosqueSchema } from '../../domain/mosque/mosque';
import { createStoredCollection } from '../storage/stored-atoms';

/** The ID of a record is that of its saved place. */
export const mosqueCollection = createStoredCollection({
  key: 'mosques',
  version: 1,
  schema: mosqueSchema,
  isBackedUp: true,
  merge: mergeMosques,
  emptyRecord: EMPTY_MOSQUE,
  summary: { icon: 'mosque', getLabel: (t) => t('myMosque.backupLabel'), countItems: () => 1 },
});
