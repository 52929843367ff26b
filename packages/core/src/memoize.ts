/** Caches the result of `buildValue` for as long as its immutable argument is in use. */
export function memoizeByReference<Key extends object, Value>(buildValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return key => {
    const cachedValue = valuesByKey.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = buildValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

/** Caches the result of `buildValue` for each pair of ids. The ids must come from a small set, such as the stations. */
export function memoizeByIdPair<Value>(
  buildValue: (firstId: string, secondId: string) => Value
): (firstId: string, secondId: string) => Value {
  const valuesByFirstId = new Map<string, Map<string, Value>>();
  return (firstId, secondId) => {
    const valuesBySecondId = valuesByFirstId.get(firstId) ?? new Map<string, Value>();
    const cachedValue = valuesBySecondId.get(secondId);
    if (cachedValue !== undefined) return cachedValue;

    const value = buildValue(firstId, secondId);
    valuesByFirstId.set(firstId, valuesBySecondId.set(secondId, value));
    return value;
  };
}
