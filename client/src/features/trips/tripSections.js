import { getDayCount, getDayDifference, getLocalDate, getTripStatus } from '@roamfold/domain/time';

const SECTION_TITLES = { ongoing: 'Ongoing', planning: 'Upcoming', past: 'Past' };

/** Returns the non-empty `{ status, title, data }` groups, each with its nearest trip first. */
export function groupTripsByStatus(trips, now) {
  const tripsByStatus = { ongoing: [], planning: [], past: [] };
  const sortedTrips = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  for (const trip of sortedTrips) tripsByStatus[getTripStatus(trip, now)].push(trip);
  tripsByStatus.past.reverse();
  return Object.entries(tripsByStatus)
    .filter(([, data]) => data.length > 0)
    .map(([status, data]) => ({ key: status, status, title: SECTION_TITLES[status], data }));
}

/** Returns a countdown before the trip, the current day during it, and null after it. */
export function describeTripProgress(trip, status, now) {
  if (status === 'past') return null;
  const dayIndex = getDayDifference(trip.startDate, getLocalDate(now, trip.timezone));
  if (dayIndex < 0) return dayIndex === -1 ? 'Tomorrow' : `In ${-dayIndex} days`;
  const dayCount = getDayCount(trip.startDate, trip.endDate);
  return `Day ${Math.min(dayIndex + 1, dayCount)} of ${dayCount}`;
}
