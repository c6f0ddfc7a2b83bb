import { z } from 'zod/v3';
import { formatCount } from '../text/index.js';
import { idSchema } from '../validation/index.js';
import { bookingKind, bookingSchema, MAX_BOOKING_COUNT } from './bookingKind.js';

/** Adds many bookings as one undoable step, skipping ids that exist. */
export const addBookings = {
  schema: z.object({
    bookings: z.array(bookingSchema.extend({ id: idSchema })).max(MAX_BOOKING_COUNT),
  }),
  apply(transaction, { bookings }) {
    const addedBookings = bookings.filter(
      (booking) =>
        !transaction.findRecord(bookingKind, booking) &&
        transaction.insertRecord(bookingKind, booking),
    );
    return `imported ${formatCount(addedBookings.length, 'booking')}`;
  },
};
