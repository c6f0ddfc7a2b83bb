import { assertCondition } from '@roamfold/domain/errors';
import { inviteCodeSchema } from '@roamfold/domain/invites';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { changeJourney, changeTrip, readJourneyParts } from '../trips/changeTrip.js';
import { addMember } from '../trips/membership.js';
import { createTripPreview } from './invitationDocuments.js';

/** Shared by every call whose answer reveals whether a code exists. */
export const INVITE_CODE_RATE_LIMIT = { name: 'inviteCode', maxCallCount: 60, windowMs: HOUR_MS };

async function findTripIdByCode(firestore, code) {
  const tripId = (await firestore.doc(`inviteCodes/${code}`).get()).get('tripId');
  assertCondition(tripId, 'invite-code-unknown', 'code does not exist');
  return tripId;
}

/** For `changeTrip`: invalidates the trip's code, and claims `code` unless that is null. */
export async function replaceInviteCode(firestore, batch, trip, code) {
  const codes = firestore.collection('inviteCodes');
  if (code) {
    const { exists } = await codes.doc(code).get();
    assertCondition(!exists, 'invite-code-taken', 'code is already claimed');
    batch.create(codes.doc(code), { tripId: trip.id });
  }
  if (trip.inviteCode) batch.delete(codes.doc(trip.inviteCode));
  return { inviteCode: code, type: 'group' };
}

/** Makes `code` the trip's invite code, and invalidates the previous one. */
export const claimInviteCode = defineCallable({
  access: 'tripOwner',
  schema: z.object({ tripId: idSchema, code: inviteCodeSchema }),
  rateLimit: INVITE_CODE_RATE_LIMIT,
  handle(dependencies, { input: { tripId, code } }) {
    return changeTrip(dependencies, tripId, (batch, trip) =>
      trip.inviteCode === code
        ? null
        : replaceInviteCode(dependencies.firestore, batch, trip, code),
    );
  },
});

export const previewInvite = defineCallable({
  access: 'account',
  schema: z.object({ code: inviteCodeSchema }),
  rateLimit: INVITE_CODE_RATE_LIMIT,
  async handle({ firestore }, { userId, input: { code } }) {
    const tripId = await findTripIdByCode(firestore, code);
    const parts = (await readJourneyParts(firestore, tripId)).map((part) => part.data());
    const trip = parts.find(({ id }) => id === tripId);
    assertCondition(trip.inviteCode === code, 'invite-code-unknown', 'code was replaced');
    return {
      tripPreview: createTripPreview(parts),
      ownerId: trip.ownerId,
      memberCount: trip.memberIds.length,
      isMember: trip.memberIds.includes(userId),
    };
  },
});

export const joinTrip = defineCallable({
  access: 'account',
  schema: z.object({ code: inviteCodeSchema }),
  rateLimit: INVITE_CODE_RATE_LIMIT,
  async handle(dependencies, { userId, input: { code } }) {
    const tripId = await findTripIdByCode(dependencies.firestore, code);
    await changeJourney(dependencies, tripId, (batch, trip) => {
      const isCodeCurrent = trip.id !== tripId || trip.inviteCode === code;
      assertCondition(isCodeCurrent, 'invite-code-unknown', 'code was replaced');
      return addMember(dependencies, batch, trip, userId);
    });
    return { tripId };
  },
});
