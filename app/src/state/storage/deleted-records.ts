import { atom, type Getter, type WritableAtom } from 'jotai/vanilla';
import * as v from 'valibot';

import { isPastRetention } from '../../domain/backup/retention';
import { sortBy } from '../../domain/collections/sort-by';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { decodeStoredValue, encodeStoredValue, exceedsRecordLimit } from '../../domain/storage/stored-format';
import { hashText } from '../../domain/text/hash-text';
import { servicesAtom } from '../core/services';
import { pushUndoAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { createStoredCollection, type StoredCollection } from './stored-atoms';
import { definitionFinderAtom } from './stored-definitions';

const deletedRecordSchema = v.object({
  collectionKey: v.string(),
  id: v.string(),
  /** The stored text, which has its own version. */
  text: v.string(),
  title: v.string(),
  deletedAt: isoInstantSchema,
});

export type DeletedRecord = v.InferOutput<typeof deletedRecordSchema>;

/** A restore can bring back another version of a deleted record, whose deletion must not replace this one. */
export function getDeletionId({ collectionKey, id, title }: DeletedRecord): string {
  return `${collectionKey}/${id}/${hashText(title)}`;
}

/** The contents of "Recently deleted". */
export const deletedRecords = createStoredCollection({
  key: 'deletedRecords',
  version: 1,
  schema: deletedRecordSchema,
  isBackedUp: false,
});

function listCollectionIds(get: Getter, collectionKey: string): string[] {
  const idsAtom = get(definitionFinderAtom)(collectionKey)?.idsAtom;
  return idsAtom ? get(idsAtom) : [];
}

/** Newest first, without the records whose ID is in use again. */
export const deletedRecordListAtom = atom((get) => {
  const records = get(deletedRecords.recordsAtom).filter(
    ({ collectionKey, id }) => !listCollectionIds(get, collectionKey).includes(id),
  );
  return sortBy(records, ({ deletedAt }) => -Date.parse(deletedAt));
});

const eraseDeletedRecordAtom = atom(null, (_get, set, deletedRecord: DeletedRecord) =>
  set(deletedRecords.getRecordAtom(getDeletionId(deletedRecord)), undefined),
);

/** Returns the record to its collection, unless a later one has its ID. Returns false if the collection is full. */
export const recoverDeletedRecordAtom = atom(null, (get, set, deletedRecord: DeletedRecord): boolean => {
  const { collectionKey, id, text } = deletedRecord;
  const definition = get(definitionFinderAtom)(collectionKey);
  const ids = listCollectionIds(get, collectionKey);
  if (definition?.writeRecord && !ids.includes(id)) {
    if (exceedsRecordLimit([...ids, id], definition.format)) {
      get(servicesAtom).toast.showMessage(get(localeAtom).t('backup.deletions.listFull'), 'error');
      return false;
    }
    definition.writeRecord(set, id, decodeStoredValue(text, definition.format).value);
  }
  set(eraseDeletedRecordAtom, deletedRecord);
  return true;
});

interface DeletionTexts {
  /** For the undo bar. */
  message: string;
  /** Names the record in "Recently deleted". */
  title: string;
}

/** Creates an action that deletes a record, offers Undo, and keeps the record in "Recently deleted". */
export function createDeleteAction<Value>(
  { definition, getRecordAtom }: StoredCollection<Value>,
  describeDeletion: (get: Getter, record: Value) => DeletionTexts,
): WritableAtom<null, [id: string], void> {
  return atom(null, (get, set, id: string) => {
    const record = get(getRecordAtom(id));
    if (record === undefined) return;
    const { message, title } = describeDeletion(get, record);
    const deletedRecord = {
      collectionKey: definition.key,
      id,
      text: encodeStoredValue(record, definition.format),
      title,
      deletedAt: get(servicesAtom).clock.getNow().toISOString(),
    };
    set(deletedRecords.getRecordAtom(getDeletionId(deletedRecord)), deletedRecord);
    set(getRecordAtom(id), undefined);
    set(pushUndoAtom, { message, undoChange: () => set(recoverDeletedRecordAtom, deletedRecord) });
  });
}

export const eraseDeletedRecordsAtom = atom(null, (get, set) => {
  for (const deletedRecord of get(deletedRecords.recordsAtom)) set(eraseDeletedRecordAtom, deletedRecord);
});

export const eraseExpiredRecordsAtom = atom(null, (get, set) => {
  const now = get(servicesAtom).clock.getNow();
  for (const deletedRecord of get(deletedRecords.recordsAtom)) {
    if (isPastRetention(deletedRecord.deletedAt, now)) set(eraseDeletedRecordAtom, deletedRecord);
  }
});
