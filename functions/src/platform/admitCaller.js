import { assertCondition } from '@roamfold/domain/errors';
import { retryOnContention } from './contention.js';
import { HOUR_MS, incrementRateCounter } from './rateLimit.js';

const ID_TOKEN_LIFETIME_MS = HOUR_MS;

/**
 * Rejects a deleted account, counts the call against `rateLimit`, and returns the caller's user
 * document, or null before the profile exists. A deleted account's ID token stays valid for up to
 * an hour, so its tombstone is checked before anything is written. A suspended account is rejected
 * for that hour; afterwards its disabled Auth user gets no token.
 */
export function admitCaller({ firestore, getNow }, userId, rateLimit) {
  const userReference = firestore.doc(`users/${userId}`);
  const counterReference = userReference.collection('quotas').doc(rateLimit.name);
  return retryOnContention(async () => {
    const [user, counter] = await firestore.getAll(userReference, counterReference);
    assertCondition(!user.get('isDeleted'), 'account-deleted', `user ${userId} is deleted`);
    const isSuspended = getNow() - user.get('suspendedAt') < ID_TOKEN_LIFETIME_MS;
    assertCondition(!isSuspended, 'account-suspended', `user ${userId} is suspended`);
    const nextCounter = incrementRateCounter(counter.data(), rateLimit, getNow());
    await (counter.exists
      ? counterReference.update(nextCounter, { lastUpdateTime: counter.updateTime })
      : counterReference.create(nextCounter));
    return user.data() ?? null;
  });
}
