import { listDayLegs } from '../itinerary/index.js';
import { pickFields } from '../records/index.js';
import { addDaysToDate, getDayCount, getDayDifference } from '../time/index.js';

export function sumDayCounts(legs) {
  return legs.reduce((sum, { dayCount }) => sum + dayCount, 0);
}

/** Returns the trip fields that follow from a start date, ordered legs and one id per day. */
export function createScheduleFields({ startDate, legs, dayIds }) {
  return {
    ...pickFields(legs[0], ['destinationName', 'lat', 'lng', 'timezone']),
    startDate,
    endDate: addDaysToDate(startDate, dayIds.length - 1),
    legs,
    dayIds,
  };
}

/**
 * Returns the schedule fields of `trip` on new dates. Day 1 stays day 1, unless
 * `shouldKeepItemDates` keeps each day on its calendar date, which needs the ranges to overlap.
 * Added days extend the first or last leg, and a leg with no day left is dropped.
 */
export function planDateChange(trip, { startDate, endDate, shouldKeepItemDates }, createDayId) {
  const isOverlapping = startDate <= trip.endDate && endDate >= trip.startDate;
  const offset =
    shouldKeepItemDates && isOverlapping ? getDayDifference(trip.startDate, startDate) : 0;
  const previousDayLegs = listDayLegs(trip);
  const previousIndexes = Array.from(
    { length: getDayCount(startDate, endDate) },
    (_, dayIndex) => dayIndex + offset,
  );
  const dayLegs = previousIndexes.map(
    (index) => previousDayLegs[Math.max(index, 0)] ?? trip.legs.at(-1),
  );
  return createScheduleFields({
    startDate,
    dayIds: previousIndexes.map((index) => trip.dayIds[index] ?? createDayId()),
    legs: [...new Set(dayLegs)].map((leg) => ({
      ...leg,
      dayCount: dayLegs.filter((dayLeg) => dayLeg === leg).length,
    })),
  });
}
