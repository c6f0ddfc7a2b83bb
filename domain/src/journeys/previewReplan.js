import { listBookingDates } from '../bookings/index.js';
import { listItineraryDays, planDayMerges } from '../itinerary/index.js';
import { createScheduleFields } from '../trips/index.js';

const mapDatesToLegIds = (days) => new Map(days.map(({ date, leg }) => [date, leg.id]));

/**
 * Describes what `schedule` would do to `trip`. Bookings keep their dates, so one no longer fits
 * when the traveller would be in another leg, or not travelling, on its first or last date.
 *
 * @returns {{endDate, redatedItemCount, merges: {itemCount, targetDay}[], misfitBookings}}
 */
export function previewReplan({ trip, dayDocuments, bookings }, schedule) {
  const previousDays = listItineraryDays(trip, dayDocuments);
  const days = listItineraryDays(schedule, dayDocuments);
  const findDay = (dayId) => days.find(({ id }) => id === dayId);
  const [previousLegIds, legIds] = [previousDays, days].map(mapDatesToLegIds);
  const hasLeftLeg = (date) =>
    previousLegIds.has(date) && previousLegIds.get(date) !== legIds.get(date);

  const itemCountsByDayId = new Map();
  for (const { dayId, targetDayId } of planDayMerges(trip, schedule.dayIds)) {
    const itemCount =
      (itemCountsByDayId.get(targetDayId) ?? 0) + (dayDocuments[dayId]?.items.length ?? 0);
    if (itemCount > 0) itemCountsByDayId.set(targetDayId, itemCount);
  }

  return {
    endDate: createScheduleFields(schedule).endDate,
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
