import { assertCondition } from '@roamfold/domain/errors';
import { updateFollowerFeeds } from '../feed/feedIndex.js';
import { forEachMatchConcurrently, forEachPage } from '../platform/scans.js';
import { removeComment } from '../postComments/commentStorage.js';
import { removePost } from '../posts/removePost.js';
import { changeProfile } from '../profiles/profileActions.js';
import { deleteUserTemplates, removeTemplate } from '../templates/removeTemplates.js';

export const MAX_LISTED_REPORT_COUNT = 200;

/** Removes every post and comment of a user. Idempotent. */
export async function removeAuthoredContent(dependencies, userId) {
  const { firestore } = dependencies;
  const postSources = firestore.collection('postSources').where('authorId', '==', userId);
  await forEachMatchConcurrently(postSources, ({ id }) =>
    removePost(dependencies, id, { shouldUpdateFeeds: false }),
  );
  await updateFollowerFeeds(dependencies, { authorId: userId });
  const comments = firestore.collectionGroup('postComments').where('authorId', '==', userId);
  await forEachMatchConcurrently(comments, (comment) =>
    removeComment(dependencies, { postId: comment.get('postId'), commentId: comment.id }),
  );
}

const TARGET_REMOVERS = {
  post: (dependencies, { postId }) => removePost(dependencies, postId),
  comment: removeComment,
  template: (dependencies, { templateId }) => removeTemplate(dependencies, templateId),
  async person(dependencies, { userId }) {
    await dependencies.auth.updateUser(userId, { disabled: true });
    const blankProfile = { displayName: 'Suspended account', bio: '', avatarKey: null };
    await changeProfile(dependencies, userId, {
      ...blankProfile,
      suspendedAt: dependencies.getNow(),
    });
    await removeAuthoredContent(dependencies, userId);
    await deleteUserTemplates(dependencies, userId);
  },
};

/** Returns the oldest open reports. */
export async function listOpenReports({ firestore }) {
  const { docs } = await firestore
    .collection('reports')
    .where('status', '==', 'open')
    .orderBy('createdAt')
    .limit(MAX_LISTED_REPORT_COUNT)
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Closes every report on the target of `reportId`, after removing it if `shouldRemove`. */
export async function resolveReport(dependencies, { reportId, shouldRemove }) {
  const { firestore, getNow } = dependencies;
  const report = (await firestore.doc(`reports/${reportId}`).get()).data();
  assertCondition(report, 'report-missing', `report ${reportId} does not exist`);
  if (shouldRemove) await TARGET_REMOVERS[report.target.type](dependencies, report.target);
  const fields = { status: shouldRemove ? 'removed' : 'dismissed', resolvedAt: getNow() };
  const reports = firestore.collection('reports').where('targetPath', '==', report.targetPath);
  await forEachPage(reports, (docs) => Promise.all(docs.map(({ ref }) => ref.update(fields))));
  return { ...report, ...fields };
}
