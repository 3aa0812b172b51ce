import {
  createDictionaryFile,
  findCorrectedValues,
  findExactValues,
  toDictionary,
  type Dictionary,
} from '../../search/dictionary';
import { splitWords } from '../../search/language-rules';
import { toConsonantKey, toNameKey } from '../../search/spelling';
import { classifyWords } from './reference-words';

/** The Arabic article, also as each language writes it before a sun letter: "ash", "asy", "ach". */
const ARTICLE = /^(?:(?:[aeu]l|[ae](?:[cdstz]h|sy|dz|ts|[dnrstz])|আ[লনরসতদযশ]) |ال(?=..))/;

/** Finds a value by an Arabic name in any spelling. */
export interface NameIndex<Value> {
  names: Dictionary<Value>;
  consonants: Dictionary<Value>;
}

/** Returns the keys of `normalizedName` with and without its article. */
export function listNameKeys(normalizedName: string): string[] {
  const bareName = normalizedName.replace(ARTICLE, '');
  return (bareName === normalizedName ? [bareName] : [normalizedName, bareName])
    .map(toNameKey)
    .filter(Boolean);
}

/** Labels such as "verse" are left out of a name, as they are left out of a query. */
export function createNameIndex<Value>(entries: [names: string[], value: Value][]): NameIndex<Value> {
  const keyEntries = entries.flatMap(([names, value]) => {
    const keys = names.flatMap((name) => listNameKeys(classifyWords(splitWords(name)).name));
    return [...new Set(keys)].map((key): [string, Value] => [key, value]);
  });
  return {
    names: toDictionary(createDictionaryFile(keyEntries)),
    consonants: toDictionary(
      createDictionaryFile(keyEntries.map(([key, value]) => [toConsonantKey(key), value])),
    ),
  };
}

/** Returns the values that `findValues` finds for each of `keys`. */
export function findForEachKey<Value>(
  dictionary: Dictionary<Value>,
  keys: string[],
  findValues: (dictionary: Dictionary<Value>, key: string) => Value[],
): Value[] {
  // Without a JIT, `flatMap` takes several times as long.
  const values: Value[] = [];
  keys.forEach((key) => values.push(...findValues(dictionary, key)));
  return values;
}

/** The consonants of a key that is mostly vowels match unrelated names: those of "tarawih" give Al-Isra and At-Tur. */
function hasFewVowels(key: string): boolean {
  return key.length <= 2 * toConsonantKey(key).length + 1;
}

/** Returns the values whose name differs from one of `keys` in one vowel, then in its vowels, then in one letter. */
export function findSimilarNames<Value>({ names, consonants }: NameIndex<Value>, keys: string[]): Value[] {
  const consonantMatches = findForEachKey(
    consonants,
    keys.filter(hasFewVowels).map(toConsonantKey),
    findExactValues,
  );
  const corrections = findForEachKey(names, keys, findCorrectedValues);
  return corrections
    .filter((value) => consonantMatches.includes(value))
    .concat(consonantMatches, corrections);
}
