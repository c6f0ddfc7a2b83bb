import { getCurrencyExponent } from './currencies.js';

const formatsByCurrency = new Map();

/** "1234.50", which `parseAmount` and spreadsheets read back. */
export function formatPlainAmount(amountMinorUnits, currencyCode) {
  const exponent = getCurrencyExponent(currencyCode);
  const text = (amountMinorUnits / 10 ** exponent).toFixed(exponent);
  // Three decimals would look like a thousands group.
  return exponent === 3 ? `${text}0` : text;
}

/** "€1,234.50" */
export function formatAmount(amountMinorUnits, currency) {
  const exponent = getCurrencyExponent(currency);
  if (!formatsByCurrency.has(currency)) {
    const digits = { minimumFractionDigits: exponent, maximumFractionDigits: exponent };
    formatsByCurrency.set(
      currency,
      new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits }),
    );
  }
  return formatsByCurrency.get(currency).format(amountMinorUnits / 10 ** exponent);
}
