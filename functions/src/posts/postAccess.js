import { assertCondition } from '@roamfold/domain/errors';
import { hasBlockBetween } from '../accounts/blocks.js';
import { getFollowReference } from '../follows/followStorage.js';
import { readMatches } from '../platform/lookups.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';

/** The server's form of `canReadPost` in firestore.rules. */
export async function canViewPost(dependencies, viewerId, { authorId, audience }) {
  if (authorId === viewerId) return true;
  const [isBlocked, follow] = await Promise.all([
    hasBlockBetween(dependencies, viewerId, authorId),
    audience !== 'everyone' && getFollowReference(dependencies.firestore, viewerId, authorId).get(),
  ]);
  return !isBlocked && (audience === 'everyone' || follow.exists);
}

/** `canViewPost` for a page of posts, with two queries that read only the matches. */
export async function filterVisiblePosts(dependencies, viewerId, posts) {
  const isRestricted = ({ authorId, audience }) => audience !== 'everyone' && authorId !== viewerId;
  const listAuthorIds = (list) => list.map(({ authorId }) => authorId);
  const ownFollows = dependencies.firestore
    .collection('follows')
    .where('followerId', '==', viewerId);
  const [hiddenUserIds, follows] = await Promise.all([
    readHiddenUserIds(dependencies, viewerId, listAuthorIds(posts)),
    readMatches(ownFollows, 'followeeId', listAuthorIds(posts.filter(isRestricted))),
  ]);
  const isFollowed = ({ authorId }) => follows.some(({ followeeId }) => followeeId === authorId);
  return posts.filter(
    (post) => !hiddenUserIds.has(post.authorId) && (!isRestricted(post) || isFollowed(post)),
  );
}

/** A deleted post and a hidden one fail alike. */
export async function assertPostVisible(dependencies, viewerId, snapshot) {
  assertCondition(
    snapshot.exists && (await canViewPost(dependencies, viewerId, snapshot.data())),
    'post-unavailable',
    `post ${snapshot.id} does not exist or is hidden from user ${viewerId}`,
  );
}
