import { idSchema } from '@roamfold/domain/validation';
import { hasBlockBetween } from '../accounts/blocks.js';

/** `postAuthorId` only saves a request: access is decided by the stored post's author. */
export const postLocatorShape = { postId: idSchema, postAuthorId: idSchema.nullish() };

/**
 * Returns the snapshots of a post and of `references`. In a batch callable, the same request loads
 * the blocks between the caller and `input.postAuthorId` for the access check that follows.
 */
export async function readPostDocuments(dependencies, { userId, input }, ...references) {
  const { firestore, reader = firestore } = dependencies;
  const [snapshots] = await Promise.all([
    reader.getAll(firestore.doc(`posts/${input.postId}`), ...references),
    input.postAuthorId && hasBlockBetween(dependencies, userId, input.postAuthorId),
  ]);
  return snapshots;
}
