const MAX_ENTRY_COUNT = 20_000;

/** Caches a pure function by its argument. The cache is cleared at `MAX_ENTRY_COUNT` entries. */
export function memoize<Key extends string | number, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
