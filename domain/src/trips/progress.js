import { listDayLegs } from '../itinerary/index.js';
import { addDaysToDate, getLocalDate } from '../time/index.js';

/**
 * Returns the index of the trip's day at `now`: the first day that has not ended in its own leg's
 * zone. It is the first day before the trip and the last day after it.
 */
export function getCurrentDayIndex(trip, now) {
  const localDates = new Map(trip.legs.map((leg) => [leg, getLocalDate(now, leg.timezone)]));
  const dayIndex = listDayLegs(trip).findIndex(
    (leg, index) => localDates.get(leg) <= addDaysToDate(trip.startDate, index),
  );
  return dayIndex < 0 ? trip.dayIds.length - 1 : dayIndex;
}
