const boundariesByDocuments = new WeakMap();

/**
 * Returns the lowest paging value among the server's documents of `collection` on this device, or
 * null when the server has no more of them.
 */
export function selectPageBoundary({ sync }, tripId, { name, paging }) {
  const { [name]: documentsById, pages } = sync.caches[tripId]?.documents ?? {};
  if (!documentsById || !pages?.[name]) return null;
  if (!boundariesByDocuments.has(documentsById)) {
    const values = Object.values(documentsById).map((document) => document[paging.field]);
    const hasMore = pages[name].isFull || values.length < pages[name].documentCount;
    boundariesByDocuments.set(documentsById, hasMore ? values.sort()[0] : null);
  }
  return boundariesByDocuments.get(documentsById);
}
