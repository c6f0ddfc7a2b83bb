import { FieldValue } from 'firebase-admin/firestore';
import { forEachPage } from '../platform/scans.js';

/**
 * One server-only document per user: `followeeIds`, written with each follow, and `latestPostTimes`
 * by followee. It tells the Following feed which few authors to query for a page.
 */
export function getFeedIndexReference(firestore, userId) {
  return firestore.doc(`users/${userId}/feedIndexes/following`);
}

/** Resolves to 0 for an author with no post. */
export async function readLatestPostTime(firestore, authorId) {
  const { docs } = await firestore
    .collection('posts')
    .where('authorId', '==', authorId)
    .orderBy('createdAt', 'desc')
    .select('createdAt')
    .limit(1)
    .get();
  return docs[0]?.get('createdAt') ?? 0;
}

/** Returns the fields to merge into a feed index. A null `latestPostTime` removes the followees. */
export function createFolloweeFields(followeeIds, latestPostTime) {
  const changeArray = latestPostTime === null ? FieldValue.arrayRemove : FieldValue.arrayUnion;
  const time = latestPostTime ?? FieldValue.delete();
  return {
    followeeIds: changeArray(...followeeIds),
    latestPostTimes: Object.fromEntries(followeeIds.map((followeeId) => [followeeId, time])),
  };
}

/**
 * A job that gives the followers of `authorId`, or only `followerId`, the time of the author's
 * latest post. It repeats until that time holds, so overlapping jobs cannot leave an old one.
 */
export async function updateFollowerFeeds({ firestore }, { authorId, followerId, knownTime }) {
  let follows = firestore.collection('follows').where('followeeId', '==', authorId);
  if (followerId) follows = follows.where('followerId', '==', followerId);
  const time = await readLatestPostTime(firestore, authorId);
  if (time === knownTime) return;
  await forEachPage(follows, (docs) => {
    const batch = firestore.batch();
    for (const follow of docs) {
      const reference = getFeedIndexReference(firestore, follow.get('followerId'));
      batch.set(reference, { latestPostTimes: { [authorId]: time } }, { merge: true });
    }
    return batch.commit();
  });
  await updateFollowerFeeds({ firestore }, { authorId, followerId, knownTime: time });
}
