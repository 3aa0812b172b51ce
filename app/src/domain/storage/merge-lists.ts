import { mergeValues, type ConflictResolver } from './merge-values';

/**
 * Applies `mergeValues` to the items of each ID, in the order of `localItems` followed by that of `remoteItems`.
 * Without `baseItems`, it returns their union.
 */
export function mergeListsById<Item>(
  localItems: Item[],
  remoteItems: Item[],
  getId: (item: Item) => string | number,
  baseItems: Item[] = [],
  resolveConflict?: ConflictResolver<NonNullable<Item>>,
): Item[] {
  const indexItems = (items: Item[]): Map<string | number, Item> =>
    new Map(items.map((item) => [getId(item), item]));
  const local = indexItems(localItems);
  const remote = indexItems(remoteItems);
  const base = indexItems(baseItems);
  return [...new Set([...local.keys(), ...remote.keys()])]
    .map((id) => mergeValues(local.get(id), remote.get(id), base.get(id), resolveConflict))
    .filter((item) => item !== undefined);
}
