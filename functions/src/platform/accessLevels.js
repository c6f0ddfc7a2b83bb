import { assertCondition } from '@roamfold/domain/errors';
import { admitCaller, assertHasProfile } from './admitCaller.js';

async function authorizeSignedIn(dependencies, { userId }, rateLimit) {
  return { user: await admitCaller(dependencies, userId, rateLimit) };
}

async function authorizeAccount(dependencies, call, rateLimit) {
  const { user } = await authorizeSignedIn(dependencies, call, rateLimit);
  assertHasProfile(user, call.userId);
  return { user };
}

async function authorizeTripMember(dependencies, call, rateLimit) {
  const { userId, input } = call;
  const [{ user }, tripSnapshot] = await Promise.all([
    authorizeAccount(dependencies, call, rateLimit),
    dependencies.firestore.doc(`trips/${input.tripId}`).get(),
  ]);
  const trip = tripSnapshot.data();
  assertCondition(
    trip?.memberIds.includes(userId),
    'not-a-member',
    `user ${userId} is not a member of trip ${input.tripId}`,
  );
  return { user, trip };
}

async function authorizeTripOwner(dependencies, call, rateLimit) {
  const { user, trip } = await authorizeTripMember(dependencies, call, rateLimit);
  assertCondition(
    trip.ownerId === call.userId,
    'owner-only',
    `user ${call.userId} does not own trip ${trip.id}`,
  );
  return { user, trip };
}

/**
 * Each access level returns what it adds to the handler's call. `deferred` is for a handler that
 * reads membership and a rate counter from a document it loads anyway, and calls
 * `authorizeAccount` only when that document does not admit the caller.
 */
export const ACCESS_LEVELS = {
  signedIn: authorizeSignedIn,
  account: authorizeAccount,
  tripMember: authorizeTripMember,
  tripOwner: authorizeTripOwner,
  deferred: (dependencies, call, rateLimit) => ({
    authorizeAccount: () => authorizeAccount(dependencies, call, rateLimit),
  }),
};
