/** A shorter key is one error from too many others. */
const MIN_CORRECTED_LENGTH = 4;

/** More keys for each bucket make the index smaller and a lookup slower. */
const KEYS_PER_BUCKET = 2;
const MIN_BUCKET_COUNT = 2000;
const MAX_HASHED_LENGTH = 4;
/** The number of character codes. */
const MAX_KEY_COUNT = 2 ** 16;

/**
 * The buckets of a hash table, each with indexes of keys as character codes. One typing error leaves half of a key
 * intact, so a key is hashed by its length with its first half, and by its length with its second half.
 */
export type CorrectionIndex = string[];

/** Hashes the letters of `text` from `start` to `end`. */
function hashHalf(text: string, start: number, end: number, keyLength: number): number {
  let hash = keyLength;
  for (let offset = start; offset < end && offset < start + MAX_HASHED_LENGTH; offset++)
    hash = hash * 31 + text.charCodeAt(offset);
  return hash;
}

/** Hashes the start and the end of `text` as if they were the halves of a key of `keyLength`. */
function hashHalves(text: string, keyLength: number): number[] {
  const middle = keyLength >> 1;
  return [
    hashHalf(text, 0, middle, keyLength),
    hashHalf(text, text.length - (keyLength - middle), text.length, keyLength),
  ];
}

export function createCorrectionIndex(sortedKeys: string[]): CorrectionIndex {
  if (sortedKeys.length > MAX_KEY_COUNT)
    throw new RangeError(
      `sortedKeys must have at most ${MAX_KEY_COUNT} elements, received ${sortedKeys.length}`,
    );
  const bucketCount = Math.max(MIN_BUCKET_COUNT, Math.floor(sortedKeys.length / KEYS_PER_BUCKET));
  const buckets = new Array<string>(bucketCount).fill('');
  sortedKeys.forEach((key, keyIndex) => {
    if (key === sortedKeys[keyIndex - 1]) return;
    for (const hash of hashHalves(key, key.length))
      buckets[hash % bucketCount] += String.fromCharCode(keyIndex);
  });
  return buckets;
}

function findErrorOffset(text: string, key: string): number {
  let offset = 0;
  while (offset < text.length && text[offset] === key[offset]) offset++;
  return offset;
}

function transposeLetters(text: string, offset: number): string {
  return text.slice(0, offset) + text.charAt(offset + 1) + text.charAt(offset) + text.slice(offset + 2);
}

function isWithinOneError(text: string, key: string): boolean {
  const lengthDifference = text.length - key.length;
  if (lengthDifference > 1 || lengthDifference < -1) return false;
  const offset = findErrorOffset(text, key);
  if (lengthDifference === 1) return text.endsWith(key.slice(offset));
  if (lengthDifference === -1) return key.endsWith(text.slice(offset));
  return (
    text.endsWith(key.slice(offset + 1)) ||
    (text[offset] === key[offset + 1] && transposeLetters(text, offset) === key)
  );
}

/**
 * Returns the `keys` that are at most one deletion, transposition, substitution or insertion from `text`, in the order
 * of the error's offset.
 */
export function findCorrections(buckets: CorrectionIndex, keys: string[], text: string): string[] {
  const { length } = text;
  if (length < MIN_CORRECTED_LENGTH) return [];
  // A transposition in the middle changes both halves.
  const middle = length >> 1;
  const hashes = [hashHalf(transposeLetters(text, middle - 1), 0, middle, length)].concat(
    hashHalves(text, length - 1),
    hashHalves(text, length),
    hashHalves(text, length + 1),
  );
  const candidates = hashes.map((hash) => buckets[hash % buckets.length]).join('');
  const corrections: string[] = [];
  for (let offset = 0; offset < candidates.length; offset++) {
    const key = keys[candidates.charCodeAt(offset)] ?? '';
    if (isWithinOneError(text, key) && !corrections.includes(key)) corrections.push(key);
  }
  return corrections.sort((first, second) => findErrorOffset(text, first) - findErrorOffset(text, second));
}
