import { BULLET_PATTERN, findKnownCategory, parseListEntry } from './packingEntries.js';

const HEADING_PATTERN = /^(?:#+(.+)|\*\*(.+?):?\*\*:?|\[(.{2,})\]|[=-]{2,}(.+?)[=-]{2,}|(.+):)$/;
const INDENT_PATTERN = /^(\t| {2})/;
/** A spreadsheet with one filled column quotes the cells that hold a separator. */
const QUOTED_CELL_PATTERN = /^[,;]*"((?:[^"]|"")+)"[,;]*$/;
const LABELLED_LIST_PATTERN = /^([^:,;]+):\s*(\D.*|.*[,;].*)$/;
/** Not inside brackets, inside a decimal number, or before a lone quantity. */
const SEPARATOR_PATTERN = /(?:[;|\t]|(?<!\d),|,(?!\d))(?![^(]*\))(?!\s*\d+\s*(?:[,;]|$))/;

function readHeading(indentedLine, indentedNextLine, hasLowerCase) {
  const [line, nextLine] = [indentedLine.trim(), indentedNextLine.trim()];
  const markedHeading = HEADING_PATTERN.exec(line)?.slice(1).find(Boolean);
  if (markedHeading) return markedHeading.replace(BULLET_PATTERN, '').replace(/:$/, '').trim();
  const isImplied =
    findKnownCategory(line) ||
    BULLET_PATTERN.test(nextLine) ||
    (!INDENT_PATTERN.test(indentedLine) && INDENT_PATTERN.test(indentedNextLine)) ||
    (hasLowerCase && /^[A-Z][A-Z &]{5,}$/.test(line));
  return nextLine && isImplied && !BULLET_PATTERN.test(line) && !/\d/.test(line) ? line : null;
}

/** Returns each line's heading or null. A heading that is only implied needs an item under it. */
function listHeadings(lines) {
  const hasLowerCase = lines.some((line) => /[a-z]/.test(line));
  const headings = lines.map((line, index) =>
    readHeading(line, lines[index + 1] ?? '', hasLowerCase),
  );
  const isItem = (index) =>
    index > 0 && headings[index + 1] && !HEADING_PATTERN.test(lines[index].trim());
  return headings.map((heading, index) => (isItem(index) ? null : heading));
}

/** Returns the items of a list with bullets, checkboxes, headings or several items on a line. */
export function parsePackingOutline(text) {
  const lines = text.split('\n').filter((line) => /[^-=_*\s]/.test(line));
  const headings = listHeadings(lines);
  let category = null;
  return lines.flatMap((line, index) => {
    const heading = headings[index];
    category = heading ?? category;
    if (heading) return [];
    const content = line.trim().replace(BULLET_PATTERN, '');
    const [, quotedCell] = QUOTED_CELL_PATTERN.exec(content) ?? [];
    if (quotedCell) return parseListEntry(quotedCell.replace(/""/g, '"'), category);
    const [, label, labelledEntries] = LABELLED_LIST_PATTERN.exec(content) ?? [];
    const isLabelled =
      label && (findKnownCategory(label) || SEPARATOR_PATTERN.test(labelledEntries));
    return (isLabelled ? labelledEntries : content)
      .split(SEPARATOR_PATTERN)
      .filter((entry) => entry.trim())
      .map((entry) => entry.replace(/^ (?:and|&) /, ''))
      .map((entry) =>
        parseListEntry(entry.replace(/[,;|\t]\s*(\d+)\s*$/, ' x$1'), isLabelled ? label : category),
      );
  });
}
