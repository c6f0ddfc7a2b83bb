import { sortBySupport } from '@roamfold/domain/answers';
import { IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { useMemo } from 'react';
import { useTrip, useTripDocuments } from '../../tripData/hooks/useTrip';

/** Returns Ideas as a day without a date or index. Its `items` are sorted by support. */
export function useIdeasDay(tripId) {
  const { legs, memberIds } = useTrip(tripId);
  const items = useTripDocuments(tripId, 'days')[IDEAS_DAY_ID]?.items;
  return useMemo(
    () => ({ id: IDEAS_DAY_ID, leg: legs[0], items: sortBySupport(items ?? [], memberIds) }),
    [items, legs, memberIds],
  );
}
