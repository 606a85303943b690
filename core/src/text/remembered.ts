const MOST_KEPT = 2000;

/** A pure function that keeps its recent results. Screens ask for the same ones on every render. */
export function remembered<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
  keyOf: (...args: Args) => string = (...args) => args.join('\n'),
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = keyOf(...args);
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MOST_KEPT) results.clear();
      results.set(key, (result = compute(...args)));
    }
    return result;
  };
}
