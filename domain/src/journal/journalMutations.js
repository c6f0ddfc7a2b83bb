import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { getFieldChanges } from '../records/index.js';
import { idSchema } from '../validation/index.js';
import { getJournalKind, journalEntrySchema } from './journalKinds.js';

/** Moves an entry, with its photos, between the shared journal and its author's private one. */
const moveJournalEntry = {
  schema: z.object({ id: idSchema, visibility: journalEntrySchema.shape.visibility }),
  apply(transaction, { id, visibility }) {
    const targetKind = getJournalKind(visibility);
    const sourceKind = getJournalKind(targetKind.isPrivate ? 'members' : 'private');
    const existingEntry = transaction.findRecord(targetKind, { id });
    const entry = transaction.getRecord(sourceKind, { id });
    assertCondition(
      entry.authorId === transaction.userId,
      'author-only',
      `journal entry ${id} was not written by user ${transaction.userId}`,
    );
    assertCondition(!existingEntry, 'record-exists', `${targetKind.name} ${id} already exists`);
    transaction.deleteRecord(sourceKind, entry);
    transaction.insertRecord(targetKind, { ...entry, visibility });
    return targetKind.isPrivate ? 'removed a journal entry' : 'added a journal entry';
  },
};

export const journalMutations = { moveJournalEntry };

/**
 * Returns the mutations that change `baseEntry` to `fields`. When the audience changes too, the
 * edit is made on the private side, so members never see a version that was not meant for them.
 */
export function listEntryEditMutations(baseEntry, fields) {
  const { visibility, ...content } = fields;
  const isMoved = getJournalKind(visibility) !== getJournalKind(baseEntry.visibility);
  const kind = getJournalKind(isMoved ? 'private' : visibility);
  const fieldChanges = getFieldChanges(kind, baseEntry, isMoved ? content : fields);
  const updates = fieldChanges ? [kind.createUpdateMutation(baseEntry, fieldChanges)] : [];
  if (!isMoved) return updates;
  const move = { name: 'moveJournalEntry', args: { id: baseEntry.id, visibility } };
  return visibility === 'private' ? [move, ...updates] : [...updates, move];
}
