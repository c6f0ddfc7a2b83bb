import { assertCondition } from '../errors/index.js';
import { getHeadLocation, updateCollectionHead } from './collectionHeads.js';

/**
 * Stores one record per document. The count is in a document of its own, because a write
 * precondition can guard a document but not a query.
 */
export function createDocumentStorage({ collection, isPrivate, maxCount, pluralNoun }) {
  return {
    read({ documents, userId }, { id }) {
      // Requested with the record, so that the server loads both in one read.
      documents.get(...getHeadLocation({ collection, isPrivate }, userId));
      return documents.get(collection.name, id);
    },
    write({ documents, userId }, before, after) {
      const [headCollection, headId] = getHeadLocation({ collection, isPrivate }, userId);
      const head = updateCollectionHead(documents.get(headCollection, headId), before, after);
      assertCondition(
        before || head.count <= maxCount,
        'record-limit',
        `${collection.name} count must be <= ${maxCount}`,
        { maxCount, pluralNoun },
      );
      documents.set(headCollection, headId, { ...head, id: headId });
      documents.set(collection.name, (after ?? before).id, after);
    },
  };
}
