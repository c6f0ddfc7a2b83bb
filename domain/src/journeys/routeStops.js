import { z } from 'zod/v3';
import { newTripFormSchema, suggestTripTitle } from '../tripForms/index.js';
import { MAX_TRIP_DAY_COUNT, MAX_TRIP_TITLE_LENGTH } from '../trips/index.js';
import { calendarDateSchema } from '../validation/index.js';
import { listDatedLegs } from './parts.js';

/** A stop is a leg in the route editor. It holds its `dayIds`, so its days travel with it. */
export function listRouteStops(trip) {
  return listDatedLegs(trip).map(({ startDate, endDate, firstDayIndex, dayCount, ...leg }) => ({
    ...leg,
    dayIds: trip.dayIds.slice(firstDayIndex, firstDayIndex + dayCount),
  }));
}

export function convertStopsToSchedule({ startDate, stops }) {
  return {
    startDate,
    legs: stops.map(({ dayIds, ...leg }) => ({ ...leg, dayCount: dayIds.length })),
    dayIds: stops.flatMap(({ dayIds }) => dayIds),
  };
}

/** Growing first takes back the days of `savedDayIds` that were removed, with their items. */
export function resizeStop(stop, dayCount, { savedDayIds = [], createDayId }) {
  const availableDayIds = [...new Set([...stop.dayIds, ...savedDayIds])];
  const dayIds = Array.from(
    { length: dayCount },
    (_, index) => availableDayIds[index] ?? createDayId(),
  );
  return { ...stop, dayIds };
}

export const routeFormSchema = z.object({
  startDate: calendarDateSchema,
  stops: z
    .custom((stops) => stops.length > 0, 'Add your first stop.')
    .refine(
      (stops) => stops.flatMap(({ dayIds }) => dayIds).length <= MAX_TRIP_DAY_COUNT,
      `One part of a journey can last up to ${MAX_TRIP_DAY_COUNT} days. Shorten it, then continue the journey from its overview.`,
    ),
});

export const newJourneyFormSchema = newTripFormSchema
  .innerType()
  .pick({ title: true, styleTags: true, type: true })
  .merge(routeFormSchema);

function suggestJourneyTitle(legs) {
  const [firstName, lastName] = [legs[0], legs.at(-1)].map((leg) => leg.destinationName);
  const title = `${firstName} to ${lastName}`;
  const isUsable = firstName !== lastName && title.length <= MAX_TRIP_TITLE_LENGTH;
  return isUsable ? title : suggestTripTitle(firstName);
}

/** Converts the values of `newJourneyFormSchema` to the arguments of the `createTrip` mutation. */
export function createJourneyArguments({ stops, title, ...fields }) {
  const { legs } = convertStopsToSchedule({ stops });
  return { ...fields, legs, title: title ?? suggestJourneyTitle(legs) };
}
