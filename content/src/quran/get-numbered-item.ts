/** Returns the element of `items` at the one-based `itemNumber`. `parameterName` names it in the error. */
export function getNumberedItem<Item>(
  items: readonly Item[],
  itemNumber: number,
  parameterName: string,
): Item {
  const item = items[itemNumber - 1];
  if (item === undefined) {
    throw new RangeError(
      `${parameterName} must be an integer from 1 to ${items.length}, received ${itemNumber}`,
    );
  }
  return item;
}
