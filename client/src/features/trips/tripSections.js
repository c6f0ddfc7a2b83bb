import { getJourneyProgress, mergeJourneyParts } from '@roamfold/domain/journeys';
import { getTripStatus } from '@roamfold/domain/time';
import { describeProgress } from '../journeys/journeyTexts';

const SECTION_TITLES = { ongoing: 'Ongoing', planning: 'Upcoming', past: 'Past' };

/** Returns the non-empty `{ status, title, data }` groups, each with its nearest trip first. */
export function groupTripsByStatus(trips, now) {
  const tripsByStatus = { ongoing: [], planning: [], past: [] };
  const sortedTrips = mergeJourneyParts(trips, now).sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  for (const trip of sortedTrips) tripsByStatus[getTripStatus(trip, now)].push(trip);
  tripsByStatus.past.reverse();
  return Object.entries(tripsByStatus)
    .filter(([, data]) => data.length > 0)
    .map(([status, data]) => ({ key: status, status, title: SECTION_TITLES[status], data }));
}

/** Returns a countdown before the trip, the current day during it, and null after it. */
export function describeTripProgress(trip, now) {
  return describeProgress(getJourneyProgress(trip.parts ?? [trip], now));
}
