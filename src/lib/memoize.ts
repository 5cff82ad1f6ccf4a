/** Caches the most recent result of `compute`, keyed by the identity of its arguments. */
export function memoizeLast<Args extends unknown[], Result>(compute: (...args: Args) => Result) {
  let cache: { args: Args; result: Result } | undefined;
  return (...args: Args): Result => {
    if (!cache || cache.args.some((arg, index) => arg !== args[index])) {
      cache = { args, result: compute(...args) };
    }
    return cache.result;
  };
}

/** Caches every result of `compute`, keyed by its argument. */
export function memoizeByKey<Key, Result>(compute: (key: Key) => Result) {
  const cache = new Map<Key, Result>();
  return (key: Key): Result => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key)!;
  };
}
