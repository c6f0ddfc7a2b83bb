import { MAX_DAY_ITEM_COUNT } from './days.js';

/**
 * Fits `newDays` (`{ dayId, items }`) into the trip's `days`. An item is left out when its day is
 * full or no longer exists.
 *
 * @returns {{args, addedCount, omittedItems}} `args` are those of `addItineraryItems`.
 */
export function planItineraryAddition(days, newDays, shouldReplace) {
  const omittedItems = [];
  const fittedDays = newDays.flatMap(({ dayId, items }) => {
    const day = days.find(({ id }) => id === dayId);
    const usedCount = shouldReplace ? 0 : day?.items.length;
    const freeCount = day ? Math.max(MAX_DAY_ITEM_COUNT - usedCount, 0) : 0;
    omittedItems.push(...items.slice(freeCount));
    return day ? { dayId, items: items.slice(0, freeCount) } : [];
  });
  const addedCount = fittedDays.flatMap(({ items }) => items).length;
  return { args: { shouldReplace, days: fittedDays }, addedCount, omittedItems };
}
