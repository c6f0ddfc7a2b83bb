import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { enqueueNotification } from '../notifications/sendNotification.js';
import { commitPreparedBatch } from '../platform/contention.js';
import { defineBatchCallable } from '../platform/defineBatchCallable.js';
import { assertCommentVisible, getCommentReference } from '../postComments/commentStorage.js';
import { assertPostVisible } from '../posts/postAccess.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';

async function prepareCommentLike(dependencies, { userId, input: { postId, commentId, isLiked } }) {
  const { firestore, getNow } = dependencies;
  const [post, comment, like] = await firestore.getAll(
    firestore.doc(`posts/${postId}`),
    getCommentReference(firestore, postId, commentId),
    firestore.doc(`posts/${postId}/commentLikes/${commentId}_${userId}`),
  );
  if (isLiked) {
    await assertPostVisible(dependencies, userId, post);
    await assertCommentVisible(dependencies, userId, comment);
  }
  if (!comment.exists || like.exists === isLiked) return null;

  const likeCount = FieldValue.increment(isLiked ? 1 : -1);
  const batch = firestore.batch().update(comment.ref, { likeCount });
  if (!isLiked) return batch.delete(like.ref, { lastUpdateTime: like.updateTime });
  const target = { postId, commentId };
  enqueueNotification(firestore, batch, {
    kind: 'commentLike',
    key: `${postId}_${like.id}`,
    actorId: userId,
    recipientIds: [comment.get('authorId')],
    target: { ...target, threadId: comment.get('parentId') ?? commentId },
    subject: post.get('title'),
  });
  const fields = { formatVersion: DOCUMENT_FORMAT_VERSION, userId, createdAt: getNow() };
  return batch.create(like.ref, { ...fields, ...target });
}

export const setCommentLike = defineBatchCallable({
  schema: z.object({ postId: idSchema, commentId: idSchema, isLiked: z.boolean() }),
  rateLimit: SOCIAL_RATE_LIMITS.like,
  prepareBatch: prepareCommentLike,
});

/** Idempotent. */
export function removeCommentLike(dependencies, { postId, commentId, userId }) {
  return commitPreparedBatch(() =>
    prepareCommentLike(dependencies, { userId, input: { postId, commentId, isLiked: false } }),
  );
}
