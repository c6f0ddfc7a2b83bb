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
import { forEachPage } from '../platform/scans.js';

export function getFollowReference(firestore, followerId, followeeId) {
  return firestore.doc(`follows/${followerId}_${followeeId}`);
}

export function getFollowRequestReference(firestore, followerId, followeeId) {
  return firestore.doc(`users/${followeeId}/followRequests/${followerId}`);
}

/** Returns a map from each `keyField` of `follows` to its `valueField`s. */
function groupUserIds(follows, keyField, valueField) {
  const groups = new Map(follows.map((follow) => [follow[keyField], []]));
  follows.forEach((follow) => groups.get(follow[keyField]).push(follow[valueField]));
  return groups;
}

/** Counts and indexes `follows`, or undoes that for a null `latestPostTime`. */
function changeFollowers(firestore, batch, follows, latestPostTime) {
  const sign = latestPostTime === null ? -1 : 1;
  const changeCount = (userId, field, { length }) =>
    batch.update(firestore.doc(`users/${userId}`), field, FieldValue.increment(sign * length));
  for (const [followerId, followeeIds] of groupUserIds(follows, 'followerId', 'followeeId')) {
    changeCount(followerId, 'followingCount', followeeIds);
    const indexFields = createFolloweeFields(followeeIds, latestPostTime);
    batch.set(getFeedIndexReference(firestore, followerId), indexFields, { merge: true });
  }
  for (const [followeeId, followerIds] of groupUserIds(follows, 'followeeId', 'followerId')) {
    changeCount(followeeId, 'followerCount', followerIds);
  }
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
  changeFollowers(firestore, batch, [{ followerId, followeeId }], knownTime);
  // Catches a post that is published between the read above and the commit.
  enqueueJob(firestore, batch, 'updateFollowerFeeds', {
    authorId: followeeId,
    followerId,
    knownTime,
  });
}

function commitRemovals(firestore, snapshots) {
  const batch = firestore.batch();
  snapshots.forEach(({ ref, updateTime }) => batch.delete(ref, { lastUpdateTime: updateTime }));
  const follows = snapshots
    .filter(({ ref }) => ref.parent.id === 'follows')
    .map((follow) => follow.data());
  changeFollowers(firestore, batch, follows, null);
  return batch.commit();
}

/** Ends a follow or a request to follow, and corrects both counts. Idempotent. */
export function removeFollow({ firestore }, { followerId, followeeId }) {
  return retryOnContention(async () => {
    const [follow, request] = await firestore.getAll(
      getFollowReference(firestore, followerId, followeeId),
      getFollowRequestReference(firestore, followerId, followeeId),
    );
    const snapshots = [follow, request].filter(({ exists }) => exists);
    if (snapshots.length > 0) await commitRemovals(firestore, snapshots);
  });
}

/** `removeFollow` for every follow or request that `query` matches, with one commit per page. */
export function removeMatchingFollows(query) {
  return retryOnContention(() =>
    forEachPage(query, (docs) => commitRemovals(query.firestore, docs)),
  );
}
