import { splitIntoChunks } from '../lists/index.js';
import {
  DOCUMENT_FORMAT_VERSION,
  getExpiryTime,
  listChangedFields,
  pickFields,
} from '../records/index.js';

/** A change is under 40 KB, so a chunk fits a document and an entry stays cheap to list. */
const MAX_INLINE_CHANGE_COUNT = 3;
const CHANGE_CHUNK_SIZE = 24;

function serializeChange({ kind, id, before, after }) {
  if (!before || !after) return { kindName: kind.name, id, before, after };
  const fieldNames = listChangedFields(before, after);
  return {
    kindName: kind.name,
    id,
    dayId: after.dayId ?? null,
    before: pickFields(before, fieldNames),
    after: pickFields(after, fieldNames),
  };
}

function writeChangeChunks({ documents, mutationId, now }, changes) {
  const chunks = splitIntoChunks(changes, CHANGE_CHUNK_SIZE);
  chunks.forEach((chunk, index) =>
    documents.set('changeChunks', `${mutationId}-${index}`, {
      changes: chunk,
      expiresAt: getExpiryTime(now),
    }),
  );
  return chunks.length;
}

/** Logs the transaction's shared changes under the mutation's id, with what undo needs. */
export function writeActivityEntry(transaction, { summary, isUndoable }) {
  const allChanges = transaction.listChanges();
  const sharedChanges = allChanges.filter(({ kind }) => !kind.isPrivate);
  if (sharedChanges.length === 0) return;
  const canUndo = isUndoable && allChanges.every(({ kind }) => kind.isUndoable);
  const changes = canUndo ? sharedChanges.map(serializeChange) : [];
  // A device predicts an undo's effect on the trip document, which the journey's other parts follow.
  const isInline = ({ kindName }) =>
    changes.length <= MAX_INLINE_CHANGE_COUNT || kindName === 'Trip';
  const chunkedChanges = changes.filter((change) => !isInline(change));

  transaction.documents.set('activityEntries', transaction.mutationId, {
    id: transaction.mutationId,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    actorId: transaction.userId,
    summary,
    kindName: sharedChanges[0].kind.name,
    isUndoable: canUndo,
    hasDeletion: sharedChanges.some(({ after }) => !after),
    undoneBy: null,
    changes: changes.filter(isInline),
    changeChunkCount: writeChangeChunks(transaction, chunkedChanges),
    createdAt: transaction.now,
    expiresAt: getExpiryTime(transaction.now),
  });
}

/**
 * Returns the entry's changes, or null when a chunk has expired. A device that lacks the chunks
 * gets the inline changes, if there are any.
 */
export function readActivityChanges({ documents, isAuthoritative }, entry) {
  const chunks = Array.from({ length: entry.changeChunkCount }, (_, index) =>
    documents.get('changeChunks', `${entry.id}-${index}`),
  );
  if (!chunks.includes(null)) return [entry, ...chunks].flatMap(({ changes }) => changes);
  return !isAuthoritative && entry.changes.length > 0 ? entry.changes : null;
}
