import { assertCondition } from '@roamfold/domain/errors';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { MAX_FOLLOWING_COUNT } from '@roamfold/domain/social';
import { FieldValue } from 'firebase-admin/firestore';
import {
  createFolloweeFields,
  getFeedIndexReference,
  readLatestPostTime,
} from '../feed/feedIndex.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { retryOnContention } from '../platform/contention.js';

export function getFollowReference(firestore, followerId, followeeId) {
  return firestore.doc(`follows/${followerId}_${followeeId}`);
}

export function getFollowRequestReference(firestore, followerId, followeeId) {
  return firestore.doc(`users/${followeeId}/followRequests/${followerId}`);
}

function changeFollowCounts(firestore, batch, { followerId, followeeId }, delta) {
  const increment = FieldValue.increment(delta);
  batch.update(firestore.doc(`users/${followerId}`), { followingCount: increment });
  batch.update(firestore.doc(`users/${followeeId}`), { followerCount: increment });
}

/** Adds a follow to `batch`, which fails if it exists. `follower` is the user document. */
export async function addFollow({ firestore, getNow }, batch, follower, followeeId) {
  const { id: followerId, followingCount } = follower;
  assertCondition(
    followingCount < MAX_FOLLOWING_COUNT,
    'follow-limit',
    `followingCount must be <= ${MAX_FOLLOWING_COUNT}`,
    { maxCount: MAX_FOLLOWING_COUNT },
  );
  const knownTime = await readLatestPostTime(firestore, followeeId);
  batch.create(getFollowReference(firestore, followerId, followeeId), {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    followerId,
    followeeId,
    createdAt: getNow(),
  });
  changeFollowCounts(firestore, batch, { followerId, followeeId }, 1);
  const indexFields = createFolloweeFields(followeeId, knownTime);
  batch.set(getFeedIndexReference(firestore, followerId), indexFields, { merge: true });
  // Catches a post that is published between the read above and the commit.
  enqueueJob(firestore, batch, 'updateFollowerFeeds', {
    authorId: followeeId,
    followerId,
    knownTime,
  });
}

/** Ends a follow or a request to follow, and corrects both counts. Idempotent. */
export function removeFollow({ firestore }, { followerId, followeeId }) {
  return retryOnContention(async () => {
    const [follow, request] = await firestore.getAll(
      getFollowReference(firestore, followerId, followeeId),
      getFollowRequestReference(firestore, followerId, followeeId),
    );
    const snapshots = [follow, request].filter(({ exists }) => exists);
    if (snapshots.length === 0) return;
    const batch = firestore.batch();
    snapshots.forEach(({ ref, updateTime }) => batch.delete(ref, { lastUpdateTime: updateTime }));
    if (follow.exists) {
      changeFollowCounts(firestore, batch, { followerId, followeeId }, -1);
      const indexFields = createFolloweeFields(followeeId, null);
      batch.set(getFeedIndexReference(firestore, followerId), indexFields, { merge: true });
    }
    await batch.commit();
  });
}
