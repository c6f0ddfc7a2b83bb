import { findKnownCategory, parseListEntry } from './packingEntries.js';

const BULLET_PATTERN =
  /^(?:(?:[-–—+•·◦▪●○☐☑☒□✓✔✅⬜]\ufe0f?|\*(?!\*)|\[[ xX]?\]|\d+[.)](?!\d))\s*)+/;
const HEADING_PATTERN = /^(?:#+(.+)|\*\*(.+?):?\*\*:?|\[(.{2,})\]|[=-]{2,}(.+?)[=-]{2,}|(.+):)$/;
const LABELLED_LIST_PATTERN = /^([^:,;]+):\s*(\D.*|.*[,;].*)$/;
/** Not inside brackets, inside a decimal number, or before a lone quantity. */
const SEPARATOR_PATTERN = /(?:[;|\t]|(?<!\d),|,(?!\d))(?![^(]*\))(?!\s*\d+\s*(?:[,;]|$))/;

function readHeading(line, nextLine, hasLowerCase) {
  const markedHeading = HEADING_PATTERN.exec(line)?.slice(1).find(Boolean);
  if (markedHeading) return markedHeading.replace(BULLET_PATTERN, '').replace(/:$/, '').trim();
  const isImplied =
    findKnownCategory(line) ||
    BULLET_PATTERN.test(nextLine) ||
    (hasLowerCase && /^[A-Z][A-Z &]{5,}$/.test(line));
  return nextLine && isImplied && !BULLET_PATTERN.test(line) && !/\d/.test(line) ? line : null;
}

/** Returns the items of a list with bullets, checkboxes, headings or several items on a line. */
export function parsePackingOutline(text) {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => /[^-=_*\s]/.test(line));
  const hasLowerCase = /[a-z]/.test(text);
  let category = null;
  return lines.flatMap((line, index) => {
    const heading = readHeading(line, lines[index + 1] ?? '', hasLowerCase);
    category = heading ?? category;
    if (heading) return [];
    const content = line.replace(BULLET_PATTERN, '');
    const [, label, labelledEntries] = LABELLED_LIST_PATTERN.exec(content) ?? [];
    const isLabelled =
      label && (findKnownCategory(label) || SEPARATOR_PATTERN.test(labelledEntries));
    return (isLabelled ? labelledEntries : content)
      .split(SEPARATOR_PATTERN)
      .filter((entry) => entry.trim())
      .map((entry) =>
        parseListEntry(entry.replace(/[,;|\t]\s*(\d+)\s*$/, ' x$1'), isLabelled ? label : category),
      );
  });
}
