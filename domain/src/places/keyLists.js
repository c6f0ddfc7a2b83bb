import { decodeInteger, encodeInteger } from './records.js';

const ROW_INDEX_WIDTH = 4;
const ENTRY_SEPARATOR = '!';
const DOUBLE_TYPO_PREFIX_LENGTH = 3;

/** Sorts before every key character, so that exact matches precede longer keys. */
const KEY_TERMINATOR = ' ';

/**
 * Builds a key list from `[key, rowIndex]` entries: one string of sorted `key rowIndex` entries,
 * with an entry separator at both ends. It is searched without being split.
 */
export function encodeKeyList(entries) {
  const texts = entries.map(
    ([key, rowIndex]) => key + KEY_TERMINATOR + encodeInteger(rowIndex, ROW_INDEX_WIDTH),
  );
  return ['', ...texts.sort(), ''].join(ENTRY_SEPARATOR);
}

function findFirstEntryOffset(keyList, key) {
  let low = 1;
  let high = keyList.length;
  while (low < high) {
    const entryOffset = keyList.lastIndexOf(ENTRY_SEPARATOR, ((low + high) >> 1) - 1) + 1;
    const keyEndOffset = keyList.indexOf(KEY_TERMINATOR, entryOffset);
    if (keyList.slice(entryOffset, keyEndOffset) < key) low = keyEndOffset + ROW_INDEX_WIDTH + 2;
    else high = entryOffset;
  }
  return low;
}

/**
 * Calls `onMatch(rowIndex, isExact)` for every entry equal to `key`, and for the first
 * `maxPrefixMatchCount` longer entries that start with it.
 */
export function visitKeyMatches(keyList, key, maxPrefixMatchCount, onMatch) {
  let entryOffset = findFirstEntryOffset(keyList, key);
  let prefixMatchCount = 0;
  while (keyList.startsWith(key, entryOffset)) {
    const keyEndOffset = keyList.indexOf(KEY_TERMINATOR, entryOffset);
    const isExact = keyEndOffset - entryOffset === key.length;
    if (!isExact) prefixMatchCount += 1;
    if (prefixMatchCount > maxPrefixMatchCount) return;
    onMatch(decodeInteger(keyList, keyEndOffset + 1, ROW_INDEX_WIDTH), isExact);
    entryOffset = keyEndOffset + ROW_INDEX_WIDTH + 2;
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

/** Applies each possible edit at the first difference, and allows one more after it. */
function isWithinTwoEdits(left, right) {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    isWithinOneEdit(left.slice(index + 1), right.slice(index + 1)) ||
    isWithinOneEdit(left.slice(index + 1), right.slice(index)) ||
    isWithinOneEdit(left.slice(index), right.slice(index + 1)) ||
    (isTransposed && isWithinOneEdit(left.slice(index + 2), right.slice(index + 2)))
  );
}

/**
 * Calls `onMatch(rowIndex)` for entries within one edit of `key`. One edit leaves intact either the
 * text before the middle character or the text after it, so only such entries are compared.
 */
export function visitTypoMatches(keyList, key, onMatch) {
  function compareEntry(entryOffset, keyEndOffset) {
    if (Math.abs(keyEndOffset - entryOffset - key.length) > 1) return;
    if (isWithinOneEdit(key, keyList.slice(entryOffset, keyEndOffset))) {
      onMatch(decodeInteger(keyList, keyEndOffset + 1, ROW_INDEX_WIDTH));
    }
  }

  const middleIndex = key.length >> 1;
  const prefix = key.slice(0, middleIndex);
  let entryOffset = findFirstEntryOffset(keyList, prefix);
  while (keyList.startsWith(prefix, entryOffset)) {
    const keyEndOffset = keyList.indexOf(KEY_TERMINATOR, entryOffset);
    compareEntry(entryOffset, keyEndOffset);
    entryOffset = keyEndOffset + ROW_INDEX_WIDTH + 2;
  }

  const suffix = key.slice(middleIndex + 1) + KEY_TERMINATOR;
  let suffixOffset = keyList.indexOf(suffix);
  while (suffixOffset !== -1) {
    compareEntry(
      keyList.lastIndexOf(ENTRY_SEPARATOR, suffixOffset) + 1,
      suffixOffset + suffix.length - 1,
    );
    suffixOffset = keyList.indexOf(suffix, suffixOffset + 1);
  }
}

/** Calls `onMatch(rowIndex)` for entries within two edits of `key` that start as it does. */
export function visitDoubleTypoMatches(keyList, key, onMatch) {
  const prefix = key.slice(0, DOUBLE_TYPO_PREFIX_LENGTH);
  let entryOffset = findFirstEntryOffset(keyList, prefix);
  while (keyList.startsWith(prefix, entryOffset)) {
    const keyEndOffset = keyList.indexOf(KEY_TERMINATOR, entryOffset);
    if (isWithinTwoEdits(key, keyList.slice(entryOffset, keyEndOffset))) {
      onMatch(decodeInteger(keyList, keyEndOffset + 1, ROW_INDEX_WIDTH));
    }
    entryOffset = keyEndOffset + ROW_INDEX_WIDTH + 2;
  }
}
