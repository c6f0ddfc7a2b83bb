import { useMemo } from 'react';
import { useProfiles } from '../../../hooks/useProfiles';
import { MEMBER_COLORS } from '../../../styles/colors';

/**
 * Returns Avatar props `{ userId, name, handle, avatarKey, color }` for people of `trip`, by default
 * its current members. No two current members share a colour.
 */
export function useTripMembers(trip, userIds = trip.memberIds) {
  const profiles = useProfiles(userIds);
  const { memberColorIndexes } = trip;
  return useMemo(
    () =>
      profiles.map(({ id, displayName, handle, avatarKey }) => ({
        userId: id,
        name: displayName,
        handle,
        avatarKey,
        color: MEMBER_COLORS[memberColorIndexes[id]],
      })),
    [profiles, memberColorIndexes],
  );
}

/** Returns null for a null `userId`. */
export function useTripMember(trip, userId) {
  return useTripMembers(trip, userId ? [userId] : [])[0] ?? null;
}
