import { getRouteDistanceKm, hasPosition } from '../geo/index.js';

/**
 * Sums up a trip from its itinerary `days` and journal `entries`, both oldest first. A day's stops
 * are where its entries were written, or else where it was planned; a leg with neither is its
 * destination.
 *
 * @returns {{route, distanceKm, dayCount, placeNames: string[], photoCount}}
 */
export function buildRecap(days, entries) {
  const stopsByLeg = new Map(days.map(({ leg }) => [leg, []]));
  const placeNames = new Set();
  for (const { date, leg, items } of days) {
    const dayEntries = entries.filter(({ takenAt }) => takenAt.startsWith(date));
    const stops = dayEntries.some(hasPosition) ? dayEntries : items;
    stopsByLeg.get(leg).push(...stops.filter(hasPosition));
    placeNames.add(leg.destinationName);
    [...dayEntries, ...items].forEach(({ placeName }) => placeName && placeNames.add(placeName));
  }
  const route = [...stopsByLeg].flatMap(([leg, stops]) => (stops.length > 0 ? stops : leg));
  return {
    route,
    distanceKm: getRouteDistanceKm(route),
    dayCount: days.length,
    placeNames: [...placeNames],
    photoCount: entries.reduce((sum, { photoKeys }) => sum + photoKeys.length, 0),
  };
}
