import { getLocalDate } from './timezones.js';

/**
 * Returns 'planning', 'ongoing' or 'past' at the instant `now`. A trip starts in its first leg's
 * zone and ends in its last leg's; without legs, both are `trip.timezone`.
 */
export function getTripStatus(trip, now) {
  const legs = trip.legs ?? [];
  const startTimezone = legs[0]?.timezone ?? trip.timezone;
  const endTimezone = legs[legs.length - 1]?.timezone ?? trip.timezone;
  if (getLocalDate(now, startTimezone) < trip.startDate) return 'planning';
  return getLocalDate(now, endTimezone) > trip.endDate ? 'past' : 'ongoing';
}
