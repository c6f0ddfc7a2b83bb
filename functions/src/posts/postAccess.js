import { assertCondition } from '@roamfold/domain/errors';
import { hasBlockBetween } from '../accounts/blocks.js';
import { getFollowReference } from '../follows/followStorage.js';

/** The server's form of `canReadPost` in firestore.rules. */
export async function canViewPost(dependencies, viewerId, { authorId, audience }) {
  if (authorId === viewerId) return true;
  const [isBlocked, follow] = await Promise.all([
    hasBlockBetween(dependencies, viewerId, authorId),
    audience !== 'everyone' && getFollowReference(dependencies.firestore, viewerId, authorId).get(),
  ]);
  return !isBlocked && (audience === 'everyone' || follow.exists);
}

/** A deleted post and a hidden one fail alike. */
export async function assertPostVisible(dependencies, viewerId, snapshot) {
  assertCondition(
    snapshot.exists && (await canViewPost(dependencies, viewerId, snapshot.data())),
    'post-unavailable',
    `post ${snapshot.id} does not exist or is hidden from user ${viewerId}`,
  );
}
