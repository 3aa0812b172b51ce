/** NaN for no values. */
export function calculateMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** NaN for no values. */
export function calculateMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** Returns the fraction of `items` that match, or 0 for no items. */
export function calculateShare<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / Math.max(items.length, 1);
}

export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** Returns each item with the one after it. */
export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
