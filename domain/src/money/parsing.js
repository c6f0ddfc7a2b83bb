import { assertCondition } from '../errors/index.js';
import { getCurrencyExponent, MAX_AMOUNT } from './currencies.js';
import { isCurrencySymbol } from './symbols.js';

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or of two and then three as in India, and a different decimal separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** A symbol, the number with an optional ",-", and another symbol. */
const AMOUNT_PATTERN = /^(?:([A-Z]{2})\.|([^\d.,]*))([\d.,'’ ]*?)(?:[.,][-–])?([^\d.,]*)\.?$/;
/** One dollar or euro buys about a thousand or more of these, so "25,400" may be a grouped rate. */
const LOW_VALUE_CURRENCY_CODES =
  'ARS BIF CDF CLP COP GNF IDR IQD IRR KHR KRW LAK LBP MGA MMK MNT MWK NGN PYG RWF TZS UGX UZS VND'.split(
    ' ',
  );
const MAX_RATE_DIGIT_COUNT = 10;

function assertInput(condition, text, message) {
  assertCondition(condition, 'invalid-input', `cannot parse ${JSON.stringify(text)}: ${message}`, {
    message,
  });
}

/** Returns each possible `[integerDigits, fractionDigits]` of `text`, the grouped one first. */
function listReadings(text) {
  const grouped = GROUPED_PATTERN.exec(text);
  const ungrouped = /\d/.test(text) && UNGROUPED_PATTERN.exec(text);
  return [grouped && [grouped[1].replace(/\D/g, ''), grouped[3]], ungrouped && ungrouped.slice(1)]
    .filter(Boolean)
    .map(([integerDigits, fractionDigits = '']) => [
      integerDigits || '0',
      fractionDigits.replace(/0+$/, ''),
    ]);
}

/** Returns the number in `text`, or an empty string when `text` names another currency. */
function removeCurrencySymbols(text, currencyCode) {
  const normalizedText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(\d) ?€ ?(\d\d)$/, '$1,$2€');
  const [, abbreviation, prefix, numberText = '', suffix] =
    AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const symbols = [abbreviation, prefix, suffix].map((symbol) => symbol?.trim()).filter(Boolean);
  return symbols.every((symbol) => isCurrencySymbol(symbol, currencyCode)) ? numberText.trim() : '';
}

/**
 * Returns the integer minor units of an amount as people type it, or throws `invalid-input`.
 * "1,234" is ambiguous unless the currency has no decimals.
 */
export function parseAmount(text, currencyCode) {
  const exponent = getCurrencyExponent(currencyCode);
  const numberText = removeCurrencySymbols(text, currencyCode);
  const readings = listReadings(numberText);
  const example = exponent === 0 ? '1200' : '12.50';
  assertInput(readings.length > 0, text, `Enter an amount in ${currencyCode}, such as ${example}.`);

  const [[integerDigits, fractionDigits]] = readings;
  const decimalText = `${numberText.replace(',', '.')}0`.slice(0, exponent === 3 ? undefined : -2);
  assertInput(
    readings.length === 1 || exponent === 0,
    text,
    `Do you mean ${integerDigits} or ${decimalText}? Type it one of those ways.`,
  );
  assertInput(
    fractionDigits.length <= exponent,
    text,
    `${currencyCode} has ${exponent || 'no'} decimal places.`,
  );
  const amountMinorUnits = Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
  assertInput(amountMinorUnits <= MAX_AMOUNT, text, 'That amount is too large.');
  return amountMinorUnits;
}

/**
 * Returns a rate as plain decimal text. Rates often have three decimals, so "1.085" is ambiguous
 * only when rates to `targetCurrencyCode` run into the thousands.
 */
export function parseRate(text, targetCurrencyCode) {
  const readings = listReadings(text.normalize('NFKC').trim());
  const [integerDigits, fractionDigits] = readings.at(-1) ?? [];
  const rate = fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
  assertInput(Number(rate) > 0, text, 'Enter a rate such as 0.92.');
  assertInput(
    readings.length === 1 || !LOW_VALUE_CURRENCY_CODES.includes(targetCurrencyCode),
    text,
    `Do you mean ${readings[0][0]} or ${formatPlainRate(rate, targetCurrencyCode)}? Type it one of those ways.`,
  );
  assertInput(
    Math.max(integerDigits.length, fractionDigits.length) <= MAX_RATE_DIGIT_COUNT,
    text,
    `A rate can have up to ${MAX_RATE_DIGIT_COUNT} digits on each side of the point.`,
  );
  return rate;
}

/** Returns the stored `rate` as text that `parseRate` reads back without asking. */
export function formatPlainRate(rate, targetCurrencyCode) {
  const isAmbiguous =
    listReadings(rate).length > 1 && LOW_VALUE_CURRENCY_CODES.includes(targetCurrencyCode);
  return isAmbiguous ? `${rate}0` : rate;
}
