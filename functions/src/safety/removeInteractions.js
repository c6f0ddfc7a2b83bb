import { removeCommentLike } from '../likes/commentLikes.js';
import { removePostLike } from '../likes/postLikes.js';
import { readSnapshots } from '../platform/lookups.js';
import { forEachPage } from '../platform/scans.js';
import { removeComment } from '../postComments/commentStorage.js';

/** `commentField` names the comment, if any, that an interaction is directed at. */
const INTERACTION_KINDS = [
  { collectionName: 'likes', actorField: 'userId', removeInteraction: removePostLike },
  {
    collectionName: 'commentLikes',
    actorField: 'userId',
    commentField: 'commentId',
    removeInteraction: removeCommentLike,
  },
  {
    collectionName: 'postComments',
    actorField: 'authorId',
    commentField: 'parentId',
    removeInteraction: (dependencies, { postId, id }) =>
      removeComment(dependencies, { postId, commentId: id }),
  },
];

function listTargetPaths(interaction, { commentField }) {
  const postPath = `posts/${interaction.postId}`;
  const commentId = commentField && interaction[commentField];
  return commentId ? [postPath, `${postPath}/postComments/${commentId}`] : [postPath];
}

async function filterByRecipient(firestore, interactions, kind, recipientId) {
  const paths = new Set(interactions.flatMap((interaction) => listTargetPaths(interaction, kind)));
  const recipientPaths = (await readSnapshots(firestore, [...paths]))
    .filter((target) => target.get('authorId') === recipientId)
    .map(({ ref }) => ref.path);
  return interactions.filter((interaction) =>
    listTargetPaths(interaction, kind).some((path) => recipientPaths.includes(path)),
  );
}

/**
 * Removes the likes, comments and replies that `actorId` left on the posts and comments of
 * `recipientId`, who after a block could neither see nor delete them. Idempotent.
 */
export async function removeInteractions(dependencies, { actorId, recipientId }) {
  const { firestore } = dependencies;
  for (const kind of INTERACTION_KINDS) {
    const query = firestore
      .collectionGroup(kind.collectionName)
      .where(kind.actorField, '==', actorId);
    await forEachPage(query, async (docs) => {
      const interactions = docs.map((snapshot) => snapshot.data());
      for (const interaction of await filterByRecipient(
        firestore,
        interactions,
        kind,
        recipientId,
      )) {
        await kind.removeInteraction(dependencies, interaction);
      }
    });
  }
}
