import { getBookingEntriesByDate } from '@roamfold/domain/bookings';
import { useMemo } from 'react';
import { useTripRecords } from '../tripData/useTrip';

/** Returns a Map from date to the entries that `BookingDayRow` shows. */
export function useBookingEntries(tripId) {
  const bookings = useTripRecords(tripId, 'bookings');
  return useMemo(() => getBookingEntriesByDate(bookings), [bookings]);
}
