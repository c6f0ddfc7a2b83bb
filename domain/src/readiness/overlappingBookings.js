import { getBookingEnds, getBookingType, hasTwoEnds } from '../bookings/index.js';
import { convertToInstant } from '../time/index.js';

/** Stays can clash with stays, by night, and rides with rides, by instant. */
function getInterval(booking) {
  const { start, end } = getBookingEnds(booking);
  if (booking.kind === 'lodging' && end.date) {
    return { booking, group: 'lodging', start: start.date, end: end.date };
  }
  if (!hasTwoEnds(getBookingType(booking)) || !start.time || !end.time) return [];
  return {
    booking,
    group: 'transport',
    start: convertToInstant(booking.startAt, start.timezone),
    end: convertToInstant(booking.endAt, end.timezone),
  };
}

/** A booking that names nobody is for everyone. */
function hasCommonParticipant(firstBooking, secondBooking) {
  const [firstIds, secondIds] = [firstBooking, secondBooking].map(
    (booking) => booking.participantIds ?? [],
  );
  return !firstIds.length || !secondIds.length || firstIds.some((id) => secondIds.includes(id));
}

function isOverlapping(first, second) {
  return (
    first.group === second.group &&
    first.start < second.end &&
    second.start < first.end &&
    hasCommonParticipant(first.booking, second.booking)
  );
}

/** Returns at most one check per booking, with the first other booking that it overlaps. */
export function findOverlappingBookings(bookings) {
  const intervals = [...bookings].sort((a, b) => a.id.localeCompare(b.id)).flatMap(getInterval);
  return intervals.flatMap((interval, index) => {
    const other = intervals
      .slice(index + 1)
      .find((candidate) => isOverlapping(interval, candidate));
    if (!other) return [];
    const { id, tripId } = interval.booking;
    return {
      id: `overlap:${id}:${other.booking.id}`,
      type: 'overlap',
      tripId,
      bookings: [interval.booking, other.booking],
    };
  });
}
