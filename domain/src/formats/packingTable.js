import Papa from 'papaparse';
import { BULLET_PATTERN, findKnownCategory, parseListEntry } from './packingEntries.js';

const DELIMITERS = ['\t', ';', '|', ','];
const MAX_HEADER_ROW_INDEX = 10;
const HEADER_PATTERNS = {
  name: /^(items?|name|item name|packing item|things?|article|artikel|what)$/,
  quantity: /^(quantity|qty|count|amount|number|no|how many|anzahl|menge|cantidad|quantité|#)$/,
  category: /^(category|section|group|type)$/,
};
const QUANTITY_PATTERN = /^[x×]? ?(\d+)(?:[.,]0{1,2})? ?(?:x|×|pairs?|pcs)?$/i;
/** Spreadsheets write their checkboxes as TRUE and FALSE. */
const CHECKBOX_PATTERN = /^(true|false|\[[ x]?\]|[☐☑☒✓✔])$/i;

function findHeaderColumns(row) {
  const labels = row.map((cell) =>
    cell
      .toLowerCase()
      .replace(/\(.*\)|[.:*]/g, '')
      .replace(/[\s_]+/g, ' ')
      .trim(),
  );
  const [name, quantity, category] = Object.values(HEADER_PATTERNS).map((pattern) =>
    labels.findIndex((label) => pattern.test(label)),
  );
  return { name: name >= 0 ? name : labels.indexOf('description'), quantity, category };
}

/** Without a header, a table needs a column that is mostly quantities or known categories. */
function inferColumns(rows) {
  const indexes = [...(rows.at(-1) ?? []).keys()];
  const findColumn = (isMatch, candidates = indexes) =>
    candidates.find(
      (index) => rows.filter((row) => row[index] && isMatch(row[index])).length > rows.length / 2,
    ) ?? -1;
  const quantity = findColumn((cell) => QUANTITY_PATTERN.test(cell));
  const category = findColumn(findKnownCategory);
  const checkbox = findColumn((cell) => CHECKBOX_PATTERN.test(cell));
  const [name, otherColumn = -1] = indexes.filter(
    (index) => ![quantity, category, checkbox].includes(index) && findColumn(Boolean, [index]) >= 0,
  );
  const isTable =
    indexes.length <= 4 &&
    name !== undefined &&
    Math.max(quantity, category, checkbox) >= 0 &&
    rows.length > 1;
  return isTable ? { name, quantity, category: category >= 0 ? category : otherColumn } : null;
}

function hasCategoryColumns([header = [], ...rows]) {
  return rows.length > 0 && header.filter(findKnownCategory).length > 1;
}

/** Turns a sheet with one column per category into one row per item. */
function unpivotCategoryColumns([header, ...rows]) {
  return {
    columns: { name: 0, category: 1 },
    rows: rows
      .flatMap((row) => row.map((name, index) => [name, header[index]]))
      .filter(([name]) => name),
  };
}

function findTable(text, delimiter) {
  const rows = Papa.parse(text, { delimiter })
    .data.map((row) => row.map((cell) => cell.trim()))
    .filter((row) => row.some((cell) => /[^-:\s]/.test(cell)));
  const headerIndex = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .findIndex((row) => row.length > 1 && findHeaderColumns(row).name >= 0);
  if (headerIndex < 0 && hasCategoryColumns(rows)) return unpivotCategoryColumns(rows);
  if (headerIndex < 0) return { columns: inferColumns(rows), rows };
  const columns = findHeaderColumns(rows[headerIndex]);
  const isRepeatedHeader = (row) => row.join() === rows[headerIndex].join();
  return { columns, rows: rows.slice(headerIndex).filter((row) => !isRepeatedHeader(row)) };
}

function readRow(row, columns) {
  const [nameCell = '', quantityText, category] = [
    columns.name,
    columns.quantity,
    columns.category,
  ].map((index) => row[index]);
  const name = nameCell.replace(BULLET_PATTERN, '');
  if (!name || /^total:?$/i.test(name)) {
    return { name: row.filter(Boolean).join(', '), problem: 'This row doesn’t name an item.' };
  }
  if (!quantityText) return parseListEntry(name, category);
  const quantity = Number(QUANTITY_PATTERN.exec(quantityText)?.[1] ?? 0);
  return { ...parseListEntry(`1 x ${name}`, category), quantity };
}

/** Returns the items of delimited `text`, or null when it is not a table. */
export function parsePackingTable(text) {
  const table = DELIMITERS.filter((delimiter) => text.includes(delimiter))
    .map((delimiter) => findTable(text, delimiter))
    .find(({ columns }) => columns);
  return table ? table.rows.map((row) => readRow(row, table.columns)) : null;
}
