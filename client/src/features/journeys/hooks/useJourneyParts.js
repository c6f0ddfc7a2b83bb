import { listJourneyParts } from '@roamfold/domain/journeys';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useSession } from '../../../store/SessionProvider';
import { selectTrip } from '../../../sync/selectors';
import { selectTripDocuments } from '../../../sync/tripView';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTrips } from '../../tripData/hooks/useTrips';

/** Returns the trip documents of the open trip's journey, in order. An ordinary trip is one part. */
export function useJourneyParts(tripId) {
  const trip = useTrip(tripId);
  const { trips } = useTrips();
  return useMemo(() => listJourneyParts(trip, trips), [trip, trips]);
}

/** Keeps the content of `parts` live, and returns whether all of it is on the device. */
export function useOpenParts(parts) {
  const { engine } = useSession();
  useEffect(() => {
    const closers = parts.map(({ id }) => engine.openTrip(id));
    return () => closers.forEach((closeTrip) => closeTrip());
  }, [engine, parts]);
  return useSelector((state) => parts.every(({ id }) => selectTrip(state, id)));
}

/** Returns one list of records per open part. */
export function usePartRecords(parts, collectionName) {
  const collections = useSelector(
    (state) => parts.map(({ id }) => selectTripDocuments(state, id)[collectionName]),
    shallowEqual,
  );
  return useMemo(
    () => collections.map((documents) => Object.values(documents ?? {})),
    [collections],
  );
}
