import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { hasBlockBetween } from '../accounts/blocks.js';
import { removeFollow } from '../follows/followStorage.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { defineCallable } from '../platform/defineCallable.js';
import { deleteMatches } from '../platform/scans.js';
import { assertUserAvailable } from '../profiles/people.js';
import { getPairId } from './hiddenUsers.js';
import { removeInteractions } from './removeInteractions.js';
import { createReadRateLimit, SOCIAL_RATE_LIMITS } from './socialRateLimits.js';

async function removeMutualFollows(dependencies, [firstUserId, secondUserId]) {
  await removeFollow(dependencies, { followerId: firstUserId, followeeId: secondUserId });
  await removeFollow(dependencies, { followerId: secondUserId, followeeId: firstUserId });
}

/** A job that removes each of a blocked pair from the other's follows, content and inbox. */
export async function enforceBlock(dependencies, { userIds }) {
  if (!(await hasBlockBetween(dependencies, ...userIds))) return;
  await removeMutualFollows(dependencies, userIds);
  for (const [recipientId, actorId] of [userIds, userIds.toReversed()]) {
    await removeInteractions(dependencies, { actorId, recipientId });
    const notifications = dependencies.firestore.collection(`users/${recipientId}/notifications`);
    await deleteMatches(notifications.where('actorId', '==', actorId));
    await deleteMatches(
      dependencies.firestore
        .collection('invitations')
        .where('recipientId', '==', recipientId)
        .where('inviterId', '==', actorId),
    );
  }
}

export const setBlock = defineCallable({
  access: 'account',
  schema: z.object({ userId: idSchema, isBlocked: z.boolean() }),
  rateLimit: SOCIAL_RATE_LIMITS.block,
  async handle(dependencies, { userId, input: { userId: blockedId, isBlocked } }) {
    const { firestore, getNow } = dependencies;
    assertCondition(blockedId !== userId, 'own-account', `user ${userId} cannot block themselves`);
    const reference = firestore.doc(`users/${userId}/userBlocks/${blockedId}`);
    if (!isBlocked) {
      await reference.delete();
      return;
    }
    assertUserAvailable(await firestore.doc(`users/${blockedId}`).get());
    const userIds = [userId, blockedId];
    const batch = firestore.batch().set(reference, {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      blockedId,
      userIds,
      pairId: getPairId(...userIds),
      createdAt: getNow(),
    });
    enqueueJob(firestore, batch, 'enforceBlock', { userIds });
    await batch.commit();
    await removeMutualFollows(dependencies, userIds);
  },
});

/** Comments come from a listener, which cannot filter, so the client hides these authors. */
export const listHiddenUsers = defineCallable({
  access: 'account',
  schema: z.object({}),
  rateLimit: createReadRateLimit('listHiddenUsers'),
  async handle({ firestore }, { userId }) {
    const { docs } = await firestore
      .collectionGroup('userBlocks')
      .where('userIds', 'array-contains', userId)
      .get();
    return { userIds: docs.flatMap((block) => block.get('userIds')).filter((id) => id !== userId) };
  },
});
