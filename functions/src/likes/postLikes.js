import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { getPostRank } from '@roamfold/domain/social';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { enqueueNotification } from '../notifications/sendNotification.js';
import { commitPreparedBatch } from '../platform/contention.js';
import { defineBatchCallable } from '../platform/defineBatchCallable.js';
import { assertPostVisible } from '../posts/postAccess.js';
import { postLocatorShape, readPostDocuments } from '../posts/postLocator.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';

/**
 * Only the like has a precondition, so likes of one post never wait for each other. `likeCount` is
 * exact; `rank` may lag concurrent likes until the next one.
 */
async function prepareLike(dependencies, call) {
  const { firestore, getNow } = dependencies;
  const { userId } = call;
  const { postId, isLiked } = call.input;
  const likeReference = firestore.doc(`posts/${postId}/likes/${userId}`);
  const [post, like] = await readPostDocuments(dependencies, call, likeReference);
  if (isLiked) await assertPostVisible(dependencies, userId, post);
  if (!post.exists || like.exists === isLiked) return null;

  const { authorId, title, createdAt, likeCount } = post.data();
  const delta = isLiked ? 1 : -1;
  const batch = firestore.batch().update(post.ref, {
    likeCount: FieldValue.increment(delta),
    rank: getPostRank(createdAt, likeCount + delta),
  });
  if (!isLiked) return batch.delete(like.ref, { lastUpdateTime: like.updateTime });
  enqueueNotification(firestore, batch, {
    kind: 'postLike',
    key: `${postId}_${userId}`,
    actorId: userId,
    recipientIds: [authorId],
    target: { postId },
    subject: title,
  });
  const fields = { formatVersion: DOCUMENT_FORMAT_VERSION, postId, userId, createdAt: getNow() };
  return batch.create(like.ref, fields);
}

export const setPostLike = defineBatchCallable({
  schema: z.object({ ...postLocatorShape, isLiked: z.boolean() }),
  rateLimit: SOCIAL_RATE_LIMITS.like,
  prepareBatch: prepareLike,
});

/** Idempotent. */
export function removePostLike(dependencies, { postId, userId }) {
  return commitPreparedBatch(() =>
    prepareLike(dependencies, { userId, input: { postId, isLiked: false } }),
  );
}
