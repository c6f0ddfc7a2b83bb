import { deleteAccountData } from '../accounts/deleteAccountData.js';
import { updateFollowerFeeds } from '../feed/feedIndex.js';
import { refreshInvitations } from '../invites/refreshInvitations.js';
import { deleteParentMedia } from '../media/deleteMedia.js';
import { sendNotification } from '../notifications/sendNotification.js';
import { deleteCommentContent } from '../postComments/commentStorage.js';
import { reconcileEntryPosts, reconcilePost } from '../posts/reconcilePost.js';
import { redactPublishedCode } from '../posts/redactPublishedCode.js';
import { enforceBlock } from '../safety/blockActions.js';
import { deleteTripContent } from '../trips/deleteTrip.js';

/** Job name to `(dependencies, input) => Promise`. */
export const JOB_HANDLERS = {
  deleteAccountData,
  deleteCommentContent,
  deleteParentMedia,
  deleteTripContent,
  enforceBlock,
  reconcileEntryPosts,
  reconcilePost,
  redactPublishedCode,
  refreshInvitations,
  sendNotification,
  updateFollowerFeeds,
};

/** The document is deleted only after its handler succeeds; the platform retries a failure. */
export async function runJob(dependencies, jobSnapshot) {
  const { name, input } = jobSnapshot.data();
  await JOB_HANDLERS[name](dependencies, input);
  await jobSnapshot.ref.delete();
}
