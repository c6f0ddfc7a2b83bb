import { assertCondition } from '@roamfold/domain/errors';
import { createRedactor, splitSections } from '@roamfold/domain/publishing';
import { DOCUMENT_FORMAT_VERSION as formatVersion } from '@roamfold/domain/records';
import {
  getTemplateTotals,
  MAX_TEMPLATE_COUNT,
  pickTemplateContent,
} from '@roamfold/domain/templates';
import { attachMedia } from '../media/attachMedia.js';
import { retryOnContention } from '../platform/contention.js';
import { listLibraryTerms } from './searchLibrary.js';
import {
  assertTemplateOwner,
  listChunkPaths,
  readTemplateCodes,
  readTemplateSections,
} from './templateSource.js';

async function assertTemplateQuota({ firestore }, userId) {
  const result = await firestore
    .collection('templates')
    .where('ownerId', '==', userId)
    .count()
    .get();
  assertCondition(
    result.data().count < MAX_TEMPLATE_COUNT,
    'template-limit',
    `template count of user ${userId} must be <= ${MAX_TEMPLATE_COUNT}`,
    { maxCount: MAX_TEMPLATE_COUNT },
  );
}

async function commitTemplate(dependencies, request) {
  const { firestore, getNow } = dependencies;
  const { userId, templateId } = request;
  const snapshot = await firestore.doc(`templates/${templateId}`).get();
  const previous = snapshot.data();
  if (previous || !request.content) assertTemplateOwner(snapshot, userId);
  else await assertTemplateQuota(dependencies, userId);
  const visibility = request.visibility ?? previous.visibility;

  const { record, bookings } = await readTemplateCodes(dependencies, request);
  const content = pickTemplateContent(
    request.content ?? {
      ...previous,
      sections: await readTemplateSections(dependencies, previous),
    },
    createRedactor(bookings),
  );
  const { sections, ...card } = content;

  const batch = firestore.batch();
  const photoKeys = sections.flatMap(({ photos = [] }) => photos.map(({ key }) => key));
  const photosByKey = await attachMedia(dependencies, batch, {
    userId,
    parentPath: snapshot.ref.path,
    keys: photoKeys,
    previousKeys: previous?.photoKeys,
  });
  const chunks = splitSections(
    sections.map((section) =>
      section.photos
        ? { ...section, photos: section.photos.map(({ key }) => photosByKey[key]) }
        : section,
    ),
  );
  const fields = {
    ...card,
    ...getTemplateTotals(content),
    formatVersion,
    id: templateId,
    visibility,
    destinationName: card.legs[0]?.destinationName ?? null,
    cover: photosByKey[photoKeys[0]] ?? null,
    photoKeys,
    terms: visibility === 'public' ? listLibraryTerms(card) : [],
    revision: (previous?.revision ?? 0) + 1,
    chunkCount: chunks.length,
    updatedAt: getNow(),
  };

  if (previous) {
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
    listChunkPaths(previous).forEach((path) => batch.delete(firestore.doc(path)));
  } else {
    batch.create(snapshot.ref, { ...fields, ownerId: userId, copiedCount: 0, createdAt: getNow() });
  }
  listChunkPaths(fields).forEach((path, index) =>
    batch.set(firestore.doc(path), { formatVersion, sections: chunks[index] }),
  );
  batch.set(firestore.doc(`templateSources/${templateId}`), { formatVersion, ...record });
  await batch.commit();
}

/**
 * Writes a revision in one commit, with codes removed anew. `request` is `{ userId, templateId,
 * visibility, content, sourceTripId }`; an omitted `visibility` or `content` keeps the stored one.
 */
export function storeTemplate(dependencies, request) {
  return retryOnContention(() => commitTemplate(dependencies, request));
}

/** A template posted to everyone is also listed in the Library. */
export async function addPostedTemplateToLibrary(
  dependencies,
  { userId, draft: { templateId, audience } },
) {
  if (audience !== 'everyone') return;
  await storeTemplate(dependencies, { userId, templateId, visibility: 'public' });
}
