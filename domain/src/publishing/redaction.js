const REDACTION_MARK = '•••';
const WORD_CHARACTER = '[\\p{L}\\p{N}]';
const SEPARATORS = '[-\\s._/#\\u2010-\\u2015]{0,3}';

/** A shorter code occurs inside ordinary words, so it is removed only where it stands alone. */
const MIN_EMBEDDED_CODE_LENGTH = 4;

/** What people type where they have no code. Removing it would damage ordinary text. */
const PLACEHOLDER_PATTERN =
  /^(n\/?a|no|none|yes|tb[acd]|pending|paid|booked|confirmed|unknown|(see )?e-?mail)\.?$/i;

/** The fields of posts, templates and their sections that hold text typed by a user. */
const TEXT_FIELD_PATTERN =
  /^(title|caption|heading|text|note|name|category|placeName|destinationName)$/;

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/**
 * The ASCII letters and digits of `text` in upper case. A text that holds a code has a key that
 * holds the code's. Lower case comes first for the signs that fold to ASCII, such as kelvin.
 */
const getSearchKey = (text) =>
  text
    .toLowerCase()
    .toUpperCase()
    .replace(/[^A-Z0-9]+/g, '');

function listCodePatterns(code) {
  const characters = code.match(new RegExp(WORD_CHARACTER, 'gu')) ?? [];
  if (characters.length === 0) return [];
  const standalonePattern = `(?<!${WORD_CHARACTER})${characters.join(SEPARATORS)}(?!${WORD_CHARACTER})`;
  return characters.length < MIN_EMBEDDED_CODE_LENGTH
    ? [standalonePattern]
    : [escapePattern(code), characters.join(''), standalonePattern];
}

/** One field may hold several codes, as in "QX7P2M / PIN 4821". Plain words are not codes. */
function splitCodes(confirmationCode) {
  if (PLACEHOLDER_PATTERN.test(confirmationCode)) return [];
  const parts = confirmationCode
    .split(/[\s,;:/()]+/)
    .filter((part) => part.length >= MIN_EMBEDDED_CODE_LENGTH && /\d|^[A-Z]+$/.test(part));
  return [confirmationCode, ...parts];
}

/**
 * Returns `redactText(text)`, which removes the confirmation codes of `bookings` in any letter case
 * and spacing. Missing text becomes null.
 */
export function createRedactor(bookings) {
  const codes = bookings.flatMap(({ confirmationCode }) => splitCodes(confirmationCode ?? ''));
  const candidates = [...new Set(codes)]
    .sort()
    .sort((first, second) => second.length - first.length)
    .map((code) => ({ key: getSearchKey(code), patterns: listCodePatterns(code) }))
    .filter(({ patterns }) => patterns.length > 0);
  if (candidates.length === 0) return (text) => text ?? null;

  // A code's patterns take milliseconds to compile, so only those that can match are compiled.
  const keyPattern = new RegExp(candidates.map(({ key }) => key).join('|'));
  const patternsBySource = new Map();
  return function redactText(text) {
    if (!text) return text ?? null;
    const textKey = getSearchKey(text);
    if (!keyPattern.test(textKey)) return text;
    const source = candidates
      .flatMap(({ key, patterns }) => (textKey.includes(key) ? patterns : []))
      .join('|');
    if (!patternsBySource.has(source)) patternsBySource.set(source, new RegExp(source, 'giu'));
    return text.replace(patternsBySource.get(source), REDACTION_MARK);
  };
}

/** The mark is longer than a short code, and a copy must still pass a trip's length limits. */
export function limitRedactedLength(redactText) {
  return (text) => {
    const redactedText = redactText(text);
    return redactedText?.length > text?.length ? redactedText.replace(/•+/g, '•') : redactedText;
  };
}

/** Returns the JSON value `content` with `redactText` applied to its text, or null if unchanged. */
export function redactPublishedContent(content, redactText) {
  const json = JSON.stringify(content, (field, value) =>
    typeof value === 'string' && TEXT_FIELD_PATTERN.test(field) ? redactText(value) : value,
  );
  return json === JSON.stringify(content) ? null : JSON.parse(json);
}

/**
 * Removes the codes of `bookings` from `content` that is copied to another trip. That trip lacks the
 * bookings, so publishing it could not recognize them.
 */
export function redactCopiedContent(content, bookings) {
  return redactPublishedContent(content, limitRedactedLength(createRedactor(bookings))) ?? content;
}
