import { assertCondition } from '@roamfold/domain/errors';
import { idSchema } from '@roamfold/domain/validation';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';

/** Marks `entryIds` as withdrawn in the `postSources` snapshot `source`; a job then removes them. */
export function commitWithdrawal(source, entryIds) {
  const { firestore } = source.ref;
  const fields = { withdrawnEntryIds: FieldValue.arrayUnion(...entryIds) };
  const batch = firestore.batch().update(source.ref, fields, { lastUpdateTime: source.updateTime });
  enqueueJob(firestore, batch, 'reconcilePost', { postId: source.id });
  return batch.commit();
}

/** Takes the caller's journal entry out of a post for good, also after they have left the trip. */
export const withdrawEntry = defineCallable({
  access: 'account',
  schema: z.object({ postId: idSchema, entryId: idSchema }),
  rateLimit: SOCIAL_RATE_LIMITS.remove,
  handle({ firestore }, { userId, input: { postId, entryId } }) {
    return retryOnContention(async () => {
      const source = await firestore.doc(`postSources/${postId}`).get();
      const entry = source.get('entries')?.find(({ id }) => id === entryId);
      if (!entry) return;
      assertCondition(
        entry.authorId === userId,
        'author-only',
        `user ${userId} did not write journal entry ${entryId}`,
      );
      await commitWithdrawal(source, [entryId]);
    });
  },
});
