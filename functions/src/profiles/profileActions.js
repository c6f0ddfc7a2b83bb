import { listPersonSearchTerms, profileFieldsSchema } from '@roamfold/domain/social';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { queryAuthorPosts } from '../feed/personalLists.js';
import { attachMedia } from '../media/attachMedia.js';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { createReadRateLimit, SOCIAL_RATE_LIMITS } from '../safety/socialRateLimits.js';
import { assertUserAvailable, describeBlockedPerson, describePeople } from './people.js';

const MAX_MAPPED_TRIP_COUNT = 100;

async function readPublishedTrips(dependencies, viewerId, authorId) {
  const query = await queryAuthorPosts(dependencies, viewerId, authorId);
  if (!query) return [];
  const { docs } = await query
    .where('kind', '==', 'trip')
    .orderBy('createdAt', 'desc')
    .select('id', 'title', 'places')
    .limit(MAX_MAPPED_TRIP_COUNT)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

/** Resolves to `{ people: [person], trips }`. Someone who blocked the caller is unavailable. */
export const getProfile = defineCallable({
  access: 'account',
  schema: z.object({ userId: idSchema }),
  rateLimit: createReadRateLimit('getProfile'),
  async handle(dependencies, { userId: viewerId, input: { userId } }) {
    const { firestore } = dependencies;
    const [people, trips] = await Promise.all([
      describePeople(dependencies, viewerId, [userId]),
      readPublishedTrips(dependencies, viewerId, userId),
    ]);
    if (people.length > 0) return { people, trips };
    const [user, ownBlock] = await firestore.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`users/${viewerId}/userBlocks/${userId}`),
    );
    assertUserAvailable(user, !ownBlock.exists);
    return { people: [describeBlockedPerson(user.data())], trips: [] };
  },
});

/** Changes the given profile `fields`, with the search terms and the avatar's attachment. */
export function changeProfile(dependencies, userId, fields) {
  const reference = dependencies.firestore.doc(`users/${userId}`);
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    assertUserAvailable(snapshot);
    const profile = { ...snapshot.data(), ...fields };
    const batch = dependencies.firestore.batch();
    await attachMedia(dependencies, batch, {
      userId,
      parentPath: reference.path,
      keys: [profile.avatarKey].filter(Boolean),
      previousKeys: [snapshot.get('avatarKey')].filter(Boolean),
    });
    const changes = { ...fields, searchTerms: listPersonSearchTerms(profile) };
    await batch.update(reference, changes, { lastUpdateTime: snapshot.updateTime }).commit();
  });
}

export const updateProfile = defineCallable({
  access: 'account',
  schema: profileFieldsSchema,
  rateLimit: SOCIAL_RATE_LIMITS.editProfile,
  handle: (dependencies, { userId, input }) => changeProfile(dependencies, userId, input),
});
