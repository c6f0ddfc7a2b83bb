/** Ids have up to 128 characters, so this keeps a log under 1 MiB. */
const MAX_LOGGED_DELETION_COUNT = 3000;

const listDeletions = ({ documents }, kind) =>
  documents.get('deletionLogs', kind.name)?.deletions ?? [];

/**
 * A mutation cannot query, so one server-only document per kind names the activity entries that
 * hold its latest deleted records, newest first.
 */
export function logDeletions(transaction) {
  if (!transaction.isAuthoritative) return;
  const changes = transaction.listChanges().filter(({ kind, after }) => !after && kind.isUndoable);
  for (const kind of new Set(changes.map((change) => change.kind))) {
    const deletions = changes
      .filter((change) => change.kind === kind)
      .map(({ id }) => ({ id, activityId: transaction.mutationId }))
      .concat(listDeletions(transaction, kind))
      .slice(0, MAX_LOGGED_DELETION_COUNT);
    transaction.documents.set('deletionLogs', kind.name, { deletions });
  }
}

/** Returns the activity entry of the record's latest deletion, or null when none is kept. */
export function findDeletionEntry(transaction, kind, recordId) {
  const deletion = listDeletions(transaction, kind).find(({ id }) => id === recordId);
  return deletion ? transaction.documents.get('activityEntries', deletion.activityId) : null;
}
