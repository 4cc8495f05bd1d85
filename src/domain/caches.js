const cachedIn = (results, compute) => (key) => {
  let result = results.get(key);
  if (result === undefined && !results.has(key)) {
    result = compute(key);
    results.set(key, result);
  }
  return result;
};

/** Records are never changed in place, so a result holds for as long as its argument lives. */
export const cacheByIdentity = (compute) => cachedIn(new WeakMap(), compute);

/** For a result that depends on a text alone, where the same texts recur. */
export const cacheByText = (compute) => cachedIn(new Map(), compute);
