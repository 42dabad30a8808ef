export function sumBy(items, getValue) {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Returns the first item with the highest getScore(item), or undefined when there are none. */
export function maxBy(items, getScore) {
  let bestItem;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

/** Caches the results of a one-argument function. A call that throws is not cached. */
export function memoize(compute) {
  const cache = new Map();
  let lastArgument;
  let lastResult;
  return (argument) => {
    // Comparing with the previous argument is much cheaper than hashing a newly parsed string.
    if (argument === lastArgument) return lastResult;
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    lastArgument = argument;
    lastResult = result;
    return result;
  };
}

/** Like memoize, for two arguments. */
export function memoizePair(compute) {
  const getCache = memoize((first) => memoize((second) => compute(first, second)));
  return (first, second) => getCache(first)(second);
}
