/** Calls `createValue` once for each key. Nothing is evicted, so the set of keys must be small. */
export function memoizeByKey<Key, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();

  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = createValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
