export function sumBy<Item>(items: readonly Item[], getTerm: (item: Item) => number): number {
  return items.reduce((total, item) => total + getTerm(item), 0);
}

/** Returns the upper median for an even count, and NaN for no values. */
export function calculateMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** NaN for no values. */
export function calculateMean(values: number[]): number {
  return sumBy(values, (value) => value) / values.length;
}

/** Returns the fraction of `items` that match, or 0 for no items. */
export function calculateShare<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / Math.max(items.length, 1);
}
