import { hasPrefix, MIN_CORRECTED_LENGTH, type SortedIndex } from './sorted-index';

/** Stands for any one letter. No normalized text has it. */
const WILDCARD = '*';

/** Corrects typing errors faster than `listCorrectedValues`, but has an entry for each letter, so it suits few keys. */
export interface CorrectionIndex<Value> extends SortedIndex<Value> {
  /** By each key, and by the key with each of its letters replaced by `WILDCARD`. */
  valuesByPattern: Map<string, Value[]>;
}

function listPatterns(key: string): string[] {
  return [key, ...[...key].map((_, index) => key.slice(0, index) + WILDCARD + key.slice(index + 1))];
}

export function createCorrectionIndex<Value>({ keys, values }: SortedIndex<Value>): CorrectionIndex<Value> {
  const valuesByPattern = new Map<string, Value[]>();
  values.forEach((value, index) => {
    for (const pattern of listPatterns(keys[index] ?? ''))
      valuesByPattern.set(pattern, [...(valuesByPattern.get(pattern) ?? []), value]);
  });
  return { keys, values, valuesByPattern };
}

/** Returns the values whose key is one deletion, transposition, substitution or insertion from `key`. */
export function findCorrections<Value>(index: CorrectionIndex<Value>, key: string): Value[] {
  if (key.length < MIN_CORRECTED_LENGTH) return [];
  const patterns: string[] = [];
  for (let offset = 0; offset < key.length; offset++) {
    const head = key.slice(0, offset);
    if (!hasPrefix(index, head)) break;
    const letter = key.charAt(offset);
    const tail = key.slice(offset + 1);
    patterns.push(
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      head + WILDCARD + tail,
      head + WILDCARD + letter + tail,
    );
  }
  return patterns
    .filter((pattern) => index.valuesByPattern.has(pattern))
    .flatMap((pattern) => index.valuesByPattern.get(pattern) ?? []);
}
