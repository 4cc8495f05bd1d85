/** One shared empty list, so that "nothing" keeps its identity for the caches. */
export const NONE = Object.freeze([]);

export const sumOf = (items, field) => items.reduce((sum, item) => sum + (item[field] ?? 0), 0);

export const countTo = (length) => Array.from({ length }, (_, index) => index);

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export function groupInto(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Replaces the records that share a key, in place, and appends the others. */
export const upsert = (records, incoming, key = 'id') => [
  ...new Map([...records, ...incoming].map((record) => [record[key], record])).values(),
];

export const toggled = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
