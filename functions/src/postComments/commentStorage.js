import { assertCondition } from '@roamfold/domain/errors';
import { FieldValue } from 'firebase-admin/firestore';
import { hasBlockBetween } from '../accounts/blocks.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { commitPreparedBatch, retryOnContention } from '../platform/contention.js';
import { deleteMatches, forEachPage } from '../platform/scans.js';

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

/** Only a reply with likes needs a job of its own. A deleted post's comments go with it. */
async function removeReplies({ firestore }, post, replies) {
  if (!(await post.get()).exists) return;
  const batch = firestore
    .batch()
    .update(post, { commentCount: FieldValue.increment(-replies.length) });
  for (const reply of replies) {
    batch.delete(reply.ref, { lastUpdateTime: reply.updateTime });
    if (reply.get('likeCount') === 0) continue;
    enqueueJob(firestore, batch, 'deleteCommentContent', { postId: post.id, commentId: reply.id });
  }
  await batch.commit();
}

/** A job that removes a deleted comment's replies, its likes and the notifications that quote them. */
export async function deleteCommentContent(dependencies, { postId, commentId }) {
  const { firestore } = dependencies;
  const post = firestore.doc(`posts/${postId}`);
  const replies = post.collection('postComments').where('parentId', '==', commentId);
  await retryOnContention(() =>
    forEachPage(replies, (docs) => removeReplies(dependencies, post, docs)),
  );
  const notifications = firestore
    .collectionGroup('notifications')
    .where('target.postId', '==', postId);
  const queries = [
    post.collection('commentLikes').where('commentId', '==', commentId),
    notifications.where('target.commentId', '==', commentId),
    notifications.where('target.threadId', '==', commentId),
  ];
  await Promise.all(queries.map(deleteMatches));
}
