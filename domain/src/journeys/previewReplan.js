import { listBookingDates } from '../bookings/index.js';
import { listItineraryDays, planDayMerges } from '../itinerary/index.js';
import { addDaysToDate, getDayDifference } from '../time/index.js';
import { createScheduleFields } from '../trips/index.js';

/** A leg's id is unique only within its part, so each value includes the part's index. */
function mapDatesToLegIds(schedules) {
  return new Map(
    schedules.flatMap((schedule, partIndex) =>
      listItineraryDays(schedule, {}).map(({ date, leg }) => [date, `${partIndex}/${leg.id}`]),
    ),
  );
}

/**
 * Describes what `schedule` would do to `trip`. Bookings keep their dates, so one no longer fits
 * when the traveller would be in another leg, or not travelling, on its first or last date.
 *
 * @param [plan.parts] The journey's parts in order. Those after `trip` move with its end.
 * @param plan.bookings The bookings of all parts.
 * @returns {{endDate, redatedItemCount, merges: {itemCount, targetDay}[], misfitBookings,
 *   partShifts: {part, schedule}[], isDetached}} `isDetached` marks a new start date that does
 *   not follow the previous part's end.
 */
export function previewReplan({ trip, parts = [trip], dayDocuments, bookings }, schedule) {
  const previousDays = listItineraryDays(trip, dayDocuments);
  const days = listItineraryDays(schedule, dayDocuments);
  const findDay = (dayId) => days.find(({ id }) => id === dayId);
  const { endDate } = createScheduleFields(schedule);
  const shiftDayCount = getDayDifference(trip.endDate, endDate);
  const earlierParts = parts.slice(0, parts.indexOf(trip));
  const partShifts = parts.slice(earlierParts.length + 1).map((part) => {
    const startDate = addDaysToDate(part.startDate, shiftDayCount);
    return { part, schedule: { startDate, legs: part.legs, dayIds: part.dayIds } };
  });

  const previousLegIds = mapDatesToLegIds(parts);
  const laterSchedules = partShifts.map((shift) => shift.schedule);
  const legIds = mapDatesToLegIds([...earlierParts, schedule, ...laterSchedules]);
  const hasLeftLeg = (date) =>
    previousLegIds.has(date) && previousLegIds.get(date) !== legIds.get(date);

  const itemCountsByDayId = new Map();
  for (const { dayId, targetDayId } of planDayMerges(trip, schedule.dayIds)) {
    const itemCount =
      (itemCountsByDayId.get(targetDayId) ?? 0) + (dayDocuments[dayId]?.items.length ?? 0);
    if (itemCount > 0) itemCountsByDayId.set(targetDayId, itemCount);
  }

  return {
    endDate,
    partShifts: shiftDayCount === 0 ? [] : partShifts,
    isDetached:
      earlierParts.length > 0 &&
      schedule.startDate !== trip.startDate &&
      schedule.startDate !== addDaysToDate(earlierParts.at(-1).endDate, 1),
    redatedItemCount: previousDays
      .filter(({ id, date }) => findDay(id) && findDay(id).date !== date)
      .flatMap(({ items }) => items).length,
    merges: [...itemCountsByDayId].map(([id, itemCount]) => ({
      itemCount,
      targetDay: findDay(id),
    })),
    misfitBookings: bookings.filter((booking) => listBookingDates(booking).some(hasLeftLeg)),
  };
}
