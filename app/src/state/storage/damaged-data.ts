import { atom, type Getter } from 'jotai/vanilla';

import { repositoryAtom } from './repository';
import { replacedInvalidKeysAtom } from './stored-atoms';
import { definitionFinderAtom, storedDefinitionsAtom } from './stored-definitions';

/** The backed-up keys that have lost data to an invalid text, until the user acknowledges it. */
export const damagedKeysAtom = atom<string[]>([]);

function listInvalidKeys(get: Getter): string[] {
  const repository = get(repositoryAtom);
  return [...repository.invalidTexts.keys()].filter((key) => repository.hasInvalidText(key));
}

/** Validates every backed-up value. A collection can be large, so only the records read so far are included. */
export const detectDamageAtom = atom(null, (get, set) => {
  for (const { key, kind, format, isBackedUp } of get(storedDefinitionsAtom)) {
    if (isBackedUp && kind === 'value') get(repositoryAtom).readValue(key, format);
  }
  const findDefinition = get(definitionFinderAtom);
  const keys = new Set([...get(replacedInvalidKeysAtom), ...listInvalidKeys(get)]);
  set(
    damagedKeysAtom,
    [...keys].filter((key) => findDefinition(key)?.isBackedUp),
  );
});

/** Replaces each invalid text with its valid parts, which moves the text to its recovery key. */
export const repairInvalidTextsAtom = atom(null, (get, set) => {
  const repository = get(repositoryAtom);
  const findDefinition = get(definitionFinderAtom);
  for (const key of listInvalidKeys(get)) {
    const format = findDefinition(key)?.format;
    if (format === undefined) continue;
    repository.writeValue(key, format, repository.readValue(key, format));
    set(replacedInvalidKeysAtom, (keys) => [...keys, key]);
  }
});

export const acknowledgeDamageAtom = atom(null, (get, set) => {
  set(repairInvalidTextsAtom);
  if (get(replacedInvalidKeysAtom).length > 0) set(replacedInvalidKeysAtom, []);
  set(damagedKeysAtom, []);
});
