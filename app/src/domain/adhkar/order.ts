import { sortBy } from '../collections/sort-by';

/** Sorts `items` by `orderedIds`. Items that it does not list follow, in their own order. */
export function applyOrder<Item extends { id: string }>(items: Item[], orderedIds: string[] = []): Item[] {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  return sortBy(items, ({ id }, index) => indexById.get(id) ?? orderedIds.length + index);
}

/** Returns `ids` with `movedId` at `toIndex`. */
export function moveId(ids: string[], movedId: string, toIndex: number): string[] {
  const otherIds = ids.filter((id) => id !== movedId);
  return [...otherIds.slice(0, toIndex), movedId, ...otherIds.slice(toIndex)];
}
