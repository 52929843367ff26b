interface Cache<Key, Value> {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
}

function memoizeInCache<Key, Value>(cache: Cache<Key, Value>, buildValue: (key: Key) => Value): (key: Key) => Value {
  return key => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = buildValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches the result of `buildValue` for as long as its immutable argument is in use. */
export function memoizeByReference<Key extends object, Value>(buildValue: (key: Key) => Value): (key: Key) => Value {
  return memoizeInCache(new WeakMap<Key, Value>(), buildValue);
}

/** Caches every result of `buildValue`, so its ids must come from a small set, such as the stations. */
export function memoizeById<Value>(buildValue: (id: string) => Value): (id: string) => Value {
  return memoizeInCache(new Map<string, Value>(), buildValue);
}
