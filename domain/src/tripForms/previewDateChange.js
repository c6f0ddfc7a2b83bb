import { getDayDifference } from '../time/index.js';
import { planDateChange } from '../trips/index.js';

/**
 * Describes what new dates would do to the itinerary `days` of `trip`.
 *
 * `canKeepItemDates` is true when the plan could either move with the start date or stay on its
 * calendar dates. The counts are the items of removed days that the first and last day receive.
 */
export function previewDateChange(trip, days, dateChange) {
  const { dayIds } = planDateChange(trip, dateChange, () => null);
  const keptDayIndexes = days.filter(({ id }) => dayIds.includes(id)).map((day) => day.dayIndex);
  const countItems = (selectedDays) => selectedDays.reduce((sum, day) => sum + day.items.length, 0);
  const isOverlapping =
    dateChange.startDate <= trip.endDate && dateChange.endDate >= trip.startDate;
  const hasNewStart = getDayDifference(trip.startDate, dateChange.startDate) !== 0;
  return {
    canKeepItemDates: hasNewStart && isOverlapping && countItems(days) > 0,
    dayCount: dayIds.length,
    leadingItemCount: countItems(days.slice(0, keptDayIndexes[0])),
    trailingItemCount: countItems(days.slice(keptDayIndexes.at(-1) + 1)),
  };
}
