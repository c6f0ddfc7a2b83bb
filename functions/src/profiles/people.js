import { assertCondition } from '@roamfold/domain/errors';
import { readMatches, readSnapshots } from '../platform/lookups.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';

export const isLiveUser = (snapshot) => snapshot.exists && !snapshot.get('isDeleted');

/** A missing account and a block fail alike. */
export function assertUserAvailable(snapshot, isBlocked = false) {
  assertCondition(
    isLiveUser(snapshot) && !isBlocked,
    'person-unavailable',
    `user ${snapshot.id} does not exist or is hidden from the caller`,
  );
}

export function pickPublicProfile(user) {
  const { id, displayName, handle, bio, avatarKey, followerCount, followingCount } = user;
  const { postCount = 0, shouldApproveFollowers = false } = user;
  const counts = { postCount, followerCount, followingCount };
  return { id, displayName, handle, bio, avatarKey, shouldApproveFollowers, ...counts };
}

export async function readLiveUsers({ firestore }, userIds) {
  const paths = [...new Set(userIds)].map((userId) => `users/${userId}`);
  return (await readSnapshots(firestore, paths)).filter(isLiveUser).map((user) => user.data());
}

/**
 * Returns the profiles of at most 30 `userIds` with the viewer's `followStatus` and `isFollower`
 * (they follow the viewer). Deleted accounts and those with a block are left out.
 */
export async function describePeople(dependencies, viewerId, userIds) {
  const { firestore } = dependencies;
  const follows = firestore.collection('follows');
  const requests = firestore.collectionGroup('followRequests');
  const [users, hiddenUserIds, ownFollows, ownRequests, followers] = await Promise.all([
    readLiveUsers(dependencies, userIds),
    readHiddenUserIds(dependencies, viewerId, userIds),
    readMatches(follows.where('followerId', '==', viewerId), 'followeeId', userIds),
    readMatches(requests.where('followerId', '==', viewerId), 'followeeId', userIds),
    readMatches(follows.where('followeeId', '==', viewerId), 'followerId', userIds),
  ]);
  const statusesByUserId = new Map([
    ...ownRequests.map(({ followeeId }) => [followeeId, 'requested']),
    ...ownFollows.map(({ followeeId }) => [followeeId, 'following']),
  ]);
  return users
    .filter(({ id }) => !hiddenUserIds.has(id))
    .map((user) => ({
      ...pickPublicProfile(user),
      followStatus: statusesByUserId.get(user.id) ?? 'none',
      isFollower: followers.some(({ followerId }) => followerId === user.id),
      isBlocked: false,
    }));
}

export function describeBlockedPerson(user) {
  return { ...pickPublicProfile(user), followStatus: 'none', isFollower: false, isBlocked: true };
}
