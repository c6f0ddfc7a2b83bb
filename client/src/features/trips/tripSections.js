import { getJourneyProgress, mergeJourneyParts } from '@roamfold/domain/journeys';
import { getTripStatus } from '@roamfold/domain/time';
import { describeProgress } from '../journeys/journeyTexts';

function groupPastTrips(trips) {
  const getYear = ({ startDate }) => startDate.slice(0, 4);
  return [...new Set(trips.map(getYear))].map((year) => ({
    key: year,
    status: 'past',
    year,
    title: `Past · ${year}`,
    data: trips.filter((trip) => getYear(trip) === year),
  }));
}

/**
 * Returns the non-empty `{ status, title, data }` groups, each with its nearest trip first. Past
 * trips have one group per `year` of departure.
 */
export function groupTripsByStatus(trips, now) {
  const tripsByStatus = { ongoing: [], planning: [], past: [] };
  const sortedTrips = mergeJourneyParts(trips, now).sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  for (const trip of sortedTrips) tripsByStatus[getTripStatus(trip, now)].push(trip);
  return [
    { key: 'ongoing', status: 'ongoing', title: 'Ongoing', data: tripsByStatus.ongoing },
    { key: 'planning', status: 'planning', title: 'Upcoming', data: tripsByStatus.planning },
    ...groupPastTrips(tripsByStatus.past.reverse()),
  ].filter(({ data }) => data.length > 0);
}

/** Returns a countdown before the trip, the current day during it, and null after it. */
export function describeTripProgress(trip, now) {
  return describeProgress(getJourneyProgress(trip.parts ?? [trip], now));
}
