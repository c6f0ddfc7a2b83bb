/**
 * Describes a collection that mutations read or write.
 *
 * @param {string} name Its key in a trip's documents.
 * @param [options.getPath] `({ tripId, userId }) => path`; the default is under the trip.
 * @param [options.getFilters] `({ tripId, userId }) => where` for a member's listener.
 * @param {boolean} [options.isListened] False for documents that only the server reads.
 * @param {boolean} [options.isIncremental] It has a head, so a client can fetch only its changes.
 * @param {{field, size, completeSize?}} [options.paging] Listen to the `size` highest values of
 *   `field` only. With `completeSize`, a device keeps the older documents that it has loaded, and
 *   one that holds them all listens to that many.
 */
export function defineCollection(name, options = {}) {
  return { name, getPath: ({ tripId }) => `trips/${tripId}/${name}`, isListened: true, ...options };
}

export const systemCollections = [
  defineCollection('activityEntries', { paging: { field: 'createdAt', size: 20 } }),
  defineCollection('conflictNotices', {
    getFilters: ({ userId }) => [['recipientId', '==', userId]],
  }),
  defineCollection('collectionHeads'),
  defineCollection('changeChunks', { isListened: false }),
  defineCollection('deletionLogs', { isListened: false }),
  defineCollection('recordCounts', { isListened: false }),
  defineCollection('members', { isListened: false }),
  defineCollection('jobs', { getPath: () => 'jobs', isListened: false }),
];
