import { assertCondition } from '@roamfold/domain/errors';
import { FieldValue } from 'firebase-admin/firestore';
import { hasBlockBetween } from '../accounts/blocks.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { commitPreparedBatch } from '../platform/defineBatchCallable.js';
import { deleteMatches, forEachPage } from '../platform/paging.js';

export function getCommentReference(firestore, postId, commentId) {
  return firestore.doc(`posts/${postId}/postComments/${commentId}`);
}

export async function assertCommentVisible(dependencies, viewerId, snapshot) {
  assertCondition(
    snapshot.exists && !(await hasBlockBetween(dependencies, viewerId, snapshot.get('authorId'))),
    'comment-unavailable',
    `comment ${snapshot.id} does not exist or is hidden from user ${viewerId}`,
  );
}

/** Deletes a comment and corrects the counts; a job then removes its replies. Idempotent. */
export function removeComment({ firestore }, { postId, commentId }) {
  return commitPreparedBatch(async () => {
    const [post, comment] = await firestore.getAll(
      firestore.doc(`posts/${postId}`),
      getCommentReference(firestore, postId, commentId),
    );
    if (!post.exists || !comment.exists) return null;
    const decrement = FieldValue.increment(-1);
    const batch = firestore
      .batch()
      .delete(comment.ref, { exists: true })
      .update(post.ref, { commentCount: decrement });
    const parentId = comment.get('parentId');
    const parent = parentId && (await getCommentReference(firestore, postId, parentId).get());
    if (parent?.exists) batch.update(parent.ref, { replyCount: decrement });
    enqueueJob(firestore, batch, 'deleteCommentContent', { postId, commentId });
    return batch;
  });
}

/** A job that removes a deleted comment's replies, its likes and the notifications that quote it. */
export async function deleteCommentContent(dependencies, { postId, commentId }) {
  const { firestore } = dependencies;
  const post = firestore.doc(`posts/${postId}`);
  const replies = post.collection('postComments').where('parentId', '==', commentId);
  await forEachPage(replies, async (docs) => {
    for (const { id } of docs) await removeComment(dependencies, { postId, commentId: id });
  });
  await deleteMatches(post.collection('commentLikes').where('commentId', '==', commentId));
  await deleteMatches(
    firestore
      .collectionGroup('notifications')
      .where('target.postId', '==', postId)
      .where('target.commentId', '==', commentId),
  );
}
