import { assertCondition } from '../errors/index.js';
import { isEqualValue } from './fields.js';

export const DOCUMENT_FORMAT_VERSION = 1;

const VERSION_FIELD_NAMES = new Set(['updatedAt', 'updatedBy', 'savedAt', 'fieldVersions']);

export function listChangedFields(before, after) {
  return Object.keys({ ...before, ...after }).filter(
    (name) => !VERSION_FIELD_NAMES.has(name) && !isEqualValue(before[name], after[name]),
  );
}

/**
 * What a mutation's `apply` receives: `context`, and record access that stamps authorship and logs
 * the net change of each record. It is synchronous on the client and on the server.
 *
 * @param documents A document overlay that the caller discards if the mutation throws.
 * @param {{tripId, userId, mutationId, updatedAt, now, isAuthoritative}} context
 */
export function createTransaction(documents, context) {
  const { userId, updatedAt, mutationId } = context;
  // `updatedAt` is when the member made the edit, and `savedAt` when it reached the server.
  const version = { updatedAt, updatedBy: userId, savedAt: context.now };
  const changes = new Map();
  let idCount = 0;

  function writeRecord(kind, id, before, after) {
    kind.storage.write(transaction, before, after);
    const key = `${kind.name}/${id}`;
    changes.set(key, { ...(changes.get(key) ?? { kind, id, before }), after });
    return after;
  }

  const transaction = {
    ...context,
    documents,
    /** Returns an id that is the same wherever this mutation is applied. */
    createId: () => `${mutationId}-${(idCount += 1)}`,
    getTrip: () => documents.get('trips', context.tripId),
    /** `locator` is `{ id }`, plus the last known `dayId` for an itinerary item. */
    findRecord: (kind, locator) => kind.storage.read(transaction, locator),
    getRecord(kind, locator) {
      const record = transaction.findRecord(kind, locator);
      assertCondition(record, 'record-deleted', `${kind.name} ${locator.id} does not exist`);
      return record;
    },
    assertRecordAbsent(kind, id) {
      const record = transaction.findRecord(kind, { id });
      assertCondition(!record, 'record-exists', `${kind.name} ${id} already exists`);
    },

    /** The caller ensures that no record has `fields.id`. */
    insertRecord: (kind, fields) =>
      writeRecord(kind, fields.id, null, {
        formatVersion: DOCUMENT_FORMAT_VERSION,
        createdAt: updatedAt,
        authorId: userId,
        ...fields,
        ...version,
      }),
    /** `record` must be the current version. Returns the updated record. */
    updateRecord(kind, record, fields) {
      const changedFieldNames = listChangedFields(record, { ...record, ...fields });
      if (changedFieldNames.length === 0) return record;
      const fieldVersions = { ...record.fieldVersions };
      changedFieldNames.forEach((name) => (fieldVersions[name] = { updatedAt, userId }));
      const after = { ...record, ...fields, ...version, fieldVersions };
      return writeRecord(kind, record.id, record, after);
    },
    deleteRecord: (kind, record) => writeRecord(kind, record.id, record, null),
    /** Commits a background job atomically with the mutation. */
    enqueueJob: (name, input) =>
      documents.set('jobs', `${context.tripId}_${transaction.createId()}`, { name, input }),
    listChanges: () => [...changes.values()].filter(({ before, after }) => before || after),
  };
  return transaction;
}
