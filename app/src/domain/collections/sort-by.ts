/** Returns a copy of `items` in ascending order of key. The sort is stable, and calls `getKey` once per item. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item, index: number) => number): Item[] {
  return items
    .map((item, index) => ({ item, key: getKey(item, index) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
