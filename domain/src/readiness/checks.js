import { getBookingEnds, getBookingType, hasTwoEnds, listBookingDates } from '../bookings/index.js';
import { getDistanceKm, hasPosition } from '../geo/index.js';
import { listDatedLegs } from '../journeys/index.js';
import { addDaysToDate, getDayDifference, listDates } from '../time/index.js';
import { findOverlappingBookings } from './overlappingBookings.js';

const UNBOOKED_TRANSPORTS = ['car', 'bicycle', 'walk'];

const isTransport = (booking) => hasTwoEnds(getBookingType(booking));

/** A night is named by the date on which it begins. Overnight transport counts as a bed. */
function listBookedNights(booking) {
  const { start, end } = getBookingEnds(booking);
  if (!start.date || (booking.kind !== 'lodging' && !isTransport(booking))) return [];
  if (!end.date) return booking.kind === 'lodging' ? [start.date] : [];
  return end.date > start.date ? listDates(start.date, end.date).slice(0, -1) : [];
}

function findMissingLodging(legs, bookings) {
  const coveredNights = new Set([...bookings.flatMap(listBookedNights), legs.at(-1).endDate]);
  return legs.flatMap((leg) => {
    const dates = listDates(leg.startDate, leg.endDate).filter((date) => !coveredNights.has(date));
    const id = `lodging:${leg.id}:${dates[0]}:${dates.length}`;
    return dates.length > 0 ? { id, type: 'lodging', tripId: leg.tripId, leg, dates } : [];
  });
}

/** Whether `booking` travels within a day of `leg`'s start, and ends nearer to it than it began. */
function isTransportToLeg(booking, previousLeg, leg) {
  const { place } = getBookingEnds(booking).end;
  const isOnTime = listBookingDates(booking).some(
    (date) => Math.abs(getDayDifference(date, leg.startDate)) <= 1,
  );
  if (!isOnTime || !place || ![place, previousLeg, leg].every(hasPosition)) return isOnTime;
  return getDistanceKm(place, leg) < getDistanceKm(place, previousLeg);
}

function findMissingTransport(legs, bookings) {
  const transports = bookings.filter(isTransport);
  return legs.slice(1).flatMap((leg, index) => {
    const previousLeg = legs[index];
    const isCovered =
      UNBOOKED_TRANSPORTS.includes(leg.transport) ||
      leg.destinationName === previousLeg.destinationName ||
      transports.some((booking) => isTransportToLeg(booking, previousLeg, leg));
    const id = `transport:${previousLeg.id}:${leg.id}`;
    return isCovered ? [] : { id, type: 'transport', tripId: leg.tripId, leg, previousLeg };
  });
}

function findOutsideBookings(parts, bookings) {
  return bookings.flatMap((booking) => {
    const dates = listBookingDates(booking);
    const isOutside = dates.at(-1) < parts[0].startDate || dates[0] > parts.at(-1).endDate;
    const { id, tripId } = booking;
    return isOutside ? { id: `outside:${id}`, type: 'outside', tripId, bookings: [booking] } : [];
  });
}

function findDetachedParts(parts) {
  return parts.slice(1).flatMap(({ id: tripId, startDate }, index) => {
    const expectedStartDate = addDaysToDate(parts[index].endDate, 1);
    const id = `detached:${expectedStartDate}:${startDate}`;
    const check = { id, type: 'detached', tripId, startDate, expectedStartDate };
    return startDate === expectedStartDate ? [] : check;
  });
}

/**
 * Returns the plan's problems as `{ id, type, tripId, isDismissed, ...details }`. An id changes
 * when its problem does, so a dismissal never hides a new one.
 *
 * @param parts A journey's parts in order, or one trip.
 * @param bookingLists The bookings of each part.
 */
export function listReadinessChecks(parts, bookingLists) {
  const tagWithTripId = (lists) =>
    lists.flatMap((list, index) => list.map((entry) => ({ ...entry, tripId: parts[index].id })));
  const legs = tagWithTripId(parts.map(listDatedLegs));
  const bookings = tagWithTripId(bookingLists);
  return [
    ...findDetachedParts(parts),
    ...findOverlappingBookings(bookings),
    ...findOutsideBookings(parts, bookings),
    ...findMissingTransport(legs, bookings),
    ...findMissingLodging(legs, bookings),
  ].map((check) => {
    const { dismissedCheckIds } = parts.find(({ id }) => id === check.tripId);
    return { ...check, isDismissed: Boolean(dismissedCheckIds?.includes(check.id)) };
  });
}
