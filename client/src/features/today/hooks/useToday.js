import { findNextItem } from '@roamfold/domain/today';
import { getCurrentDayIndex } from '@roamfold/domain/trips';
import { listItineraryDays } from '@roamfold/domain/itinerary';
import { useMemo } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { useTripDocuments } from '../../tripData/hooks/useTrip';

/** Returns the trip's current itinerary `day`, in that day's own zone, and the user's `nextItem`. */
export function useToday(trip) {
  const { userId } = useAccount();
  const now = useNow();
  const dayDocuments = useTripDocuments(trip.id, 'days');
  return useMemo(() => {
    const days = listItineraryDays(trip, dayDocuments);
    const day = days[getCurrentDayIndex(trip, now)];
    return { now, day, nextDay: days[day.dayIndex + 1], nextItem: findNextItem(day, now, userId) };
  }, [trip, dayDocuments, now, userId]);
}
