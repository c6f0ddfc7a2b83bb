import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { retryOnContention } from '../platform/contention.js';
import { createFieldDeletions } from '../platform/createFieldDeletions.js';
import { defineCallable } from '../platform/defineCallable.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';

/**
 * Ends all access to a post at once; a job then deletes its content. Its tombstone stops a late
 * retry from publishing it again. Idempotent. A caller that removes many posts of one author
 * updates the followers' feeds itself, once.
 */
export function removePost({ firestore }, postId, { shouldUpdateFeeds = true } = {}) {
  const references = [firestore.doc(`postSources/${postId}`), firestore.doc(`posts/${postId}`)];
  return retryOnContention(async () => {
    const [source, post] = await firestore.getAll(...references);
    if (!source.exists || source.get('isDeleted')) return;
    const authorId = source.get('authorId');
    const deletions = createFieldDeletions(Object.keys(source.data()));
    const tombstone = { formatVersion: DOCUMENT_FORMAT_VERSION, isDeleted: true };
    const fields = { ...deletions, ...tombstone };
    const batch = firestore.batch();
    batch.update(source.ref, fields, { lastUpdateTime: source.updateTime });
    enqueueJob(firestore, batch, 'reconcilePost', { postId });
    if (post.exists) {
      batch.delete(post.ref);
      batch.update(firestore.doc(`users/${authorId}`), { postCount: FieldValue.increment(-1) });
      if (shouldUpdateFeeds) enqueueJob(firestore, batch, 'updateFollowerFeeds', { authorId });
    }
    await batch.commit();
  });
}

export const deletePost = defineCallable({
  access: 'account',
  schema: z.object({ postId: idSchema }),
  rateLimit: SOCIAL_RATE_LIMITS.remove,
  async handle(dependencies, { userId, input: { postId } }) {
    const source = await dependencies.firestore.doc(`postSources/${postId}`).get();
    const authorId = source.get('authorId');
    if (!authorId) return;
    assertCondition(authorId === userId, 'author-only', `${userId} did not write post ${postId}`);
    await removePost(dependencies, postId);
  },
});
