/** Returns `calculateValue` with a cache of every result. */
export function memoizeFunction<Key, Value>(calculateValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = calculateValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
