/** A multimap as parallel arrays in ascending order of key, which needs no construction after it is parsed. */
export interface SortedIndex<Value> {
  keys: string[];
  values: Value[];
}

/** Entries of a `SortedIndex`. `end` is exclusive. */
export interface KeyRange {
  start: number;
  end: number;
}

/** The entries that start with a key. Those before `exactEnd` equal it. */
export interface PrefixRange extends KeyRange {
  exactEnd: number;
}

/** The letters of one alphabet differ only in these bits of their code. */
const ALPHABET_MASK = 0xff;

export function createSortedIndex<Value>(entries: [key: string, value: Value][]): SortedIndex<Value> {
  const sortedEntries = [...entries].sort(
    (first, second) => Number(first[0] > second[0]) - Number(first[0] < second[0]),
  );
  return { keys: sortedEntries.map(([key]) => key), values: sortedEntries.map(([, value]) => value) };
}

/** Returns the first index from `start` to `end` whose key is not less than `key`. */
export function findLowerBound<Key extends string | number>(
  keys: Key[],
  key: Key,
  start = 0,
  end = keys.length,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] ?? key) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the end of the keys that start with `prefix`, the first of which is at `start`. */
function findPrefixEnd(keys: string[], prefix: string, start: number, end: number): number {
  let low = start + 1;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle]?.startsWith(prefix)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the first index from `start` whose key is not `key`. */
export function findExactEnd(keys: string[], key: string, start: number): number {
  let end = start;
  while (keys[end] === key) end++;
  return end;
}

export function findPrefixRange(keys: string[], prefix: string, bounds?: KeyRange): PrefixRange {
  const maxEnd = bounds?.end ?? keys.length;
  const start = findLowerBound(keys, prefix, bounds?.start ?? 0, maxEnd);
  if (!keys[start]?.startsWith(prefix)) return { start, exactEnd: start, end: start };
  return {
    start,
    exactEnd: findExactEnd(keys, prefix, start),
    end: findPrefixEnd(keys, prefix, start, maxEnd),
  };
}

/** Divides the keys in `bounds`, which start with `head`, by their next letter of the alphabet of `letterCode`. */
function listBranches(
  keys: string[],
  head: string,
  bounds: KeyRange,
  letterCode: number,
): (KeyRange & { prefix: string })[] {
  const firstKey = head + String.fromCharCode(letterCode & ~ALPHABET_MASK);
  const lastKey = head + String.fromCharCode(letterCode | ALPHABET_MASK);
  const alphabetEnd = findLowerBound(keys, lastKey, bounds.start, bounds.end);
  const branches = [];
  let start = findLowerBound(keys, firstKey, bounds.start, alphabetEnd);
  while (start < alphabetEnd) {
    const prefix = (keys[start] ?? '').slice(0, head.length + 1);
    const end = findPrefixEnd(keys, prefix, start, alphabetEnd);
    branches.push({ prefix, start, end });
    start = end;
  }
  return branches;
}

/** Appends the range of `prefix` to `ranges`, unless it is empty. */
function addPrefixRange(ranges: PrefixRange[], keys: string[], prefix: string, bounds: KeyRange): void {
  const start = findLowerBound(keys, prefix, bounds.start, bounds.end);
  if (keys[start]?.startsWith(prefix)) ranges.push(findPrefixRange(keys, prefix, bounds));
}

/** Returns the ranges for each text that is one deletion, transposition, substitution or insertion from `key`. */
export function findCorrectedRanges(keys: string[], key: string): PrefixRange[] {
  const ranges: PrefixRange[] = [];
  let bounds: KeyRange = { start: 0, end: keys.length };
  for (let index = 0; index < key.length && bounds.start < bounds.end; index++) {
    const head = key.slice(0, index);
    const letter = key.charAt(index);
    const tail = key.slice(index + 1);
    addPrefixRange(ranges, keys, head + tail, bounds);
    addPrefixRange(ranges, keys, head + tail.charAt(0) + letter + tail.slice(1), bounds);
    for (const branch of listBranches(keys, head, bounds, letter.charCodeAt(0))) {
      addPrefixRange(ranges, keys, branch.prefix + tail, branch);
      addPrefixRange(ranges, keys, branch.prefix + letter + tail, branch);
    }
    bounds = findPrefixRange(keys, head + letter, bounds);
  }
  return ranges;
}

export function listExactValues<Value>({ keys, values }: SortedIndex<Value>, key: string): Value[] {
  const start = findLowerBound(keys, key);
  return values.slice(start, findExactEnd(keys, key, start));
}

export function listPrefixValues<Value>({ keys, values }: SortedIndex<Value>, prefix: string): Value[] {
  const { start, end } = findPrefixRange(keys, prefix);
  return values.slice(start, end);
}
