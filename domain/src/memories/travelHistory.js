import { getCountryName, listCountries } from '../countries/index.js';
import { matchesWords } from '../journal/index.js';
import { listDatedLegs } from '../journeys/index.js';
import { getTripStatus, listDates } from '../time/index.js';
import { getCurrentDate } from '../today/index.js';

/**
 * Counts what has been travelled by `now`; a date on two trips counts once. `countries` are
 * `{ countryCode, dayCount }`, longest first.
 */
export function getTravelTotals(trips, now) {
  const startedTrips = trips.filter((trip) => getTripStatus(trip, now) !== 'planning');
  const stops = startedTrips.flatMap((trip) => {
    const currentDate = getCurrentDate(trip, now);
    return listDatedLegs(trip)
      .filter(({ startDate }) => startDate <= currentDate)
      .map((leg) => (leg.endDate > currentDate ? { ...leg, endDate: currentDate } : leg));
  });
  const datesByCountryCode = new Map();
  for (const { countryCode, startDate, endDate } of stops) {
    if (!datesByCountryCode.has(countryCode)) datesByCountryCode.set(countryCode, []);
    datesByCountryCode.get(countryCode).push(...listDates(startDate, endDate));
  }
  const countries = listCountries().filter(({ countryCode }) =>
    datesByCountryCode.has(countryCode),
  );
  return {
    tripCount: startedTrips.length,
    dayCount: new Set([...datesByCountryCode.values()].flat()).size,
    continentCount: new Set(countries.map(({ continentCode }) => continentCode)).size,
    stops,
    countries: countries
      .map(({ countryCode }) => ({
        countryCode,
        dayCount: new Set(datesByCountryCode.get(countryCode)).size,
      }))
      .sort((first, second) => second.dayCount - first.dayCount),
  };
}

/** Returns the `trips` whose title, year, styles, stops or countries match, newest first. */
export function searchTrips(trips, queryWords) {
  const describeTrip = ({ title, startDate, styleTags, legs }) =>
    [title, startDate.slice(0, 4), ...styleTags]
      .concat(legs.flatMap((leg) => [leg.destinationName, getCountryName(leg.countryCode)]))
      .join(' ');
  return trips
    .filter((trip) => matchesWords(describeTrip(trip), queryWords))
    .sort((first, second) => second.startDate.localeCompare(first.startDate));
}
