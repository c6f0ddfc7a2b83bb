import { getBookingEntriesByDate } from '@roamfold/domain/bookings';
import { useMemo } from 'react';
import {
  useJourneyParts,
  useOpenParts,
  usePartRecords,
} from '../../journeys/hooks/useJourneyParts';

/**
 * Returns a Map from date to the entries that `BookingDayRow` shows. It includes the bookings of a
 * journey's adjacent parts, whose dates can reach into this one, so each booking has its `tripId`.
 */
export function useBookingEntries(tripId) {
  const partIds = useJourneyParts(tripId).map(({ id }) => id);
  const partIndex = partIds.indexOf(tripId);
  const joinedIds = partIds.slice(Math.max(partIndex - 1, 0), partIndex + 2).join();
  const parts = useMemo(() => joinedIds.split(',').map((id) => ({ id })), [joinedIds]);
  useOpenParts(parts);
  const bookingLists = usePartRecords(parts, 'bookings');

  return useMemo(() => {
    const bookings = bookingLists.flatMap((list, index) =>
      list.map((booking) => ({ ...booking, tripId: parts[index].id })),
    );
    return getBookingEntriesByDate(bookings);
  }, [parts, bookingLists]);
}
