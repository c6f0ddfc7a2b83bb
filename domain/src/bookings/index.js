export { addBookings } from './addBookings.js';
export {
  createBookingFormSchema,
  findLegOnDate,
  getBookingFormValues,
  resolveFormSchedule,
} from './bookingForm.js';
export { bookingKind, bookingSchema, getBookingProblem, MAX_BOOKING_COUNT } from './bookingKind.js';
export { BOOKING_TYPES, getBookingType, hasTwoEnds, TRANSPORT_MODES } from './bookingTypes.js';
export { getBookingEntriesByDate } from './dayEntries.js';
export { cleanLink, getLinkHost } from './links.js';
export {
  getBookingEnds,
  getDayOffset,
  getDurationMinutes,
  listBookingDates,
  sortBookings,
} from './schedule.js';
