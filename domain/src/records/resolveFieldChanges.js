import { groupFields, isEqualValue, pickFields } from './fields.js';
import { getExpiryTime } from './retention.js';

function getLatestVersion(record, fieldNames) {
  const creation = { updatedAt: record.createdAt, userId: record.authorId };
  return fieldNames
    .map((name) => record.fieldVersions?.[name] ?? creation)
    .reduce((latest, version) => (version.updatedAt > latest.updatedAt ? version : latest));
}

/**
 * Returns the part of `changes` to write. A field conflicts when its stored value is neither the
 * `base` that the author saw nor the new value. Then the later `updatedAt` wins, and the other
 * writer gets a notice that holds the mutation which restores their value.
 *
 * @param createRestoreMutation `(record, { changes, base }) => { name, args }`
 */
export function resolveFieldChanges(
  transaction,
  { kind, record, changes, base, createRestoreMutation = kind.createUpdateMutation },
) {
  // A client has no corrected time to compare, and must not see the notices of other members.
  if (!transaction.isAuthoritative) return pickFields(changes, Object.keys(changes));

  const winningChanges = {};
  const lossesByUserId = new Map();

  function addLoss(loserId, winnerId, lostValues, winningValues) {
    const loss = lossesByUserId.get(loserId);
    lossesByUserId.set(loserId, {
      winnerId,
      changes: { ...loss?.changes, ...lostValues },
      base: { ...loss?.base, ...winningValues },
    });
  }

  for (const group of groupFields(kind, Object.keys(changes))) {
    const storedValues = pickFields(record, group);
    const newValues = pickFields(changes, group);
    const staleFieldNames = group.filter((name) => !isEqualValue(record[name], base[name]));
    if (staleFieldNames.length > 0 && !isEqualValue(storedValues, newValues)) {
      const storedVersion = getLatestVersion(record, staleFieldNames);
      if (storedVersion.updatedAt > transaction.updatedAt) {
        addLoss(transaction.userId, storedVersion.userId, newValues, storedValues);
        continue;
      }
      addLoss(storedVersion.userId, transaction.userId, storedValues, newValues);
    }
    Object.assign(winningChanges, newValues);
  }

  for (const [recipientId, { winnerId, ...restoredFields }] of lossesByUserId) {
    const id = `${transaction.mutationId}_${recipientId}`;
    transaction.documents.set('conflictNotices', id, {
      id,
      recipientId,
      winnerId,
      recordId: record.id,
      recordLabel: kind.getLabel({ ...record, ...winningChanges }),
      restoreMutation: createRestoreMutation(record, restoredFields),
      createdAt: transaction.now,
      expiresAt: getExpiryTime(transaction.now),
    });
  }
  return winningChanges;
}
