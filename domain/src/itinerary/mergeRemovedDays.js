import { DOCUMENT_FORMAT_VERSION } from '../records/index.js';
import { createPositions, listDayItems } from './days.js';
import { itineraryItemKind } from './itineraryItemKind.js';
import { listDayLegs } from './listItineraryDays.js';

/**
 * Returns `{ dayId, targetDayId, shouldPrepend }` for each day of `trip` that `dayIds` lacks. The
 * target is the nearest remaining day: in the same leg if possible, and earlier rather than later.
 */
export function planDayMerges(trip, dayIds) {
  const dayLegs = listDayLegs(trip);
  const days = trip.dayIds.map((id, index) => ({ id, index, leg: dayLegs[index] }));
  const keptDays = days.filter(({ id }) => dayIds.includes(id));
  return days
    .filter((day) => !keptDays.includes(day))
    .map(({ id, index, leg }) => {
      const legDays = keptDays.filter((day) => day.leg === leg);
      const candidates = legDays.length > 0 ? legDays : keptDays;
      const earlierDay = candidates.findLast((day) => day.index < index);
      const targetDayId = (earlierDay ?? candidates[0])?.id ?? dayIds[0];
      return { dayId: id, targetDayId, shouldPrepend: !earlierDay };
    });
}

function mergeDay(transaction, { dayId, targetDayId, shouldPrepend }) {
  const items = listDayItems(transaction, dayId);
  const targetItems = listDayItems(transaction, targetDayId);
  createPositions(targetItems, shouldPrepend ? 0 : targetItems.length, items.length).forEach(
    (position, index) =>
      transaction.updateRecord(itineraryItemKind, items[index], { dayId: targetDayId, position }),
  );
  transaction.documents.set('days', dayId, {
    id: dayId,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    items: [],
    mergedIntoDayId: targetDayId,
  });
}

/**
 * Moves the items of each removed day, in order and past the daily limit. The removed day then
 * points to the day that absorbed it, for edits that are still in a queue.
 */
export function mergeRemovedDays(transaction, previousTrip, dayIds) {
  const merges = planDayMerges(previousTrip, dayIds);
  const prependingMerges = merges.filter(({ shouldPrepend }) => shouldPrepend).reverse();
  const appendingMerges = merges.filter(({ shouldPrepend }) => !shouldPrepend);
  [...prependingMerges, ...appendingMerges].forEach((merge) => mergeDay(transaction, merge));
  transaction.isDayOverflowAllowed = true;
}
