import { assertCondition } from '../errors/index.js';

export function getRecordCountId({ collection, isPrivate }, userId) {
  return isPrivate ? `${collection.name}_${userId}` : collection.name;
}

/**
 * Stores one record per document. The count is a document of its own, because a write precondition
 * can guard a document but not a query.
 */
export function createDocumentStorage({ collection, isPrivate, maxCount, pluralNoun }) {
  function changeCount({ documents, userId }, delta) {
    const countId = getRecordCountId({ collection, isPrivate }, userId);
    const count = (documents.get('recordCounts', countId)?.count ?? 0) + delta;
    assertCondition(
      delta < 0 || count <= maxCount,
      'record-limit',
      `${collection.name} count must be <= ${maxCount}`,
      { maxCount, pluralNoun },
    );
    documents.set('recordCounts', countId, { count });
  }

  return {
    read: ({ documents }, { id }) => documents.get(collection.name, id),
    write(transaction, before, after) {
      if (!before || !after) changeCount(transaction, after ? 1 : -1);
      transaction.documents.set(collection.name, (after ?? before).id, after);
    },
  };
}
