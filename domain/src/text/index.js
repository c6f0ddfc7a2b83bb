/** "1 day", "1,200 days" */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singularNoun : pluralNoun}`;
}
