import { suggestPackingCategory } from './categories.js';

/**
 * Reads "5 x Socks" or "Socks x5" as `{ name, category, quantity }`, which a schema has yet to
 * validate. A number with no multiplication sign belongs to the name, as in "35 mm film".
 */
export function parsePackingEntry(text) {
  const entry = text.trim().replace(/\s+/g, ' ');
  const match = entry.match(/^(\d+) ?(?:x |[×*] ?)/i) ?? entry.match(/(?: [x*]| ?×) ?(\d+)$/i);
  const name = match
    ? entry.slice(0, match.index) + entry.slice(match.index + match[0].length)
    : entry;
  return { name, category: suggestPackingCategory(name), quantity: match ? Number(match[1]) : 1 };
}
