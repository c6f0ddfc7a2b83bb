import { hashText } from '../text/index.js';

const hashesByRecord = new WeakMap();

function hashVersion(record) {
  if (!record) return 0;
  if (!hashesByRecord.has(record)) {
    const version = `${record.id} ${record.updatedBy} ${record.updatedAt} ${record.savedAt}`;
    hashesByRecord.set(record, hashText(version));
  }
  return hashesByRecord.get(record);
}

/**
 * A head is a collection's `{ count, checksum }`. It lets a client fetch only changed records and
 * still verify that it holds exactly the server's. Returns the head after one record's change.
 */
export function updateCollectionHead(head, before, after) {
  return {
    count: (head?.count ?? 0) + Boolean(after) - Boolean(before),
    checksum: (head?.checksum ?? 0) + hashVersion(after) - hashVersion(before),
  };
}

export function computeCollectionHead(records) {
  return records.reduce((head, record) => updateCollectionHead(head, null, record), {
    count: 0,
    checksum: 0,
  });
}

export function isMatchingHead(head, records) {
  const { count, checksum } = computeCollectionHead(records);
  return count === head?.count && checksum === head.checksum;
}

/** Returns the `[collection, id]` of a head. Only the server reads that of a private or paged kind. */
export function getHeadLocation({ collection, isPrivate }, userId) {
  if (collection.isIncremental) return ['collectionHeads', collection.name];
  return ['recordCounts', isPrivate ? `${collection.name}_${userId}` : collection.name];
}
