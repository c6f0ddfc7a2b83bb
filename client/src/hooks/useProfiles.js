import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { PROFILES_KEY } from '../store/profileLoader';
import { useSession } from '../store/SessionProvider';

/** Returns `{ id, displayName, handle, avatarKey, isDeleted }` per id, with a neutral name at first. */
export function useProfiles(userIds) {
  const { profiles } = useSession();
  const joinedIds = userIds.join();
  const ids = useMemo(() => (joinedIds ? joinedIds.split(',') : []), [joinedIds]);

  useEffect(() => {
    profiles.requestProfiles(ids);
  }, [profiles, ids]);

  const loadedProfiles = useSelector(
    (state) => ids.map((id) => state.deviceValues[PROFILES_KEY]?.[id]),
    shallowEqual,
  );
  return useMemo(
    () => ids.map((id, index) => loadedProfiles[index] ?? { id, displayName: 'Traveller' }),
    [ids, loadedProfiles],
  );
}

/** Returns null for a null `userId`. */
export function useProfile(userId) {
  return useProfiles(userId ? [userId] : [])[0] ?? null;
}
