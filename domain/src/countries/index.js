import { COUNTRIES } from '../../generated/countries.js';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

const countriesByCode = new Map(
  COUNTRIES.map(([countryCode, name, currencyCode, continentCode]) => [
    countryCode,
    { countryCode, name, currencyCode, continentCode },
  ]),
);

/** Returns `{ countryCode, name, currencyCode, continentCode }` per country and territory. */
export function listCountries() {
  return [...countriesByCode.values()];
}

/** Returns the English name for an ISO 3166-1 alpha-2 code, or null for an unknown code. */
export function getCountryName(countryCode) {
  return countriesByCode.get(countryCode)?.name ?? null;
}

/** Returns the ISO 4217 code of the country's main currency, or null. */
export function getCountryCurrency(countryCode) {
  return countriesByCode.get(countryCode)?.currencyCode ?? null;
}

/** Returns the flag emoji, or an empty string for an unknown code. */
export function getCountryFlag(countryCode) {
  if (!countriesByCode.has(countryCode)) return '';
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
