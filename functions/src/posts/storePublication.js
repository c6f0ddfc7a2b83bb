import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import {
  getSnapshotChunkId,
  listPublicationPhotoKeys,
  splitSections,
} from '@roamfold/domain/publishing';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { getPostRank } from '@roamfold/domain/social';
import { FieldValue } from 'firebase-admin/firestore';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { attachMedia, copyMedia, getCopyKey } from '../media/attachMedia.js';
import { deleteParentMedia } from '../media/deleteMedia.js';
import { retryOnContention } from '../platform/contention.js';

function assertPublishable(postSource, { postId, origin, entries }) {
  assertCondition(
    postSource.authorId === origin.authorId && !postSource.isDeleted,
    'post-unavailable',
    `post ${postId} is deleted or was not written by user ${origin.authorId}`,
  );
  assertCondition(
    entries.every(({ id }) => !postSource.withdrawnEntryIds.includes(id)),
    'entry-not-publishable',
    `an entry was withdrawn from post ${postId} by its author`,
  );
}

/** An uploaded cover has no other parent, and the republish form shows it by its own key. */
function listUploadKeys({ coverKey, uploadedCoverKey }) {
  return coverKey && coverKey === uploadedCoverKey ? [coverKey] : [];
}

/** Reserves a revision number, and protects the photos about to be copied from clean-up. */
function stageRevision({ firestore }, request) {
  const { postId, origin, draft, publication } = request;
  const reference = firestore.doc(`postSources/${postId}`);
  const copyKeys = listPublicationPhotoKeys(publication).map((key) =>
    getCopyKey(`posts/${postId}`, key),
  );
  const stagedMediaKeys = [...copyKeys, ...listUploadKeys(draft)];
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    const postSource = snapshot.data() ?? {
      ...origin,
      formatVersion: DOCUMENT_FORMAT_VERSION,
      revision: 0,
      stagedRevision: 0,
      withdrawnEntryIds: [],
    };
    assertPublishable(postSource, request);
    const fields = { stagedRevision: postSource.stagedRevision + 1, stagedMediaKeys };
    await (snapshot.exists
      ? reference.update(fields, { lastUpdateTime: snapshot.updateTime })
      : reference.create({ ...postSource, ...fields }));
    return fields.stagedRevision;
  });
}

async function copyPhotos(dependencies, { postId, origin, publication }) {
  const copies = await copyMedia(dependencies, {
    ownerId: origin.authorId,
    parentPath: `posts/${postId}`,
    sourceKeys: listPublicationPhotoKeys(publication),
  });
  function getCopy({ key }) {
    assertCondition(copies[key], 'post-photo-pending', `media ${key} is not uploaded`);
    return copies[key];
  }
  const { card, sections } = publication;
  return {
    card: { ...card, cover: card.cover && getCopy(card.cover) },
    sections: sections.map((section) =>
      section.photos ? { ...section, photos: section.photos.map(getCopy) } : section,
    ),
  };
}

/** Copies that no revision shows would use their author's quota with no post to delete. */
async function discardStagedPhotos(dependencies, postId, revision) {
  const postSource = await dependencies.firestore.doc(`postSources/${postId}`).get();
  if (postSource.get('stagedRevision') > revision) return;
  const keptKeys = postSource.get('mediaKeys');
  await deleteParentMedia(dependencies, { parentPath: `posts/${postId}`, keptKeys });
}

function createPost({ firestore, getNow }, batch, postId, fields) {
  const { authorId } = fields;
  const createdAt = getNow();
  batch.create(firestore.doc(`posts/${postId}`), {
    ...fields,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    id: postId,
    likeCount: 0,
    commentCount: 0,
    createdAt,
    rank: getPostRank(createdAt, 0),
  });
  batch.update(firestore.doc(`users/${authorId}`), { postCount: FieldValue.increment(1) });
  enqueueJob(firestore, batch, 'updateFollowerFeeds', { authorId });
}

async function commitRevision(dependencies, request, { revision, chunkCount, publication }) {
  const { firestore } = dependencies;
  const { postId, origin, draft, entries } = request;
  const snapshot = await firestore.doc(`postSources/${postId}`).get();
  const batch = firestore.batch();
  // Also when the post was deleted or republished meanwhile: it removes what this call staged.
  enqueueJob(firestore, batch, 'reconcilePost', { postId });
  if (!snapshot.get('isDeleted') && snapshot.get('revision') < revision) {
    const { authorId, kind } = origin;
    const uploadKeys = listUploadKeys(draft);
    const attachment = { userId: authorId, parentPath: `posts/${postId}`, keys: uploadKeys };
    await attachMedia(dependencies, batch, attachment);
    const sourceFields = {
      ...origin,
      draft: { ...draft, uploadedCoverKey: uploadKeys[0] ?? null },
      revision,
      entries,
      entryIds: entries.map(({ id }) => id),
      entryAuthorIds: [...new Set(entries.map(({ authorId }) => authorId))],
      staleEntryIds: [],
      mediaKeys: [...listPublicationPhotoKeys(publication), ...uploadKeys],
    };
    batch.update(snapshot.ref, sourceFields, { lastUpdateTime: snapshot.updateTime });
    const fields = { ...publication.card, authorId, kind, revision, chunkCount };
    if (snapshot.get('revision') === 0) createPost(dependencies, batch, postId, fields);
    else batch.update(firestore.doc(`posts/${postId}`), fields);
  }
  await batch.commit();
}

/**
 * Stores photos and snapshot chunks under a new revision, then switches the post to it in one
 * commit, so readers see all of a revision or none. `postSources/{postId}` is the private record.
 */
export async function storePublication(dependencies, request) {
  const revision = await stageRevision(dependencies, request);
  const publication = await copyPhotos(dependencies, request).catch(async (error) => {
    // After a transient failure the copies stay, so that the retry resumes.
    if (error instanceof ReasonError)
      await discardStagedPhotos(dependencies, request.postId, revision);
    throw error;
  });
  const chunks = splitSections(publication.sections);
  const chunkCollection = dependencies.firestore.collection(
    `posts/${request.postId}/snapshotChunks`,
  );
  for (const [index, sections] of chunks.entries()) {
    const chunk = { formatVersion: DOCUMENT_FORMAT_VERSION, revision, sections };
    await chunkCollection.doc(getSnapshotChunkId(revision, index)).set(chunk);
  }
  await retryOnContention(() =>
    commitRevision(dependencies, request, { revision, chunkCount: chunks.length, publication }),
  );
}
