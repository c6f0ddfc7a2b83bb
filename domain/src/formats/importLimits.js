import { assertCondition } from '../errors/index.js';

const MAX_IMPORT_BYTE_COUNT = 1_000_000;
const MAX_IMPORT_ROW_COUNT = 1000;

export function assertImportable(condition, message) {
  assertCondition(condition, 'invalid-input', message, { message });
}

export function assertImportSize(byteCount) {
  assertImportable(
    byteCount <= MAX_IMPORT_BYTE_COUNT,
    'That’s too large. An import can be up to 1 MB.',
  );
}

export function assertImportRowCount(rowCount) {
  assertImportable(
    rowCount <= MAX_IMPORT_ROW_COUNT,
    `An import can have up to ${MAX_IMPORT_ROW_COUNT} rows.`,
  );
}

/** Returns `text` with plain line ends, or refuses what is too large or not UTF-8 text. */
export function cleanImportedText(text) {
  assertImportSize(text.length);
  assertImportable(
    !text.includes('\0') && !text.includes('\ufffd'),
    'This isn’t UTF-8 text. If it comes from a spreadsheet, save it as “CSV UTF-8” first.',
  );
  return text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
}
