/** Returns `localItems`, followed by each of `remoteItems` whose ID is not among them. */
export function mergeListsById<Item>(
  localItems: Item[],
  remoteItems: Item[],
  getId: (item: Item) => string | number,
): Item[] {
  const localIds = new Set(localItems.map(getId));
  return [...localItems, ...remoteItems.filter((item) => !localIds.has(getId(item)))];
}
