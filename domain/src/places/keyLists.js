import { decodeInteger, encodeInteger } from './records.js';

const ROW_INDEX_WIDTH = 4;

/**
 * Builds a key list from `[key, rowIndex]` entries: one string of sorted `key \t rowIndex` lines,
 * with a line break at both ends. It is searched without being split.
 */
export function encodeKeyList(entries) {
  const lines = entries.map(
    ([key, rowIndex]) => `${key}\t${encodeInteger(rowIndex, ROW_INDEX_WIDTH)}`,
  );
  return `\n${lines.sort().join('\n')}\n`;
}

function findFirstLineOffset(keyList, key) {
  let low = 1;
  let high = keyList.length;
  while (low < high) {
    const lineOffset = keyList.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const tabOffset = keyList.indexOf('\t', lineOffset);
    if (keyList.slice(lineOffset, tabOffset) < key) low = tabOffset + ROW_INDEX_WIDTH + 2;
    else high = lineOffset;
  }
  return low;
}

/**
 * Calls `onMatch(rowIndex, isExact)` for every entry equal to `key`, and for the first
 * `maxPrefixMatchCount` longer entries that start with it.
 */
export function visitKeyMatches(keyList, key, maxPrefixMatchCount, onMatch) {
  let lineOffset = findFirstLineOffset(keyList, key);
  let prefixMatchCount = 0;
  while (keyList.startsWith(key, lineOffset)) {
    const tabOffset = keyList.indexOf('\t', lineOffset);
    const isExact = tabOffset - lineOffset === key.length;
    if (!isExact) prefixMatchCount += 1;
    if (prefixMatchCount > maxPrefixMatchCount) return;
    onMatch(decodeInteger(keyList, tabOffset + 1, ROW_INDEX_WIDTH), isExact);
    lineOffset = tabOffset + ROW_INDEX_WIDTH + 2;
  }
}

/** Whether at most one insertion, deletion, substitution or transposition separates the keys. */
function isWithinOneEdit(left, right) {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  if (left.length > right.length) return left.slice(index + 1) === right.slice(index);
  if (left.length < right.length) return left.slice(index) === right.slice(index + 1);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  const suffixOffset = index + (isTransposed ? 2 : 1);
  return left.slice(suffixOffset) === right.slice(suffixOffset);
}

/**
 * Calls `onMatch(rowIndex)` for entries within one edit of `key`. One edit leaves intact either the
 * text before the middle character or the text after it, so only such entries are compared.
 */
export function visitTypoMatches(keyList, key, onMatch) {
  function compareEntry(lineOffset, tabOffset) {
    if (Math.abs(tabOffset - lineOffset - key.length) > 1) return;
    if (isWithinOneEdit(key, keyList.slice(lineOffset, tabOffset))) {
      onMatch(decodeInteger(keyList, tabOffset + 1, ROW_INDEX_WIDTH));
    }
  }

  const middleIndex = key.length >> 1;
  const prefix = key.slice(0, middleIndex);
  let lineOffset = findFirstLineOffset(keyList, prefix);
  while (keyList.startsWith(prefix, lineOffset)) {
    const tabOffset = keyList.indexOf('\t', lineOffset);
    compareEntry(lineOffset, tabOffset);
    lineOffset = tabOffset + ROW_INDEX_WIDTH + 2;
  }

  const suffix = `${key.slice(middleIndex + 1)}\t`;
  let suffixOffset = keyList.indexOf(suffix);
  while (suffixOffset !== -1) {
    compareEntry(keyList.lastIndexOf('\n', suffixOffset) + 1, suffixOffset + suffix.length - 1);
    suffixOffset = keyList.indexOf(suffix, suffixOffset + 1);
  }
}
