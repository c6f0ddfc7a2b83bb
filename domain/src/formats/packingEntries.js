import { getPackingKey, PACKING_CATEGORIES, parsePackingEntry } from '../packing/index.js';

export const BULLET_PATTERN =
  /^(?:(?:[-–—+•·◦▪●○■‣→>☐☑☒□✓✔✅⬜]\ufe0f?|\*(?!\*)|\[[ xX]?\]|\d+[.)](?!\d)|[a-z]\))\s*)+/;
const LEADING_COUNT_PATTERN =
  /^(\d{1,2}) (?!(?:x|mm|cm|m|ml|l|litres?|liters?|oz|g|kg|gb|tb|w|in|inch|ft|gallon|quart|person|season|day|piece|pack|euros?|dollars?)\b)(?:(?:pairs?|pcs|pieces)(?: of)? |[-–—] )?(?=[^\d×*])/i;
const TRAILING_COUNT_PATTERN =
  /(?: ?[([][x×]? ?(\d+) ?(?:x|×|pairs?|pcs)?[)\]]|(?: [-–—]|:) ?(\d+) ?(?:x|×|pairs?|pcs)?| (\d+) ?(?:x|×|pairs?|pcs))$/i;
/** A larger number, or one after a model or measure, is part of the name, as in "SPF 50". */
const BARE_COUNT_PATTERN =
  /(?<!\b(?:spf|factor|size|iphone|ipad|pixel|switch|hero|pro|watch|kindle|ps|omega|vitamin \w|no\.?|[x×*])) (1?\d|20)$/i;
/** Markdown emphasis around a whole entry, or a Markdown link. */
const MARKUP_PATTERN = /^(\*\*|__|~~)(.+)\1$|\[([^[\]]+)\]\(https?:[^)]*\)/;

export function findKnownCategory(text) {
  return PACKING_CATEGORIES.find((category) => getPackingKey(category) === getPackingKey(text));
}

/** As `parsePackingEntry`, with the looser quantities of a pasted list, which a preview confirms. */
export function parseListEntry(text, category) {
  const entry = text.trim().replace(/\s+/g, ' ').replace(MARKUP_PATTERN, '$2$3');
  const pattern = [TRAILING_COUNT_PATTERN, LEADING_COUNT_PATTERN, BARE_COUNT_PATTERN].find(
    (candidate) => candidate.test(entry),
  );
  const isExplicit = parsePackingEntry(entry).name !== entry;
  const count = pattern?.exec(entry).slice(1).find(Boolean);
  const item = parsePackingEntry(
    pattern && !isExplicit ? `${count} x ${entry.replace(pattern, '')}` : entry,
  );
  return category ? { ...item, category: findKnownCategory(category) ?? category } : item;
}
