import { getRouteDistanceKm } from '../geo/index.js';
import {
  addDaysToDate,
  getDayCount,
  getDayDifference,
  getLocalDate,
  getTripStatus,
} from '../time/index.js';
import { getCurrentDayIndex } from '../trips/index.js';

/** A journey past one trip's 60 days continues as linked trips, which share a `journeyId`. */
export const MAX_JOURNEY_PART_COUNT = 13;

const sortParts = (parts) => [...parts].sort((first, second) => first.partIndex - second.partIndex);

export function isMajorJourney({ legs, journeyId }) {
  return legs.length > 1 || Boolean(journeyId);
}

/** Returns the parts of `trip`'s journey among `trips`, in order. An ordinary trip is one part. */
export function listJourneyParts(trip, trips) {
  if (!trip.journeyId) return [trip];
  const isOtherPart = ({ id, journeyId }) => journeyId === trip.journeyId && id !== trip.id;
  return sortParts([trip, ...trips.filter(isOtherPart)]);
}

const findCurrentPart = (parts, now) =>
  parts.find((part) => getTripStatus(part, now) !== 'past') ?? parts[0];

/**
 * Replaces the parts of each journey with one trip-shaped object that spans them and lists them as
 * `parts`. It has the id of the current or next part. Other trips are returned as they are.
 */
export function mergeJourneyParts(trips, now) {
  const partsByJourneyId = new Map();
  for (const trip of trips) {
    const journeyId = trip.journeyId ?? trip.id;
    partsByJourneyId.set(journeyId, [...(partsByJourneyId.get(journeyId) ?? []), trip]);
  }
  return [...partsByJourneyId.values()].map(sortParts).map((parts) =>
    parts.length === 1
      ? parts[0]
      : {
          ...parts[0],
          id: findCurrentPart(parts, now).id,
          endDate: parts.at(-1).endDate,
          legs: parts.flatMap(({ legs }) => legs),
          dayIds: parts.flatMap(({ dayIds }) => dayIds),
          parts,
        },
  );
}

/** Returns each leg with its `startDate`, `endDate` and `firstDayIndex`. */
export function listDatedLegs({ startDate, legs }) {
  let nextDayIndex = 0;
  return legs.map((leg) => {
    const firstDayIndex = nextDayIndex;
    nextDayIndex += leg.dayCount;
    return {
      ...leg,
      firstDayIndex,
      startDate: addDaysToDate(startDate, firstDayIndex),
      endDate: addDaysToDate(startDate, nextDayIndex - 1),
    };
  });
}

export function getJourneyTotals(legs) {
  const countryCodes = [...new Set(legs.map(({ countryCode }) => countryCode))].filter(Boolean);
  return { countryCodes, distanceKm: getRouteDistanceKm(legs) };
}

/**
 * Returns `{ status, dayCount, dayNumber, daysUntilStart, currentDate }` over all `parts`.
 * `currentDate` is null unless the journey is ongoing.
 */
export function getJourneyProgress(parts, now) {
  const [journey] = mergeJourneyParts(parts, now);
  const status = getTripStatus(journey, now);
  const part = findCurrentPart(parts, now);
  const currentDate =
    status === 'ongoing' ? addDaysToDate(part.startDate, getCurrentDayIndex(part, now)) : null;
  return {
    status,
    currentDate,
    dayCount: getDayCount(journey.startDate, journey.endDate),
    dayNumber: currentDate && getDayCount(journey.startDate, currentDate),
    daysUntilStart: getDayDifference(getLocalDate(now, journey.timezone), journey.startDate),
  };
}
