import { getHandleKey, handleSchema } from '@roamfold/domain/accounts';
import { listWords } from '@roamfold/domain/journal';
import { MAX_PEOPLE_QUERY_LENGTH } from '@roamfold/domain/social';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { hasBlockBetween } from '../accounts/blocks.js';
import { queryPublicPosts } from '../feed/discoverFeed.js';
import { defineCallable } from '../platform/defineCallable.js';
import { cursorSchema, readPage } from '../platform/paging.js';
import { assertPostVisible } from '../posts/postAccess.js';
import { createReadRateLimit } from '../safety/socialRateLimits.js';
import { describeBlockedPerson, describePeople, readLiveUsers } from './people.js';

const SUGGESTION_POST_COUNT = 30;

async function readIdPage(query, idField, cursor) {
  const page = await readPage(query, 'createdAt', cursor);
  return { userIds: page.docs.map((snapshot) => snapshot.get(idField)), cursor: page.cursor };
}

function createFollowReader(ownField, otherField) {
  return async (dependencies, viewerId, { userId, cursor }) => {
    if (await hasBlockBetween(dependencies, viewerId, userId)) return { userIds: [], cursor: null };
    const follows = dependencies.firestore.collection('follows').where(ownField, '==', userId);
    return readIdPage(follows, otherField, cursor);
  };
}

function createOwnListReader(collectionName, idField) {
  return ({ firestore }, viewerId, { cursor }) =>
    readIdPage(firestore.collection(`users/${viewerId}/${collectionName}`), idField, cursor);
}

async function readLikers(dependencies, viewerId, { postId, cursor }) {
  const post = await dependencies.firestore.doc(`posts/${postId}`).get();
  await assertPostVisible(dependencies, viewerId, post);
  return readIdPage(post.ref.collection('likes'), 'userId', cursor);
}

/** The exact handle comes first, then the most followed people whose words start as the query's. */
async function readSearchResults({ firestore }, _viewerId, { query, cursor }) {
  const words = listWords(query).sort((first, second) => second.length - first.length);
  const users = firestore
    .collection('users')
    .where('searchTerms', 'array-contains', words[0] ?? '');
  const isHandle = !cursor && handleSchema.safeParse(query).success;
  const [page, handleClaim] = await Promise.all([
    readPage(users, 'followerCount', cursor),
    isHandle ? firestore.doc(`handles/${getHandleKey(query)}`).get() : null,
  ]);
  const matchingIds = page.docs
    .filter((user) => words.every((word) => user.get('searchTerms').includes(word)))
    .map(({ id }) => id);
  return {
    userIds: [handleClaim?.get('userId'), ...matchingIds].filter(Boolean),
    cursor: page.cursor,
  };
}

async function readSuggestions({ firestore }, viewerId) {
  const { docs } = await queryPublicPosts(firestore)
    .orderBy('rank', 'desc')
    .select('authorId')
    .limit(SUGGESTION_POST_COUNT)
    .get();
  const authorIds = docs.map((post) => post.get('authorId'));
  return { userIds: authorIds.filter((authorId) => authorId !== viewerId), cursor: null };
}

const querySchema = z
  .string()
  .max(MAX_PEOPLE_QUERY_LENGTH, `A search can have up to ${MAX_PEOPLE_QUERY_LENGTH} characters.`);

const PEOPLE_LISTS = {
  followers: { shape: { userId: idSchema }, read: createFollowReader('followeeId', 'followerId') },
  following: { shape: { userId: idSchema }, read: createFollowReader('followerId', 'followeeId') },
  requests: { read: createOwnListReader('followRequests', 'followerId') },
  blocked: { read: createOwnListReader('userBlocks', 'blockedId') },
  likers: { shape: { postId: idSchema }, read: readLikers },
  search: { shape: { query: querySchema }, read: readSearchResults },
  suggested: { read: readSuggestions },
};

/** Resolves to `{ people, cursor }`. A page may be short or empty while `cursor` is not null. */
export const listPeople = defineCallable({
  access: 'account',
  schema: z.discriminatedUnion(
    'list',
    Object.entries(PEOPLE_LISTS).map(([list, { shape }]) =>
      z.object({ ...shape, list: z.literal(list), cursor: cursorSchema }),
    ),
  ),
  rateLimit: createReadRateLimit('listPeople'),
  async handle(dependencies, { userId, input }) {
    const { userIds, cursor } = await PEOPLE_LISTS[input.list].read(dependencies, userId, input);
    const people =
      input.list === 'blocked'
        ? (await readLiveUsers(dependencies, userIds)).map(describeBlockedPerson)
        : await describePeople(dependencies, userId, userIds);
    const isListed = ({ followStatus }) => input.list !== 'suggested' || followStatus === 'none';
    return { people: people.filter(isListed), cursor };
  },
});
