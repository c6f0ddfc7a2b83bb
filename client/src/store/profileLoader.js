export const PROFILES_KEY = 'profiles';

const MAX_PROFILE_COUNT = 1000;
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Loads the user documents that screens name, and keeps the latest on the device for offline use. */
export function createProfileLoader({ database, connectivity, clock, scope }, deviceValues) {
  const requestTimes = new Map();
  const failedUserIds = new Set();

  /** Takes user documents, from a load or from a feature that has newer ones. */
  function storeProfiles(users) {
    const profiles = new Map(Object.entries(deviceValues.getValue(PROFILES_KEY) ?? {}));
    for (const { id, displayName, handle, avatarKey = null, isDeleted = false } of users) {
      profiles.delete(id);
      profiles.set(id, {
        id,
        displayName: isDeleted ? 'Former member' : displayName,
        handle: handle ?? null,
        avatarKey,
        isDeleted,
      });
    }
    deviceValues.setValue(
      PROFILES_KEY,
      Object.fromEntries([...profiles].slice(-MAX_PROFILE_COUNT)),
    );
  }

  async function fetchUser(userId) {
    requestTimes.set(userId, clock.getNow());
    failedUserIds.delete(userId);
    try {
      return (await database.getDocument(`users/${userId}`)) ?? { id: userId, isDeleted: true };
    } catch {
      failedUserIds.add(userId);
      return null;
    }
  }

  async function fetchProfiles(userIds) {
    const users = (await Promise.all(userIds.map(fetchUser))).filter(Boolean);
    if (users.length > 0) storeProfiles(users);
  }

  const retryFailedLoads = () => connectivity.getIsOnline() && fetchProfiles([...failedUserIds]);
  scope.addCleanup(connectivity.subscribe(retryFailedLoads));
  scope.setRepeatingTimer(retryFailedLoads, 30_000);

  const isOutdated = (userId) =>
    clock.getNow() - (requestTimes.get(userId) ?? 0) > REFRESH_INTERVAL_MS;

  return {
    storeProfiles,
    requestProfiles: (userIds) => fetchProfiles([...new Set(userIds)].filter(isOutdated)),
  };
}
