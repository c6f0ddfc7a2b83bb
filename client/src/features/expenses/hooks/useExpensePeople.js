import { useMemo } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

/** Returns Avatar props by user id for the members and `extraUserIds`, such as former members. */
export function useExpensePeople(trip, extraUserIds) {
  const { userId } = useAccount();
  const people = useTripMembers(trip, [...new Set([userId, ...trip.memberIds, ...extraUserIds])]);
  return useMemo(
    () =>
      new Map(
        people.map((person) => [
          person.userId,
          { ...person, label: person.userId === userId ? 'You' : person.name },
        ]),
      ),
    [people, userId],
  );
}
