/** Caches results by the arguments, which must be primitives. Past `maxEntryCount` it evicts the oldest entry. */
export function memoizeResults(computeResult, maxEntryCount) {
  const resultsByKey = new Map();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    if (!resultsByKey.has(key)) {
      resultsByKey.set(key, computeResult(...parameters));
    }
    if (resultsByKey.size > maxEntryCount) {
      const [oldestKey] = resultsByKey.keys();
      resultsByKey.delete(oldestKey);
    }
    return resultsByKey.get(key);
  };
}
