import { createLazyComponent } from '../../../components/createLazyComponent';

/** `BookingSheet` for screens other than the Bookings tab. */
export const LazyBookingSheet = createLazyComponent(
  async () => (await import('../screens/BookingsTab')).BookingSheet,
  { fallback: null },
);
