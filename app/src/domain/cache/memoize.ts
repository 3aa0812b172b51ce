/** Returns `calculateValue` with a cache of every result. */
export function memoizeFunction<Key, Value>(calculateValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? calculateValue(key);
    cache.set(key, value);
    return value;
  };
}
