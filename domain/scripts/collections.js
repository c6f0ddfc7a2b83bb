export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the item with the lowest `getValue(item)`. */
export function findMinimum(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((a, b) => Math.min(a, b)))];
}
