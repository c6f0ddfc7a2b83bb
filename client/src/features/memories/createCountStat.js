/** Returns one of `StatRow`'s stats. */
export function createCountStat(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return { value: count.toLocaleString('en-US'), label: count === 1 ? singularNoun : pluralNoun };
}
