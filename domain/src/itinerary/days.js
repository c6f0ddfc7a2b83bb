import { generateNKeysBetween } from 'fractional-indexing';

export const MAX_DAY_ITEM_COUNT = 12;
export const MAX_IDEA_COUNT = 300;

/** The day document that holds unscheduled items. */
export const IDEAS_DAY_ID = 'ideas';

/** A day document is created by its first item. */
export function listDayItems({ documents }, dayId) {
  return documents.get('days', dayId)?.items ?? [];
}

/** Returns `dayId`, or the day that absorbed it after a change of dates. */
export function resolveDayId(transaction, dayId) {
  // The day is requested before the trip is used, so the server loads both in one read.
  const day = transaction.documents.get('days', dayId);
  const { dayIds } = transaction.getTrip();
  if (dayId === IDEAS_DAY_ID || dayIds.includes(dayId)) return dayId;
  return day?.mergedIntoDayId ? resolveDayId(transaction, day.mergedIntoDayId) : dayIds.at(-1);
}

export function getDayLabel(trip, dayId) {
  return dayId === IDEAS_DAY_ID ? 'Ideas' : `Day ${trip.dayIds.indexOf(dayId) + 1}`;
}

/** Returns `count` ascending sort keys for an insertion at `targetIndex` of the sorted `items`. */
export function createPositions(items, targetIndex, count = 1) {
  const lowerBound = items[targetIndex - 1]?.position ?? null;
  // A damaged cache can hold equal positions, between which no key exists.
  const upperBound =
    items.slice(targetIndex).find(({ position }) => position !== lowerBound)?.position ?? null;
  return generateNKeysBetween(lowerBound, upperBound, count);
}

/** The place name to show under an item's title, or null where it would repeat the title. */
export function getPlaceDetail({ title, placeName }) {
  return placeName?.toLowerCase() === title.toLowerCase() ? null : placeName;
}
