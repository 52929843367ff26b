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
