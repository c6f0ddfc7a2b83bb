import { encodeDeltas } from '../encoding/index.js';

/** Letters that Unicode normalization does not reduce to ASCII. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'`\u02b9-\u02bf\u2018\u2019]/g;
const SEPARATOR_PATTERN = /[^a-z0-9\u00c0-\u1fff\u3005-\ud7ff\uf900-\ufdff]+/;
const LATIN_KEY_PATTERN = /^[a-z0-9]*$/;

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sankt', 'saint'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['mtns', 'mountains'],
  ['natl', 'national'],
  ['pt', 'point'],
  ['pto', 'puerto'],
  ['pta', 'punta'],
  ['cd', 'ciudad'],
  ['gt', 'great'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['ft', 'fort'],
  ['ko', 'koh'],
]);
const STOP_WORDS = new Set(['the', 'and']);

const PHONETIC_REPLACEMENTS = [
  [/f/g, 'p'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/[jy]/g, 'i'],
  [/\Bh/g, ''],
  [/(.)\1/g, '$1'],
  [/([aeiou])(.*)/, (_, firstVowel, suffix) => firstVowel + suffix.replace(/[aeiou]/g, '')],
];

/**
 * Splits `text` into lower-case words without accents or punctuation. The last word may be
 * incomplete ("st" for Stockholm), so it is neither expanded nor dropped.
 */
export function splitSearchWords(text) {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .normalize('NFC')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  return words
    .slice(0, -1)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .concat(words.slice(-1));
}

/**
 * A key has no spaces, so "Hoi An" and "Hoian" are equal. Other scripts are encoded as ASCII, in a
 * way that preserves prefixes and takes a quarter of the bytes of JSON escapes.
 */
export function joinSearchWords(words) {
  const text = words.join('');
  if (LATIN_KEY_PATTERN.test(text)) return text;
  const characterCodes = [...text].map((character) => character.charCodeAt(0));
  return `~${encodeDeltas(characterCodes, 1)}`;
}

export function createSearchKey(text) {
  return joinSearchWords(splitSearchWords(text));
}

/** Reduces a search key to its first vowel and consonant sounds: "pukhet" equals "phuket". */
export function createPhoneticKey(key) {
  if (!LATIN_KEY_PATTERN.test(key)) return key;
  return PHONETIC_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    key,
  );
}
