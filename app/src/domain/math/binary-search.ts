/**
 * Returns the first index below `length` that satisfies `predicate`, or `length` if none does. `predicate` must also
 * hold for every later index.
 */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
