import { getCountryName } from '../countries/index.js';

/** Returns what tells a place from its namesakes: "Texas, United States". */
export function formatPlaceContext({ name, regionName, countryCode }) {
  const parts = new Set([regionName, getCountryName(countryCode)]);
  return [...parts].filter((part) => part && part !== name).join(', ');
}
