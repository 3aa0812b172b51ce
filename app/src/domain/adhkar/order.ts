/** Sorts `items` by `orderedIds`. Items that it does not list follow, in their own order. */
export function applyOrder<Item extends { id: string }>(items: Item[], orderedIds: string[] = []): Item[] {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  return items
    .map((item, index) => ({ item, sortKey: indexById.get(item.id) ?? orderedIds.length + index }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns `ids` with `movedId` at `toIndex`. */
export function moveId(ids: string[], movedId: string, toIndex: number): string[] {
  const otherIds = ids.filter((id) => id !== movedId);
  return [...otherIds.slice(0, toIndex), movedId, ...otherIds.slice(toIndex)];
}
