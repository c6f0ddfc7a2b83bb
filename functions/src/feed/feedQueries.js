import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { readMatches } from '../platform/lookups.js';
import { cursorSchema, readPage } from '../platform/paging.js';
import { assertPostVisible } from '../posts/postAccess.js';
import { POST_KINDS } from '../posts/postKinds.js';
import { describePeople, pickPublicProfile, readLiveUsers } from '../profiles/people.js';
import { readHiddenUserIds } from '../safety/hiddenUsers.js';
import { createReadRateLimit } from '../safety/socialRateLimits.js';
import { queryPublicPosts, readDiscoverPage } from './discoverFeed.js';
import { readFollowedAuthors, readFollowingPage } from './followingFeed.js';
import { readAuthorPage, readSavedPage } from './personalLists.js';

const PAGE_READERS = {
  following: readFollowingPage,
  discover: readDiscoverPage,
  author: readAuthorPage,
  saved: readSavedPage,
};

const filterShape = {
  kind: z.enum(Object.keys(POST_KINDS)).nullish(),
  destinationKey: z.string().max(300).nullish(),
};

/** Adds `isLiked` and `isSaved` with two queries, which read only the matches. */
async function addViewerState({ firestore }, userId, posts) {
  const postIds = posts.map(({ id }) => id);
  const [likes, saves] = await Promise.all(
    [
      firestore.collectionGroup('likes').where('userId', '==', userId),
      firestore.collection(`users/${userId}/savedPosts`),
    ].map((query) => readMatches(query, 'postId', postIds)),
  );
  return posts.map(({ destinationKeys, rank, ...post }) => ({
    ...post,
    isLiked: likes.some(({ postId }) => postId === post.id),
    isSaved: saves.some(({ postId }) => postId === post.id),
  }));
}

/** Resolves to `{ posts, authors, cursor, listedAt }`: all that a page of cards shows. */
export const listPosts = defineCallable({
  access: 'account',
  schema: z.object({
    ...filterShape,
    list: z.enum(Object.keys(PAGE_READERS)),
    authorId: idSchema.nullish(),
    cursor: cursorSchema,
  }),
  rateLimit: createReadRateLimit('listPosts'),
  async handle(dependencies, { userId, input }) {
    const listedAt = dependencies.getNow();
    const page = await PAGE_READERS[input.list](dependencies, { ...input, userId });
    const authorIds = page.posts.map(({ authorId }) => authorId);
    const [posts, authors] = await Promise.all([
      addViewerState(dependencies, userId, page.posts),
      readLiveUsers(dependencies, authorIds),
    ]);
    return { listedAt, ...page, posts, authors: authors.map(pickPublicProfile) };
  },
});

export const getPost = defineCallable({
  access: 'account',
  schema: z.object({ postId: idSchema }),
  rateLimit: createReadRateLimit('getPost'),
  async handle(dependencies, { userId, input: { postId } }) {
    const snapshot = await dependencies.firestore.doc(`posts/${postId}`).get();
    await assertPostVisible(dependencies, userId, snapshot);
    const [posts, people] = await Promise.all([
      addViewerState(dependencies, userId, [snapshot.data()]),
      describePeople(dependencies, userId, [snapshot.get('authorId')]),
    ]);
    return { posts, people };
  },
});

/** Whether a feed has a post by someone else that was created after `since`. */
export const checkNewPosts = defineCallable({
  access: 'account',
  schema: z.object({ ...filterShape, list: z.enum(['following', 'discover']), since: z.number() }),
  rateLimit: createReadRateLimit('checkNewPosts'),
  async handle(dependencies, { userId, input: { list, since, kind, destinationKey } }) {
    const { firestore } = dependencies;
    if (list === 'following') {
      const [latestAuthor] = await readFollowedAuthors(firestore, userId);
      return { hasNewPosts: latestAuthor?.time > since };
    }
    const query = queryPublicPosts(firestore).where('createdAt', '>', since);
    const authorIds = (await readPage(query, 'createdAt')).docs
      .map((snapshot) => snapshot.data())
      .filter((post) => post.authorId !== userId && (!kind || post.kind === kind))
      .filter((post) => !destinationKey || post.destinationKeys.includes(destinationKey))
      .map(({ authorId }) => authorId);
    const hiddenUserIds = await readHiddenUserIds(dependencies, userId, authorIds);
    return { hasNewPosts: authorIds.some((authorId) => !hiddenUserIds.has(authorId)) };
  },
});
