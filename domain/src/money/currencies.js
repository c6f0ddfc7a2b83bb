import { z } from 'zod/v3';
import { listCountries } from '../countries/index.js';

/** In minor units. The sum of a trip's expenses stays a safe integer. */
export const MAX_AMOUNT = 1e12;

/** From ISO 4217. Intl's exponents differ between platforms, so they cannot define stored data. */
const CODES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

export function getCurrencyExponent(currencyCode) {
  return [0, 3].find((exponent) => CODES_BY_EXPONENT[exponent].includes(currencyCode)) ?? 2;
}

export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => listCountries().some(({ currencyCode }) => currencyCode === code),
    'Enter a currency code such as EUR or USD.',
  );
