export { convertAmount, splitAmount } from './arithmetic.js';
export { currencyCodeSchema, getCurrencyExponent, MAX_AMOUNT } from './currencies.js';
export { formatAmount, formatPlainAmount } from './formatting.js';
export { formatPlainRate, parseAmount, parseRate } from './parsing.js';
