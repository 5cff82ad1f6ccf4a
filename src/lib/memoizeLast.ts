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
