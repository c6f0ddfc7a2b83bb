import { assertCondition } from '@roamfold/domain/errors';
import { inviteCodeSchema } from '@roamfold/domain/invites';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { changeJourney, changeTrip } from '../trips/changeTrip.js';
import { addMember } from '../trips/membership.js';

/** Shared by every call whose answer reveals whether a code exists. */
export const INVITE_CODE_RATE_LIMIT = { name: 'inviteCode', maxCallCount: 30, windowMs: HOUR_MS };

/** Makes `code` the trip's invite code, and invalidates the previous one. */
export const claimInviteCode = defineCallable({
  access: 'tripOwner',
  schema: z.object({ tripId: idSchema, code: inviteCodeSchema }),
  rateLimit: INVITE_CODE_RATE_LIMIT,
  handle(dependencies, { input: { tripId, code } }) {
    const codes = dependencies.firestore.collection('inviteCodes');
    return changeTrip(dependencies, tripId, async (batch, trip) => {
      if (trip.inviteCode === code) return null;
      const { exists } = await codes.doc(code).get();
      assertCondition(!exists, 'invite-code-taken', 'code belongs to another trip');
      batch.create(codes.doc(code), { tripId });
      if (trip.inviteCode) batch.delete(codes.doc(trip.inviteCode));
      return { inviteCode: code, type: 'group' };
    });
  },
});

export const joinTrip = defineCallable({
  access: 'account',
  schema: z.object({ code: inviteCodeSchema }),
  rateLimit: INVITE_CODE_RATE_LIMIT,
  async handle(dependencies, { userId, input: { code } }) {
    const tripId = (await dependencies.firestore.doc(`inviteCodes/${code}`).get()).get('tripId');
    assertCondition(tripId, 'invite-code-unknown', 'code does not exist');
    await changeJourney(dependencies, tripId, (batch, trip) => {
      const isCodeCurrent = trip.id !== tripId || trip.inviteCode === code;
      assertCondition(isCodeCurrent, 'invite-code-unknown', 'code was replaced');
      return addMember(dependencies, batch, trip, userId);
    });
    return { tripId };
  },
});
