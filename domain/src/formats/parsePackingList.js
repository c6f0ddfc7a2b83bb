import { packingContentSchema } from '../packing/index.js';
import { assertImportable, assertImportRowCount, cleanImportedText } from './importLimits.js';
import { parsePackingOutline } from './packingOutline.js';
import { parsePackingTable } from './packingTable.js';

const MAX_LINE_LENGTH = 5000;
const TITLE_PATTERN =
  /\b(packing ?list|checklist|to pack|packing for)\b|\bpacking\W*$|^\W*(items?|name)\W*$/i;

/**
 * Returns `{ name, category, quantity }` for each item of a pasted list or CSV text. A row that
 * cannot be read is returned with a `problem`. Text of the wrong kind or size throws.
 */
export function parsePackingList(text) {
  const lines = cleanImportedText(text)
    .normalize('NFKC')
    .split('\n')
    .filter((line) => line.trim() && !line.startsWith('```'));
  assertImportRowCount(lines.length);
  const isOtherFormat = /^\s*(BEGIN:V|<[?!a-z]|\{|\[\s*[{"]|%PDF)/i.test(lines[0] ?? '');
  assertImportable(
    !isOtherFormat && lines.every((line) => line.length <= MAX_LINE_LENGTH),
    'This isn’t a text list or a CSV file.',
  );

  const body = lines.filter((line, index) => index > 0 || !TITLE_PATTERN.test(line)).join('\n');
  const items = parsePackingTable(body) ?? parsePackingOutline(body);
  assertImportRowCount(items.length);
  return items.map((item) => {
    const problem = item.problem ?? packingContentSchema.safeParse(item).error?.issues[0].message;
    return problem ? { ...item, problem } : item;
  });
}
