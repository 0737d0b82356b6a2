/** Caches the result for each `input` object until it is garbage-collected. `input` must be immutable. */
export function memoizeByIdentity<Input extends object, Result>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, Result>();
  return input => {
    let result = cache.get(input);
    if (result === undefined) {
      result = computeResult(input);
      cache.set(input, result);
    }
    return result;
  };
}
