/**
 * Caches the result for each first argument, for as long as that object lives and the other
 * arguments stay identical. Every caller of a hook then shares one computation.
 */
export function memoizeByIdentity<Key extends object, Rest extends unknown[], Result>(
  compute: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  const entriesByKey = new WeakMap<Key, { rest: Rest; result: Result }>();
  return (key, ...rest) => {
    const entry = entriesByKey.get(key);
    if (entry?.rest.length === rest.length && rest.every((value, i) => value === entry.rest[i])) {
      return entry.result;
    }
    const result = compute(key, ...rest);
    entriesByKey.set(key, { rest, result });
    return result;
  };
}
