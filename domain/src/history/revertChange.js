import { listChangedFields } from '../records/index.js';

function hasOtherWriter(record, fieldNames, actorId) {
  return fieldNames.some((name) => (record.fieldVersions?.[name]?.userId ?? actorId) !== actorId);
}

/** Reverts one logged change of `actorId`, unless a later change touched it. Returns whether it did. */
export function revertChange(transaction, kind, { id, dayId, before, after }, actorId) {
  const current = transaction.findRecord(kind, { id, dayId: dayId ?? (after ?? before).dayId });
  const prepareRecord = (record) => kind.prepareRestoredRecord?.(transaction, record) ?? record;

  if (!after) {
    if (!current) transaction.insertRecord(kind, prepareRecord(before));
    return !current;
  }
  if (!current) return false;

  if (!before) {
    if (hasOtherWriter(current, listChangedFields(after, current), actorId)) return false;
    transaction.deleteRecord(kind, current);
    return true;
  }

  const isUnchanged = listChangedFields(current, { ...current, ...after }).length === 0;
  if (!isUnchanged || hasOtherWriter(current, Object.keys(after), actorId)) return false;
  transaction.updateRecord(kind, current, prepareRecord({ ...current, ...before }));
  return true;
}
