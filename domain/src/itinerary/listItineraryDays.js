import { addDaysToDate } from '../time/index.js';

const NO_ITEMS = Object.freeze([]);

/** Returns the leg of each day. */
export function listDayLegs({ legs }) {
  return legs.flatMap((leg) => Array(leg.dayCount).fill(leg));
}

/** Returns `[{ id, dayIndex, date, leg, items }]` from a trip and its day documents by id. */
export function listItineraryDays(trip, dayDocuments) {
  const dayLegs = listDayLegs(trip);
  return trip.dayIds.map((id, dayIndex) => ({
    id,
    dayIndex,
    date: addDaysToDate(trip.startDate, dayIndex),
    leg: dayLegs[dayIndex],
    items: dayDocuments[id]?.items ?? NO_ITEMS,
  }));
}
