import { atom, type Atom, type SetStateAction, type Setter, type WritableAtom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { SummaryIconName } from '../../domain/backup/backup-summary';
import type { StoredFormat } from '../../domain/storage/stored-format';
import type { Translator } from '../../i18n/translator';
import { createAtomFamily } from '../core/atom-family';
import { repositoryAtom } from './repository';

/** A row in the table that compares a backup with this device. */
export interface SummaryRow<Value> {
  icon: SummaryIconName;
  getLabel(t: Translator): string;
  /** For a collection, the row shows the sum over its records. */
  countItems(value: Value): number;
}

export interface StoredDefinition {
  /** A value is stored at `key`; each record of a collection at `key/<id>`. */
  key: string;
  kind: 'value' | 'collection';
  format: StoredFormat<unknown>;
  /** In the app's own backups: the account and exported files. */
  isBackedUp: boolean;
  /** Keeps a value out of the phone's own backup too. */
  isDeviceOnly?: boolean;
  summary?: SummaryRow<unknown>;
  /** Of a collection. */
  idsAtom?: Atom<string[]>;
  /** Of a collection. `record` must have been validated with `format`. */
  writeRecord?(set: Setter, id: string, record: unknown): void;
}

interface StoredOptions<Value>
  extends StoredFormat<Value>, Pick<StoredDefinition, 'key' | 'isBackedUp' | 'isDeviceOnly'> {
  summary?: SummaryRow<Value>;
}

type CollectionOptions<Value> = Omit<StoredOptions<Value>, 'defaultValue' | 'isDeviceOnly'>;

export type StoredAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], void>;

function createKeyAtom<Value>(
  key: string,
  format: StoredFormat<Value>,
  onChange?: (set: Setter, previousValue: Value, value: Value) => void,
): StoredAtom<Value> {
  const revisionAtom = atom(0);
  return atom(
    (get) => {
      get(revisionAtom);
      return get(repositoryAtom).readValue(key, format);
    },
    (get, set, update) => {
      const repository = get(repositoryAtom);
      const previousValue = repository.readValue(key, format);
      const value = update instanceof Function ? update(previousValue) : update;
      if (Object.is(value, previousValue)) return;
      const replacesInvalidText = repository.hasInvalidText(key);
      repository.writeValue(key, format, value);
      if (replacesInvalidText) set(replacedInvalidKeysAtom, (keys) => [...keys, key]);
      set(revisionAtom, (revision) => revision + 1);
      onChange?.(set, previousValue, value);
    },
  );
}

type StoredValueAtom<Value> = StoredAtom<Value> & {
  definition: StoredDefinition;
  /** False while the atom reads its default because its key has no readable value. */
  isStoredAtom: Atom<boolean>;
};

/** Creates an atom whose JSON value is stored under one key. List its `definition` in a state module. */
export function createStoredAtom<Value>({
  key,
  isBackedUp,
  isDeviceOnly,
  summary,
  ...format
}: StoredOptions<Value>): StoredValueAtom<Value> {
  const definition: StoredDefinition = { key, kind: 'value', format, isBackedUp, isDeviceOnly, summary };
  const valueAtom = createKeyAtom(key, format);
  const isStoredAtom = atom((get) => {
    // A write changes valueAtom, not repositoryAtom.
    get(valueAtom);
    return get(repositoryAtom).hasValue(key, format);
  });
  return Object.assign(valueAtom, { definition, isStoredAtom });
}

/** The keys whose invalid text has been overwritten, until the user acknowledges the loss. */
export const replacedInvalidKeysAtom = createStoredAtom<string[]>({
  key: 'replacedInvalidKeys',
  version: 1,
  schema: v.array(v.string()),
  defaultValue: [],
  isBackedUp: false,
});

export interface StoredCollection<Value> {
  definition: StoredDefinition;
  /** The atom's value is undefined for an absent record. Setting undefined deletes the record. */
  getRecordAtom: (id: string) => StoredAtom<Value | undefined>;
  /** Sorted, and changed only by an addition or deletion. An invalid record is listed and reads undefined. */
  idsAtom: Atom<string[]>;
  recordsAtom: Atom<Value[]>;
}

/** Creates a collection with one storage key per record, so the cost of a write is independent of its size. */
export function createStoredCollection<Value>({
  key,
  isBackedUp,
  summary,
  schema,
  ...options
}: CollectionOptions<Value>): StoredCollection<Value> {
  const format: StoredFormat<Value | undefined> = {
    ...options,
    schema: v.optional(schema),
    defaultValue: undefined,
  };
  const keyPrefix = `${key}/`;
  const membershipRevisionAtom = atom(0);

  const getRecordAtom = createAtomFamily((id: string) =>
    createKeyAtom(keyPrefix + id, format, (set, previousValue, value) => {
      if (previousValue === undefined || value === undefined)
        set(membershipRevisionAtom, (revision) => revision + 1);
    }),
  );

  const idsAtom = atom((get) => {
    get(membershipRevisionAtom);
    const recordKeys = get(repositoryAtom).listKeys(keyPrefix);
    return recordKeys.map((recordKey) => recordKey.slice(keyPrefix.length)).sort();
  });

  const recordsAtom = atom((get) =>
    get(idsAtom)
      .map((id) => get(getRecordAtom(id)))
      .filter((record) => record !== undefined),
  );

  const definition: StoredDefinition = {
    key,
    kind: 'collection',
    format,
    isBackedUp,
    summary,
    idsAtom,
    writeRecord: (set, id, record: Value) => set(getRecordAtom(id), record),
  };
  return { definition, getRecordAtom, idsAtom, recordsAtom };
}
