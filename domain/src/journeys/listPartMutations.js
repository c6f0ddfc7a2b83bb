import { addDaysToDate, getDayDifference } from '../time/index.js';

/**
 * Returns the `{ tripId, name, args }` that keep a journey consistent once one of its `parts` has
 * become `changedPart`: later parts move with its end, and all take its new title.
 */
export function listPartMutations(parts, changedPart) {
  const { id, title, endDate } = changedPart;
  const partIndex = parts.findIndex((part) => part.id === id);
  const shiftDayCount = getDayDifference(parts[partIndex].endDate, endDate);
  const shiftedParts = shiftDayCount === 0 ? [] : parts.slice(partIndex + 1);
  const renamedParts =
    title === parts[partIndex].title ? [] : parts.filter((part) => part.id !== id);
  return [
    ...shiftedParts.map((part) => ({
      tripId: part.id,
      name: 'shiftJourneyPart',
      args: { startDate: addDaysToDate(part.startDate, shiftDayCount) },
    })),
    ...renamedParts.map((part) => ({
      tripId: part.id,
      name: 'updateTrip',
      args: { changes: { title }, base: { title: part.title } },
    })),
  ];
}
