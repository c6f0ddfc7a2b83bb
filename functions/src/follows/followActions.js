import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { hasBlockBetween } from '../accounts/blocks.js';
import { enqueueNotification } from '../notifications/sendNotification.js';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { assertUserAvailable } from '../profiles/people.js';
import { SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';
import {
  addFollow,
  getFollowReference,
  getFollowRequestReference,
  removeFollow,
} from './followStorage.js';

function notifyUser(firestore, batch, { kind, actorId, recipientId }) {
  enqueueNotification(firestore, batch, {
    kind,
    key: actorId,
    actorId,
    recipientIds: [recipientId],
  });
}

/** A block writes and then removes follows, and this writes and then looks for a block. */
async function commitUnlessBlocked(dependencies, batch, pair) {
  await batch.commit();
  if (await hasBlockBetween(dependencies, pair.followerId, pair.followeeId)) {
    await removeFollow(dependencies, pair);
  }
}

async function followOrRequest(dependencies, pair) {
  const { firestore, getNow } = dependencies;
  const { followerId, followeeId } = pair;
  const [[follower, followee, follow, request], isBlocked] = await Promise.all([
    firestore.getAll(
      firestore.doc(`users/${followerId}`),
      firestore.doc(`users/${followeeId}`),
      getFollowReference(firestore, followerId, followeeId),
      getFollowRequestReference(firestore, followerId, followeeId),
    ),
    hasBlockBetween(dependencies, followerId, followeeId),
  ]);
  assertUserAvailable(followee, isBlocked);
  if (follow.exists) return 'following';
  const needsApproval = followee.get('shouldApproveFollowers');
  if (needsApproval && request.exists) return 'requested';

  const batch = firestore.batch();
  const requestFields = { ...pair, formatVersion: DOCUMENT_FORMAT_VERSION, createdAt: getNow() };
  if (needsApproval) batch.create(request.ref, requestFields);
  else await addFollow(dependencies, batch.delete(request.ref), follower.data(), followeeId);
  const kind = needsApproval ? 'followRequest' : 'follow';
  notifyUser(firestore, batch, { kind, actorId: followerId, recipientId: followeeId });
  await commitUnlessBlocked(dependencies, batch, pair);
  return needsApproval ? 'requested' : 'following';
}

/** Resolves to `{ followStatus }`: "following", "requested" or "none". */
export const setFollow = defineCallable({
  access: 'account',
  schema: z.object({ userId: idSchema, isFollowing: z.boolean() }),
  rateLimit: SOCIAL_RATE_LIMITS.follow,
  async handle(dependencies, { userId, input }) {
    assertCondition(input.userId !== userId, 'own-account', `${userId} cannot follow themselves`);
    const pair = { followerId: userId, followeeId: input.userId };
    if (input.isFollowing) {
      return { followStatus: await retryOnContention(() => followOrRequest(dependencies, pair)) };
    }
    await removeFollow(dependencies, pair);
    return { followStatus: 'none' };
  },
});

export const approveFollower = defineCallable({
  access: 'account',
  schema: z.object({ userId: idSchema }),
  rateLimit: SOCIAL_RATE_LIMITS.follow,
  handle(dependencies, { userId: followeeId, input: { userId: followerId } }) {
    const { firestore } = dependencies;
    return retryOnContention(async () => {
      const [follower, follow, request] = await firestore.getAll(
        firestore.doc(`users/${followerId}`),
        getFollowReference(firestore, followerId, followeeId),
        getFollowRequestReference(firestore, followerId, followeeId),
      );
      if (follow.exists) return;
      assertCondition(request.exists, 'follow-request-gone', `no request from user ${followerId}`);
      assertUserAvailable(follower);
      // Fails the commit if the request was cancelled meanwhile.
      const batch = firestore.batch().delete(request.ref, { lastUpdateTime: request.updateTime });
      await addFollow(dependencies, batch, follower.data(), followeeId);
      const notification = { kind: 'followApproval', actorId: followeeId, recipientId: followerId };
      notifyUser(firestore, batch, notification);
      await commitUnlessBlocked(dependencies, batch, { followerId, followeeId });
    });
  },
});

/** Removes a follower of the caller, or declines their request. */
export const removeFollower = defineCallable({
  access: 'account',
  schema: z.object({ userId: idSchema }),
  rateLimit: SOCIAL_RATE_LIMITS.remove,
  handle: (dependencies, { userId, input }) =>
    removeFollow(dependencies, { followerId: input.userId, followeeId: userId }),
});
