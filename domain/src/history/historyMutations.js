import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { idSchema } from '../validation/index.js';
import { readActivityChanges } from './activityEntries.js';
import { revertChange } from './revertChange.js';

/** Members undo their own edits, and restore what anyone deleted. */
export function canUndoActivity(entry, userId) {
  return entry.isUndoable && !entry.undoneBy && (entry.actorId === userId || entry.hasDeletion);
}

function describeUndo(changes) {
  const [{ kind, before, after }] = changes;
  if (changes.length > 1 && kind.name !== 'Trip') {
    const restoredCount = changes.filter((change) => !change.before).length;
    return restoredCount > 1 ? `restored ${restoredCount} items` : 'undid several changes';
  }
  if (!before) return `restored ${kind.getLabel(after)}`;
  return after ? `undid a change to ${kind.getLabel(after)}` : `removed ${kind.getLabel(before)}`;
}

export function createHistoryMutations(kindsByName) {
  const undoActivity = {
    schema: z.object({ activityId: idSchema }),
    apply(transaction, { activityId }) {
      const { documents, userId } = transaction;
      const entry = documents.get('activityEntries', activityId);
      const changes = entry && readActivityChanges(transaction, entry);
      assertCondition(changes, 'history-unavailable', `activity ${activityId} is unavailable`);
      assertCondition(
        canUndoActivity(entry, userId),
        'undo-unavailable',
        `user ${userId} cannot undo activity ${activityId}`,
      );

      // The trip comes first: it brings back the days that its items return to.
      const tripChanges = changes.filter(({ kindName }) => kindName === 'Trip');
      const recordChanges = changes.filter(({ kindName }) => kindName !== 'Trip').reverse();
      const tryRevert = (change) =>
        revertChange(transaction, kindsByName[change.kindName], change, entry.actorId);
      if (tripChanges.every(tryRevert)) recordChanges.forEach(tryRevert);

      const revertedChanges = transaction.listChanges();
      assertCondition(
        revertedChanges.length > 0,
        'undo-conflict',
        `the records of activity ${activityId} changed later`,
      );
      transaction.isDayOverflowAllowed = changes.length > 1;
      documents.set('activityEntries', activityId, { ...entry, undoneBy: userId });
      return describeUndo(revertedChanges);
    },
  };

  const dismissConflictNotice = {
    schema: z.object({ id: idSchema }),
    apply({ documents, userId }, { id }) {
      if (documents.get('conflictNotices', id)?.recipientId === userId) {
        documents.set('conflictNotices', id, null);
      }
      return 'dismissed a notice';
    },
  };

  return { undoActivity, dismissConflictNotice };
}
