import { z } from 'zod/v3';
import { idSchema, parseInput } from '../validation/index.js';
import { readActivityChanges } from './activityEntries.js';
import { findDeletionEntry } from './deletionLog.js';
import { revertChange } from './revertChange.js';

/** Reverts the record's latest deletion, as Restore in Activity does. Returns whether it could. */
function revertDeletion(transaction, kind, recordId) {
  const entry = findDeletionEntry(transaction, kind, recordId);
  const changes = entry && readActivityChanges(transaction, entry);
  const change = changes?.find(({ kindName, id }) => kindName === kind.name && id === recordId);
  if (!change) return false;
  if (changes.length === 1) {
    const undoneEntry = { ...entry, undoneBy: transaction.userId };
    transaction.documents.set('activityEntries', entry.id, undoneEntry);
  }
  return revertChange(transaction, kind, change);
}

/**
 * Defines the mutation that brings back one deleted record. `record` is the device's copy, which
 * predicts the result there. The server takes the record from its history, so that nobody writes
 * authors, ticks or votes in another's name. Without history it creates one from the copy's fields.
 */
export function defineRestoreMutation(recordKinds, getMutation) {
  function createFromCopy(transaction, kind, record) {
    const { name, args } = kind.createInsertMutation(record);
    const { schema, apply } = getMutation(name);
    return apply(transaction, parseInput(schema, { ...record, ...args }));
  }

  return {
    schema: z.object({
      kindName: z.enum(recordKinds.map(({ name }) => name)),
      record: z.object({ id: idSchema, dayId: idSchema.optional() }).passthrough(),
    }),
    apply(transaction, { kindName, record }) {
      const kind = recordKinds.find(({ name }) => name === kindName);
      if (!transaction.isAuthoritative) {
        revertChange(transaction, kind, { id: record.id, before: record });
      } else if (
        !transaction.findRecord(kind, record) &&
        !revertDeletion(transaction, kind, record.id)
      ) {
        return createFromCopy(transaction, kind, record);
      }
      return `restored ${kind.getLabel(transaction.getRecord(kind, record))}`;
    },
  };
}
