import { atom, type Getter } from 'jotai/vanilla';

import { getDefinitionKey } from '../../domain/storage/stored-format';
import { stateModulesAtom } from '../core/state-module';
import type { StoredDefinition } from './stored-atoms';

export const storedDefinitionsAtom = atom((get) =>
  get(stateModulesAtom).flatMap((module) => module.storedDefinitions),
);

/** `key` is that of a value, of a collection or of one of its records. */
export type DefinitionFinder = (key: string) => StoredDefinition | undefined;

export function createDefinitionFinder(get: Getter): DefinitionFinder {
  const definitions = new Map(get(storedDefinitionsAtom).map((definition) => [definition.key, definition]));
  return (key) => definitions.get(getDefinitionKey(key));
}

/** Returns true if `keys` include more records of the collection than its `maxRecordCount`. */
export function exceedsRecordLimit(
  { key, maxRecordCount, isBuiltInRecord }: StoredDefinition,
  keys: string[],
): boolean {
  if (maxRecordCount === undefined) return false;
  const keyPrefix = `${key}/`;
  const countedKeys = keys.filter(
    (recordKey) => recordKey.startsWith(keyPrefix) && !isBuiltInRecord?.(recordKey.slice(keyPrefix.length)),
  );
  return countedKeys.length > maxRecordCount;
}
