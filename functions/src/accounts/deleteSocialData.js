import { removeMatchingFollows } from '../follows/followStorage.js';
import { removeCommentLike } from '../likes/commentLikes.js';
import { removePostLike } from '../likes/postLikes.js';
import { deleteMatches, forEachMatch, forEachMatchConcurrently } from '../platform/scans.js';
import { commitWithdrawal } from '../posts/withdrawEntry.js';

/** Takes the user's journal entries out of other people's posts. */
export function withdrawPublishedEntries({ firestore }, { userId }) {
  const sources = firestore.collection('postSources');
  return forEachMatch(sources.where('entryAuthorIds', 'array-contains', userId), async (source) => {
    const entries = source.get('entries').filter(({ authorId }) => authorId === userId);
    if (entries.length === 0) return;
    await commitWithdrawal(
      source,
      entries.map(({ id }) => id),
    );
  });
}

export async function removeLikes(dependencies, { userId }) {
  const removers = { likes: removePostLike, commentLikes: removeCommentLike };
  for (const [collectionName, removeLike] of Object.entries(removers)) {
    await forEachMatchConcurrently(
      dependencies.firestore.collectionGroup(collectionName).where('userId', '==', userId),
      (like) => removeLike(dependencies, like.data()),
    );
  }
}

export async function removeFollows({ firestore }, { userId }) {
  const queries = [
    firestore.collection('follows').where('followerId', '==', userId),
    firestore.collection('follows').where('followeeId', '==', userId),
    firestore.collectionGroup('followRequests').where('followerId', '==', userId),
  ];
  for (const query of queries) await removeMatchingFollows(query);
}

/** Deletes the documents that name the user and that no count depends on. */
export function deleteReferences({ firestore }, { userId }) {
  const queries = [
    firestore.collection('invitations').where('recipientId', '==', userId),
    firestore.collection('invitations').where('inviterId', '==', userId),
    firestore.collectionGroup('notifications').where('actorId', '==', userId),
    firestore.collectionGroup('userBlocks').where('userIds', 'array-contains', userId),
    firestore.collection('reports').where('reportedUserId', '==', userId),
  ];
  return Promise.all(queries.map(deleteMatches));
}
