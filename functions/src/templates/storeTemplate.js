import { assertCondition } from '@roamfold/domain/errors';
import { createRedactor, listRedactions, splitSections } from '@roamfold/domain/publishing';
import { DOCUMENT_FORMAT_VERSION as formatVersion } from '@roamfold/domain/records';
import {
  getTemplateTotals,
  MAX_TEMPLATE_COUNT,
  pickTemplateContent,
} from '@roamfold/domain/templates';
import { attachMedia } from '../media/attachMedia.js';
import { retryOnContention } from '../platform/contention.js';
import { listLibraryTerms } from './searchLibrary.js';
import { readTemplateCodes } from './templateCodes.js';
import { assertTemplateOwner, listChunkPaths, readOriginalTemplate } from './templateSource.js';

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

function createChunks(sections, photosByKey) {
  return splitSections(
    sections.map((section) =>
      section.photos
        ? { ...section, photos: section.photos.map(({ key }) => photosByKey[key]) }
        : section,
    ),
  ).map((chunkSections) => ({ formatVersion, sections: chunkSections }));
}

/** The first chunk's `card` holds the fields that the owner sees instead of the document's. */
function createOwnerChunks({ title, legs, sections }, redactions, photosByKey) {
  const [firstChunk, ...otherChunks] = createChunks(sections, photosByKey);
  return [{ ...firstChunk, card: { title, legs, redactions } }, ...otherChunks];
}

async function commitTemplate(dependencies, request) {
  const { firestore, getNow } = dependencies;
  const { userId, templateId } = request;
  const snapshot = await firestore.doc(`templates/${templateId}`).get();
  const previous = snapshot.data();
  if (previous || !request.content) assertTemplateOwner(snapshot, userId);
  else await assertTemplateQuota(dependencies, userId);
  const visibility = request.visibility ?? previous.visibility;

  const { bookings, createRecord } = await readTemplateCodes(dependencies, request);
  const original = pickTemplateContent(
    request.content ?? (await readOriginalTemplate(dependencies, previous)),
  );
  const redactions = listRedactions(original, bookings);
  const isPublic = visibility === 'public';
  const content = isPublic ? pickTemplateContent(original, createRedactor(bookings)) : original;
  const { sections, ...card } = content;

  const batch = firestore.batch();
  const photoKeys = sections.flatMap(({ photos = [] }) => photos.map(({ key }) => key));
  const photosByKey = await attachMedia(dependencies, batch, {
    userId,
    parentPath: snapshot.ref.path,
    keys: photoKeys,
    previousKeys: previous?.photoKeys,
  });
  const ownerChunks = createOwnerChunks(original, redactions, photosByKey);
  const chunks = isPublic ? createChunks(sections, photosByKey) : ownerChunks;
  const originalChunks = isPublic && redactions.length > 0 ? ownerChunks : [];
  const fields = {
    ...card,
    ...getTemplateTotals(content),
    formatVersion,
    id: templateId,
    visibility,
    destinationName: card.legs[0]?.destinationName ?? null,
    cover: photosByKey[photoKeys[0]] ?? null,
    photoKeys,
    terms: isPublic ? listLibraryTerms(card) : [],
    revision: (previous?.revision ?? 0) + 1,
    chunkCount: chunks.length,
    originalChunkCount: originalChunks.length,
    updatedAt: getNow(),
  };

  if (previous) {
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
    listChunkPaths(previous).forEach((path) => batch.delete(firestore.doc(path)));
  } else {
    batch.create(snapshot.ref, { ...fields, ownerId: userId, copiedCount: 0, createdAt: getNow() });
  }
  const allChunks = [...chunks, ...originalChunks];
  listChunkPaths(fields).forEach((path, index) => batch.set(firestore.doc(path), allChunks[index]));
  const record = { formatVersion, ...createRecord(redactions) };
  batch.set(firestore.doc(`templateSources/${templateId}`), record);
  await batch.commit();
}

/**
 * Writes a revision in one commit. A public one has its codes removed anew, and keeps its full text
 * for its owner. `request` is `{ userId, templateId, visibility, content, sourceTripId }`; an omitted
 * `visibility` or `content` keeps the stored one.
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
