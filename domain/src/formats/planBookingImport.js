import { MAX_BOOKING_COUNT } from '../bookings/index.js';
import { hashText } from '../text/index.js';
import { convertToInstant, isLocalDateTime } from '../time/index.js';

/** Derived from content, so that two members who import one file at once add it once. */
function getImportId({ title, startAt, startTimezone }) {
  const start = isLocalDateTime(startAt)
    ? convertToInstant(startAt, startTimezone).getTime()
    : startAt;
  return `import-${start}-${hashText(title)}`;
}

/** Gives each parsed booking an `id`, or a `problem` when the trip has it or has no room for it. */
export function planBookingImport(existingBookings, parsedBookings) {
  const knownIds = new Set(
    existingBookings.flatMap((booking) => [booking.id, getImportId(booking)]),
  );
  let freeCount = MAX_BOOKING_COUNT - existingBookings.length;
  return parsedBookings.map((booking) => {
    if (booking.problem) return booking;
    const id = getImportId(booking);
    if (knownIds.has(id)) return { ...booking, problem: 'It’s in the trip already.' };
    if (freeCount <= 0)
      return { ...booking, problem: `A trip can have up to ${MAX_BOOKING_COUNT} bookings.` };
    knownIds.add(id);
    freeCount -= 1;
    return { ...booking, id };
  });
}
