import { createCorrectionIndex, findCorrections, type CorrectionIndex } from './correction-index';
import { createSortedIndex, findExactEnd, findLowerBound, type SortedIndex } from './sorted-index';

/** A prefix of up to this many letters is found without a binary search. */
const MAX_HASHED_PREFIX_LENGTH = 3;

/** The part of a `Dictionary` that is plain JSON. */
export interface DictionaryFile<Value> extends SortedIndex<Value> {
  corrections: CorrectionIndex;
}

/** A multimap that finds a key as it is, by a prefix, or with a typing error. */
export interface Dictionary<Value> extends DictionaryFile<Value> {
  /** For each key and each short prefix, the index of the first key that starts with it. */
  starts: Map<string, number>;
  maxKeyLength: number;
}

export function createDictionaryFile<Value>(entries: [key: string, value: Value][]): DictionaryFile<Value> {
  const { keys, values } = createSortedIndex(entries);
  return { keys, values, corrections: createCorrectionIndex(keys) };
}

export function toDictionary<Value>({ keys, values, corrections }: DictionaryFile<Value>): Dictionary<Value> {
  const starts = new Map<string, number>();
  let maxKeyLength = 0;
  keys.forEach((key, index) => {
    if (starts.has(key)) return;
    if (key.length > maxKeyLength) maxKeyLength = key.length;
    starts.set(key, index);
    for (let length = Math.min(key.length - 1, MAX_HASHED_PREFIX_LENGTH); length > 0; length--) {
      const prefix = key.slice(0, length);
      if (starts.has(prefix)) break;
      starts.set(prefix, index);
    }
  });
  return { keys, values, corrections, starts, maxKeyLength };
}

/** Returns the index of the first key that starts with `prefix`, or -1. */
export function findPrefixStart({ keys, starts }: Dictionary<unknown>, prefix: string): number {
  const hashedStart = starts.get(prefix);
  if (hashedStart !== undefined) return hashedStart;
  if (prefix.length <= MAX_HASHED_PREFIX_LENGTH) return -1;
  const minStart = starts.get(prefix.slice(0, MAX_HASHED_PREFIX_LENGTH));
  if (minStart === undefined) return -1;
  const start = findLowerBound(keys, prefix, minStart);
  return keys[start]?.startsWith(prefix) ? start : -1;
}

export function findExactValues<Value>({ keys, values, starts }: Dictionary<Value>, key: string): Value[] {
  const start = starts.get(key);
  return start === undefined ? [] : values.slice(start, findExactEnd(keys, key, start));
}

export function findPrefixValues<Value>(dictionary: Dictionary<Value>, prefix: string): Value[] {
  const start = findPrefixStart(dictionary, prefix);
  if (start === -1) return [];
  const { keys, values } = dictionary;
  let end = start + 1;
  while (keys[end]?.startsWith(prefix)) end++;
  return values.slice(start, end);
}

/** Returns the values whose key is at most one typing error from `key`. */
export function findCorrectedValues<Value>(dictionary: Dictionary<Value>, key: string): Value[] {
  if (key.length > dictionary.maxKeyLength + 1) return [];
  const values: Value[] = [];
  for (const correction of findCorrections(dictionary.corrections, dictionary.keys, key))
    values.push(...findExactValues(dictionary, correction));
  return values;
}
