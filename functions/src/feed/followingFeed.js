import { splitIntoChunks } from '@roamfold/domain/lists';
import { getNextCursor, PAGE_SIZE, readPage } from '../platform/paging.js';
import { getFeedIndexReference } from './feedIndex.js';

const MAX_IN_VALUE_COUNT = 30;

/** Returns `{ authorId, time }` for each followed account that has a post, latest first. */
export async function readFollowedAuthors(firestore, userId) {
  const index = (await getFeedIndexReference(firestore, userId).get()).data();
  return (index?.followeeIds ?? [])
    .map((authorId) => ({ authorId, time: index.latestPostTimes[authorId] }))
    .filter(({ time }) => time > 0)
    .sort((first, second) => second.time - first.time);
}

function compareNewestFirst(first, second) {
  return second.get('createdAt') - first.get('createdAt') || (first.id < second.id ? 1 : -1);
}

/**
 * The next PAGE_SIZE authors past the cursor have a post each, so the page ends no earlier than the
 * latest post of the last of them. Authors who have not posted since then need no query.
 */
export async function readFollowingPage({ firestore }, { userId, cursor }) {
  const authors = await readFollowedAuthors(firestore, userId);
  const nextAuthors = authors.filter(({ time }) => !cursor || time < cursor.value);
  const minTime = nextAuthors[PAGE_SIZE - 1]?.time ?? 0;
  const authorIds = [
    userId,
    ...authors.filter(({ time }) => time >= minTime).map(({ authorId }) => authorId),
  ];
  const pages = await Promise.all(
    splitIntoChunks(authorIds, MAX_IN_VALUE_COUNT).map((ids) => {
      const query = firestore
        .collection('posts')
        .where('authorId', 'in', ids)
        .where('createdAt', '>=', minTime);
      return readPage(query, 'createdAt', cursor);
    }),
  );
  const docs = pages
    .flatMap((page) => page.docs)
    .sort(compareNewestFirst)
    .slice(0, PAGE_SIZE);
  // A page before the last is short only while a deletion has not reached the index.
  const boundaryCursor = minTime > 0 ? { value: minTime, id: null } : null;
  return {
    posts: docs.map((snapshot) => snapshot.data()),
    cursor: getNextCursor(docs, 'createdAt') ?? boundaryCursor,
    // The index's time, not the clock's, so that a post whose job is still running counts as new.
    listedAt: authors[0]?.time ?? 0,
  };
}
