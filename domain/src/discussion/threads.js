import { defineCollection, DOCUMENT_FORMAT_VERSION } from '../records/index.js';

export const TRIP_THREAD_ID = 'trip';

/** Each of these collections has one document, whose `threads` maps a thread id to its entry. */
const DOCUMENT_ID = 'threads';

/**
 * Members listen only to the newest comments. `commentThreads` counts every thread's, and a
 * member's `readMarkers` hold the `postedAt` up to which they have read each thread.
 */
export const discussionCollections = [
  defineCollection('commentThreads'),
  defineCollection('readMarkers', {
    getPath: ({ tripId, userId }) => `trips/${tripId}/members/${userId}/readMarkers`,
  }),
];

export function getThreadId(itemId) {
  return itemId ?? TRIP_THREAD_ID;
}

/** Replaces a thread's entry with `getNextEntry(entry)`. A null result removes it. */
export function updateThreadEntry({ documents }, collectionName, threadId, getNextEntry) {
  const { [threadId]: entry, ...threads } =
    documents.get(collectionName, DOCUMENT_ID)?.threads ?? {};
  const nextEntry = getNextEntry(entry);
  documents.set(collectionName, DOCUMENT_ID, {
    id: DOCUMENT_ID,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    threads: nextEntry === null ? threads : { ...threads, [threadId]: nextEntry },
  });
}

/**
 * Returns `{ commentCount, unreadCount, latestAt, readAt, latestIncomingAt }` by thread id, as
 * `userId` sees a trip's documents. Unread comments that are not loaded count as one.
 */
export function summarizeThreads({ comments = {}, commentThreads, readMarkers }, userId) {
  const incomingComments = Object.values(comments).filter(({ authorId }) => authorId !== userId);

  function summarizeThread([threadId, { commentCount, latestAt, latestAuthorId }]) {
    const readAt = readMarkers?.[DOCUMENT_ID]?.threads[threadId] ?? 0;
    const times = incomingComments
      .filter(({ itemId }) => getThreadId(itemId) === threadId)
      .map(({ postedAt }) => postedAt);
    const latestIncomingAt = Math.max(latestAuthorId === userId ? 0 : latestAt, ...times);
    const loadedUnreadCount = times.filter((time) => time > readAt).length;
    const unreadCount = latestIncomingAt > readAt ? Math.max(loadedUnreadCount, 1) : 0;
    return [threadId, { commentCount, unreadCount, latestAt, readAt, latestIncomingAt }];
  }

  const threads = commentThreads?.[DOCUMENT_ID]?.threads ?? {};
  return Object.fromEntries(Object.entries(threads).map(summarizeThread));
}
