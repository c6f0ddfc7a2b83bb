import { getHandleKey, newProfileSchema } from '@roamfold/domain/accounts';
import { assertCondition } from '@roamfold/domain/errors';
import { listPersonSearchTerms } from '@roamfold/domain/social';
import { retryOnContention } from '../platform/contention.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';

const PROFILE_FORMAT_VERSION = 1;

/** Claims the handle and creates the profile. A repeated call leaves the profile unchanged. */
export const createProfile = defineCallable({
  access: 'signedIn',
  schema: newProfileSchema,
  rateLimit: { name: 'createProfile', maxCallCount: 30, windowMs: HOUR_MS },
  handle({ firestore, getNow }, { userId, input: { displayName, handle } }) {
    const userReference = firestore.doc(`users/${userId}`);
    const handleReference = firestore.doc(`handles/${getHandleKey(handle)}`);
    return retryOnContention(async () => {
      const [user, handleClaim] = await firestore.getAll(userReference, handleReference);
      if (user.exists) return { handle: user.get('handle') };
      assertCondition(!handleClaim.exists, 'handle-taken', `handle ${handle} is already claimed`);
      await firestore
        .batch()
        .create(handleReference, { formatVersion: PROFILE_FORMAT_VERSION, userId })
        .create(userReference, {
          formatVersion: PROFILE_FORMAT_VERSION,
          id: userId,
          handle,
          displayName,
          bio: '',
          avatarKey: null,
          searchTerms: listPersonSearchTerms({ displayName, handle }),
          shouldApproveFollowers: false,
          postCount: 0,
          followerCount: 0,
          followingCount: 0,
          createdAt: getNow(),
        })
        .commit();
      return { handle };
    });
  },
});
