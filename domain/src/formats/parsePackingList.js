import { packingContentSchema } from '../packing/index.js';
import { assertImportable, assertImportRowCount, cleanImportedText } from './importLimits.js';
import { parsePackingOutline } from './packingOutline.js';
import { parsePackingTable } from './packingTable.js';

const MAX_LINE_LENGTH = 5000;
const TITLE_PATTERN =
  /\b(packing ?list|checklist|to pack|packing for)\b|\bpacking\W*$|^\W*(items?|name)\W*$/i;
/** Word separates its bullets, some of them letters or private-use characters, with a tab. */
const TABBED_BULLET_PATTERN = /^\s*(?:[o§•·◦▪●○\uf000-\uf0ff-]|\w[.)])\t/;

/** Drops a title, but not the items that follow it on its line. */
function removeTitle(line = '') {
  const [, title, entries] = /^([^:]+):(.+[,;].*[^,;\s].*)$/.exec(line) ?? [];
  if (title && TITLE_PATTERN.test(title)) return entries;
  const isList = line.split(/[,;]/).filter((entry) => entry.trim()).length > 2;
  return TITLE_PATTERN.test(line) && !isList ? '' : line;
}

/**
 * Returns `{ name, category, quantity }` for each item of a pasted list or CSV text. A row that
 * cannot be read is returned with a `problem`. Text of the wrong kind or size throws.
 */
export function parsePackingList(text) {
  const lines = cleanImportedText(text)
    .normalize('NFKC')
    .split('\n')
    .map((line) => line.replace(TABBED_BULLET_PATTERN, '- '))
    .filter((line) => line.trim() && !/^(```|sep=.$)/.test(line));
  assertImportRowCount(lines.length);
  const isOtherFormat = /^\s*(BEGIN:V|<[?!a-z]|\{|\[\s*[{"]|%PDF)/i.test(lines[0] ?? '');
  assertImportable(
    !isOtherFormat && lines.every((line) => line.length <= MAX_LINE_LENGTH),
    'This isn’t a text list or a CSV file.',
  );

  const body = [removeTitle(lines[0]), ...lines.slice(1)].join('\n');
  const items = parsePackingTable(body) ?? parsePackingOutline(body);
  assertImportRowCount(items.length);
  return items.map((item) => {
    const problem = item.problem ?? packingContentSchema.safeParse(item).error?.issues[0].message;
    return problem ? { ...item, problem } : item;
  });
}
