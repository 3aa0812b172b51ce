import { atom } from 'jotai/vanilla';

import { getDefinitionKey } from '../../domain/storage/stored-format';
import { stateModulesAtom } from '../core/state-module';

export const storedDefinitionsAtom = atom((get) =>
  get(stateModulesAtom).flatMap((module) => module.storedDefinitions),
);

/** A function that returns the definition for the key of a value, of a collection or of one of its records. */
export const definitionFinderAtom = atom((get) => {
  const definitions = new Map(get(storedDefinitionsAtom).map((definition) => [definition.key, definition]));
  return (key: string) => definitions.get(getDefinitionKey(key));
});
