import { listAnniversaries } from '@roamfold/domain/anniversaries';
import { mergeJourneyParts } from '@roamfold/domain/journeys';
import { convertFromDeviceDate } from '@roamfold/domain/time';
import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useTrips } from '../../tripData/hooks/useTrips';

/** Returns the user's trips with each journey's parts merged, and today's `anniversaries`. */
export function useJourneys() {
  const { trips, isLoading } = useTrips();
  const now = useNow();
  return useMemo(() => {
    const journeys = mergeJourneyParts(trips, now);
    const today = convertFromDeviceDate(now);
    return {
      trips,
      journeys,
      isLoading,
      now,
      today,
      anniversaries: listAnniversaries(journeys, today),
    };
  }, [trips, isLoading, now]);
}
