import { assertCondition } from '@roamfold/domain/errors';
import { getSnapshotChunkId } from '@roamfold/domain/publishing';
import { readSnapshots } from '../platform/lookups.js';
import { readTemplateCodes } from './templateCodes.js';

const listPaths = ({ id, revision }, collectionName, chunkCount = 0) =>
  Array.from(
    { length: chunkCount },
    (_, index) => `templates/${id}/${collectionName}/${getSnapshotChunkId(revision, index)}`,
  );

const listSnapshotPaths = (template) => listPaths(template, 'snapshotChunks', template.chunkCount);
const listOriginalPaths = (template) =>
  listPaths(template, 'originalChunks', template.originalChunkCount);

/** The chunks that the template's audience reads, then those that only its owner reads. */
export function listChunkPaths(template) {
  return [...listSnapshotPaths(template), ...listOriginalPaths(template)];
}

/** Resolves to the `templates` document `template` as its owner wrote it, with its `sections`. */
export async function readOriginalTemplate({ firestore }, template) {
  const listOwnerPaths = template.originalChunkCount ? listOriginalPaths : listSnapshotPaths;
  const chunks = await readSnapshots(firestore, listOwnerPaths(template));
  assertCondition(
    chunks.every(({ exists }) => exists),
    'template-changed',
    `revision ${template.revision} of template ${template.id} was replaced`,
  );
  const sections = chunks.flatMap((chunk) => chunk.get('sections'));
  return { ...template, ...chunks[0].get('card'), sections };
}

/** A deleted template and someone else's fail alike. */
export function assertTemplateOwner(snapshot, userId) {
  assertCondition(
    snapshot.get('ownerId') === userId,
    'template-unavailable',
    `template ${snapshot.id} does not exist or is not owned by user ${userId}`,
  );
}

/** The `loadSource` of a template's post. */
export async function loadTemplateSource(dependencies, { userId, draft: { templateId } }) {
  const snapshot = await dependencies.firestore.doc(`templates/${templateId}`).get();
  assertTemplateOwner(snapshot, userId);
  const [template, { bookings }] = await Promise.all([
    readOriginalTemplate(dependencies, snapshot.data()),
    readTemplateCodes(dependencies, { userId, templateId }),
  ]);
  return { template, bookings, entries: [], coverKeys: [], sourceIds: [templateId] };
}
