import { getCountryName } from '@roamfold/domain/countries';
import { formatCount, joinDetails } from '@roamfold/domain/text';
import { POST_KINDS } from './postKinds';

/** "Lisbon, Portugal" or "Bangkok to Ubud" */
export function describeDestination({ places }) {
  const names = [...new Set(places.map(({ destinationName }) => destinationName))];
  if (names.length > 1) return `${names[0]} to ${names.at(-1)}`;
  const countryName = getCountryName(places[0]?.countryCode);
  return [...new Set([names[0], countryName])].filter(Boolean).join(', ');
}

/** "Trip story · 5 days · June 2027" */
export function describePost({ kind, dayCount, dateLabel }) {
  return joinDetails(POST_KINDS[kind]?.label, dayCount && formatCount(dayCount, 'day'), dateLabel);
}
