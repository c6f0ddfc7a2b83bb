import { getHandleKey, handleSchema } from '@roamfold/domain/accounts';
import { assertCondition } from '@roamfold/domain/errors';
import { MAX_PENDING_INVITATION_COUNT } from '@roamfold/domain/invites';
import { DOCUMENT_FORMAT_VERSION } from '@roamfold/domain/records';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { hasBlockBetween } from '../accounts/blocks.js';
import {
  enqueueNotification,
  getNotificationReference,
} from '../notifications/sendNotification.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { isLiveUser } from '../profiles/people.js';
import { changeJourney } from '../trips/changeTrip.js';
import { addMember, assertMemberCapacity } from '../trips/membership.js';
import {
  createTripPreview,
  getInvitationReference,
  readJourneyInvitations,
} from './invitationDocuments.js';

const RATE_LIMIT = { name: 'invitation', maxCallCount: 200, windowMs: HOUR_MS };
const tripInputSchema = z.object({ tripId: idSchema });
const invitationInputSchema = tripInputSchema.extend({ recipientId: idSchema });

/** A block has the same answer as a missing account, so that it is not revealed. */
async function getInvitableUser(dependencies, inviterId, recipientId) {
  assertCondition(recipientId, 'invitee-unknown', 'no account has this handle');
  const [user, isBlocked] = await Promise.all([
    dependencies.firestore.doc(`users/${recipientId}`).get(),
    hasBlockBetween(dependencies, inviterId, recipientId),
  ]);
  const isInvitable = isLiveUser(user) && !isBlocked;
  assertCondition(isInvitable, 'invitee-unknown', 'no account has this handle');
  return user.data();
}

export const findInvitee = defineCallable({
  access: 'account',
  schema: z.object({ handle: handleSchema }),
  rateLimit: RATE_LIMIT,
  async handle(dependencies, { userId, input }) {
    const claim = await dependencies.firestore.doc(`handles/${getHandleKey(input.handle)}`).get();
    const user = await getInvitableUser(dependencies, userId, claim.get('userId'));
    const { id, displayName, handle, avatarKey } = user;
    return { id, displayName, handle, avatarKey };
  },
});

/** Any member invites, as any member can share the code. A repeated call changes nothing. */
export const sendInvitation = defineCallable({
  access: 'tripMember',
  schema: invitationInputSchema,
  rateLimit: RATE_LIMIT,
  async handle(dependencies, { userId, input: { tripId, recipientId } }) {
    const { firestore, getNow } = dependencies;
    await getInvitableUser(dependencies, userId, recipientId);
    await changeJourney(dependencies, tripId, async (batch, trip, parts) => {
      assertCondition(trip.memberIds.includes(userId), 'not-a-member', `user ${userId} has left`);
      // Every invitation changes the first part, so concurrent ones retry and the limit holds.
      if (trip !== parts[0]) return null;
      const invitations = await readJourneyInvitations(firestore, parts);
      const invitedIds = invitations.map((snapshot) => snapshot.get('recipientId'));
      if ([...trip.memberIds, ...invitedIds].includes(recipientId)) return null;
      assertMemberCapacity(trip);
      assertCondition(
        invitations.length < MAX_PENDING_INVITATION_COUNT,
        'record-limit',
        `pending invitation count must be <= ${MAX_PENDING_INVITATION_COUNT}`,
        { maxCount: MAX_PENDING_INVITATION_COUNT, pluralNoun: 'unanswered invitations' },
      );
      batch.create(getInvitationReference(firestore, tripId, recipientId), {
        formatVersion: DOCUMENT_FORMAT_VERSION,
        tripId,
        recipientId,
        inviterId: userId,
        tripPreview: createTripPreview(parts),
        createdAt: getNow(),
      });
      enqueueNotification(firestore, batch, {
        kind: 'tripInvitation',
        key: tripId,
        actorId: userId,
        recipientIds: [recipientId],
        target: { tripId },
        subject: trip.title,
      });
      return { type: 'group', sentInvitationCount: (trip.sentInvitationCount ?? 0) + 1 };
    });
  },
});

export const cancelInvitation = defineCallable({
  access: 'tripMember',
  schema: invitationInputSchema,
  rateLimit: RATE_LIMIT,
  async handle({ firestore }, { userId, trip, input: { tripId, recipientId } }) {
    const invitation = await getInvitationReference(firestore, tripId, recipientId).get();
    if (!invitation.exists) return;
    const isAllowed = [trip.ownerId, invitation.get('inviterId')].includes(userId);
    assertCondition(isAllowed, 'owner-only', `user ${userId} did not send this invitation`);
    const notification = { kind: 'tripInvitation', key: tripId };
    await firestore
      .batch()
      .delete(invitation.ref)
      .delete(getNotificationReference(firestore, recipientId, notification))
      .commit();
  },
});

export const acceptInvitation = defineCallable({
  access: 'account',
  schema: tripInputSchema,
  rateLimit: RATE_LIMIT,
  handle(dependencies, { userId, input: { tripId } }) {
    const reference = getInvitationReference(dependencies.firestore, tripId, userId);
    return changeJourney(dependencies, tripId, async (batch, trip) => {
      if (trip.id === tripId && !trip.memberIds.includes(userId)) {
        const inviterId = (await reference.get()).get('inviterId');
        const isValid = inviterId && !(await hasBlockBetween(dependencies, inviterId, userId));
        assertCondition(isValid, 'invitation-unavailable', `user ${userId} is not invited`);
      }
      return addMember(dependencies, batch, trip, userId);
    });
  },
});

export const declineInvitation = defineCallable({
  access: 'account',
  schema: tripInputSchema,
  rateLimit: RATE_LIMIT,
  async handle({ firestore }, { userId, input }) {
    await getInvitationReference(firestore, input.tripId, userId).delete();
  },
});
