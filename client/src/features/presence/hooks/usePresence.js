import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useSession } from '../../../store/SessionProvider';

const NO_MEMBERS = Object.freeze([]);

/** Shows the other members that the user is in `trip`, at `tab` and `dayId`. */
export function useOwnPresence(trip, { tab, dayId }) {
  const { presence } = useSession().engine;
  const isShared = trip.memberIds.length > 1;
  useEffect(
    () => presence.updateLocation(trip.id, { tab, dayId }),
    [presence, trip.id, tab, dayId],
  );
  useEffect(
    () => (isShared ? presence.joinTrip(trip.id) : undefined),
    [presence, trip.id, isShared],
  );
}

/** Returns the other members' `{ userId, isPresent, lastSeenAt, tab, dayId, recordId }`. */
export function useMemberPresence(tripId) {
  return useSelector((state) => state.presence[tripId] ?? NO_MEMBERS);
}

/** Returns the ids of the members whose location `field` equals `value`. */
export function usePresentUserIds(tripId, field, value) {
  return useSelector(
    (state) =>
      (state.presence[tripId] ?? NO_MEMBERS)
        .filter((member) => member[field] === value)
        .map(({ userId }) => userId),
    shallowEqual,
  );
}
