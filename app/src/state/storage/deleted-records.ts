import { atom, type Getter, type WritableAtom } from 'jotai/vanilla';
import { z } from 'zod';

import { isPastRetention } from '../../domain/backup/retention';
import { decodeStoredValue, encodeStoredValue, exceedsRecordLimit } from '../../domain/storage/stored-format';
import { servicesAtom } from '../core/services';
import { pushUndoAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { repositoryAtom } from './repository';
import { createStoredCollection, type StoredCollection } from './stored-atoms';
import { definitionFinderAtom } from './stored-definitions';

const deletedRecordSchema = z.object({
  collectionKey: z.string(),
  id: z.string(),
  /** The stored text, which has its own version. */
  text: z.string(),
  title: z.string(),
  deletedAt: z.iso.datetime(),
});

export type DeletedRecord = z.infer<typeof deletedRecordSchema>;

export function getDeletedRecordKey({ collectionKey, id }: DeletedRecord): string {
  return `${collectionKey}/${id}`;
}

/** The contents of "Recently deleted". */
export const deletedRecords = createStoredCollection({
  key: 'deletedRecords',
  version: 1,
  schema: deletedRecordSchema,
  isBackedUp: false,
});

/** Newest first. */
export const deletedRecordListAtom = atom((get) =>
  [...get(deletedRecords.recordsAtom)].sort(
    (first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt),
  ),
);

const eraseDeletedRecordAtom = atom(null, (_get, set, deletedRecord: DeletedRecord) =>
  set(deletedRecords.getRecordAtom(getDeletedRecordKey(deletedRecord)), undefined),
);

/** Returns the record to its collection, unless a later one has its ID. Returns false if the collection is full. */
export const recoverDeletedRecordAtom = atom(null, (get, set, deletedRecord: DeletedRecord): boolean => {
  const { collectionKey, id, text } = deletedRecord;
  const key = getDeletedRecordKey(deletedRecord);
  const definition = get(definitionFinderAtom)(collectionKey);
  const storedKeys = get(repositoryAtom).listKeys(`${collectionKey}/`);
  if (definition?.writeRecord && !storedKeys.includes(key)) {
    if (exceedsRecordLimit([...storedKeys, key], definition.format)) {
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
    set(deletedRecords.getRecordAtom(getDeletedRecordKey(deletedRecord)), deletedRecord);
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
