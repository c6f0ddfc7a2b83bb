import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { deleteParentMedia, deleteUnreferencedMedia } from '../media/deleteMedia.js';
import { deleteCollections } from '../platform/deleteCollections.js';
import { removeAuthoredContent } from '../safety/moderation.js';
import { deleteUserTemplates } from '../templates/removeTemplates.js';
import {
  deleteReferences,
  removeFollows,
  removeLikes,
  withdrawPublishedEntries,
} from './deleteSocialData.js';
import { deleteFormerMemberData, endMemberships } from './deleteTripData.js';

/** `quotas` holds only counters, and stays because deleting a photo later still refunds one. */
async function deleteUserDocuments(dependencies, { userId }) {
  const { firestore } = dependencies;
  const user = firestore.doc(`users/${userId}`);
  await deleteParentMedia(dependencies, { parentPath: user.path });
  await deleteUnreferencedMedia(dependencies, { ownerId: userId, retentionMs: 0 });
  await deleteCollections(user, 'quotas');
  await user.set({ formatVersion: DOCUMENT_FORMAT_VERSION, id: userId, isDeleted: true });
}

function deleteAuthUser({ auth }, { userId }) {
  return auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** Each step queries for what is left, so a repeated job resumes. */
export const DELETION_STEPS = [
  endMemberships,
  (dependencies, { userId }) => removeAuthoredContent(dependencies, userId),
  (dependencies, { userId }) => deleteUserTemplates(dependencies, userId),
  withdrawPublishedEntries,
  deleteFormerMemberData,
  removeLikes,
  removeFollows,
  deleteReferences,
  deleteUserDocuments,
  deleteAuthUser,
];

/** The job that follows `deleteAccount`. `input` is `{ userId, shouldDeleteJournalEntries }`. */
export async function deleteAccountData(dependencies, input) {
  for (const runStep of DELETION_STEPS) await runStep(dependencies, input);
}
