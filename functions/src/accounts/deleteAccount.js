import { accountDeletionSchema, getHandleKey } from '@roamfold/domain/accounts';
import { assertCondition } from '@roamfold/domain/errors';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { retryOnContention } from '../platform/contention.js';
import { createFieldDeletions } from '../platform/createFieldDeletions.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS, MINUTE_MS } from '../platform/rateLimit.js';
import { setTripAccess } from '../trips/membership.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
const RETAINED_FIELDS = ['formatVersion', 'id', 'postCount', 'followerCount', 'followingCount'];

/** A member's mutations are admitted by their sync state, without reading the tombstone. */
async function revokeTripAccess(dependencies, batch, userId) {
  const trips = dependencies.firestore.collection('trips');
  const { docs } = await trips.where('memberIds', 'array-contains', userId).select().get();
  for (const { id: tripId } of docs) {
    setTripAccess(dependencies, batch, { tripId, userId, accessEndReason: 'left' });
  }
}

/** Erases the profile, frees the handle and enqueues the deletion of everything else, atomically. */
function markAccountDeleted(dependencies, jobInput) {
  const { firestore } = dependencies;
  return retryOnContention(async () => {
    const user = await firestore.doc(`users/${jobInput.userId}`).get();
    if (user.get('isDeleted')) return;
    const deletions = createFieldDeletions(
      Object.keys(user.data()).filter((field) => !RETAINED_FIELDS.includes(field)),
    );
    const fields = { ...deletions, isDeleted: true };
    const batch = firestore
      .batch()
      .update(user.ref, fields, { lastUpdateTime: user.updateTime })
      .delete(firestore.doc(`handles/${getHandleKey(user.get('handle'))}`));
    await revokeTripAccess(dependencies, batch, jobInput.userId);
    enqueueJob(firestore, batch, 'deleteAccountData', jobInput);
    await batch.commit();
  });
}

export const deleteAccount = defineCallable({
  access: 'account',
  schema: accountDeletionSchema,
  rateLimit: { name: 'deleteAccount', maxCallCount: 10, windowMs: HOUR_MS },
  async handle(dependencies, { userId, token, input }) {
    const { appleService, getNow } = dependencies;
    const { appleAuthorizationCode, shouldDeleteJournalEntries } = input;
    const signInAgeMs = getNow() - token.auth_time * 1000;
    assertCondition(
      signInAgeMs <= MAX_SIGN_IN_AGE_MS,
      'recent-sign-in-required',
      `signInAgeMs must be <= ${MAX_SIGN_IN_AGE_MS}, got ${signInAgeMs}`,
    );
    // The code expires within minutes, so it cannot wait for a job.
    if (appleService && token.firebase?.identities['apple.com']) {
      assertCondition(appleAuthorizationCode, 'apple-failed', 'appleAuthorizationCode is required');
      await appleService.revokeAuthorization(appleAuthorizationCode);
    }
    await markAccountDeleted(dependencies, { userId, shouldDeleteJournalEntries });
  },
});
