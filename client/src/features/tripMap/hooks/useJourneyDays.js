import { listItineraryDays } from '@roamfold/domain/itinerary';
import { useMemo } from 'react';
import { indexById } from '../../../sync/sourceGroup';
import { usePartRecords } from '../../journeys/hooks/useJourneyParts';

/** Returns the itinerary days of the open `parts`, numbered through. A day's id is its date. */
export function useJourneyDays(parts) {
  const dayLists = usePartRecords(parts, 'days');
  return useMemo(
    () =>
      parts
        .flatMap((part, index) => listItineraryDays(part, indexById(dayLists[index])))
        .map((day, dayIndex) => ({ ...day, dayIndex, id: day.date })),
    [parts, dayLists],
  );
}
