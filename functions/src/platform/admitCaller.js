import { assertCondition } from '@roamfold/domain/errors';
import { retryOnContention } from './contention.js';
import { HOUR_MS, incrementRateCounter } from './rateLimit.js';

const ID_TOKEN_LIFETIME_MS = HOUR_MS;

/**
 * Rejects a deleted account and a call past `rateLimit`. A deleted account's ID token stays valid
 * for up to an hour, so its tombstone is checked before anything is written. A suspended account is
 * rejected for that hour; afterwards its disabled Auth user gets no token.
 *
 * @returns {Promise<{user, countCall}>} The user document, or null before the profile exists, and a
 *   function that adds the rate counter's conditional write to a batch and returns the batch.
 */
export async function readAdmission({ firestore, reader = firestore, getNow }, userId, rateLimit) {
  const userReference = firestore.doc(`users/${userId}`);
  const counterReference = userReference.collection('quotas').doc(rateLimit.name);
  const [user, counter] = await reader.getAll(userReference, counterReference);
  assertCondition(!user.get('isDeleted'), 'account-deleted', `user ${userId} is deleted`);
  const isSuspended = getNow() - user.get('suspendedAt') < ID_TOKEN_LIFETIME_MS;
  assertCondition(!isSuspended, 'account-suspended', `user ${userId} is suspended`);
  const nextCounter = incrementRateCounter(counter.data(), rateLimit, getNow());
  const countCall = (batch) =>
    counter.exists
      ? batch.update(counterReference, nextCounter, { lastUpdateTime: counter.updateTime })
      : batch.create(counterReference, nextCounter);
  return { user: user.data() ?? null, countCall };
}

/** Counts a call that `readAdmission` accepts, and returns its `user`. */
export function admitCaller(dependencies, userId, rateLimit) {
  return retryOnContention(async () => {
    const { user, countCall } = await readAdmission(dependencies, userId, rateLimit);
    await countCall(dependencies.firestore.batch()).commit();
    return user;
  });
}

export function assertHasProfile(user, userId) {
  assertCondition(user, 'profile-required', `user ${userId} has no profile`);
}
