import { assertCondition } from '@roamfold/domain/errors';
import { MAX_JOURNEY_PART_COUNT } from '@roamfold/domain/journeys';
import { packingItemKind, privatePackingItemKind } from '@roamfold/domain/packing';
import { computeCollectionHead, getHeadLocation, pickFields } from '@roamfold/domain/records';
import { addDaysToDate } from '@roamfold/domain/time';
import { createInitialSchedule, legSchema, MAX_TRIP_DAY_COUNT } from '@roamfold/domain/trips';
import { idSchema } from '@roamfold/domain/validation';
import { z } from 'zod/v3';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';
import { changeJourney } from '../trips/changeTrip.js';
import { addActivityEntry, setTripAccess } from '../trips/membership.js';

const INHERITED_FIELD_NAMES = [
  'formatVersion',
  'title',
  'type',
  'styleTags',
  'currencyCode',
  'ownerId',
  'memberIds',
  'memberColorIndexes',
];

/** Copies the members, the packing list and each member's private packing items. */
async function copyContent({ firestore }, batch, { id: tripId, memberIds }, nextTripId) {
  async function copyCollection(getPath, userId) {
    const { docs } = await firestore.collection(getPath({ tripId, userId })).get();
    const target = firestore.collection(getPath({ tripId: nextTripId, userId }));
    docs.forEach((snapshot) => batch.create(target.doc(snapshot.id), snapshot.data()));
    return docs.map((snapshot) => snapshot.data());
  }

  async function copyRecords(kind, userId) {
    const records = await copyCollection(kind.collection.getPath, userId);
    const [collection, id] = getHeadLocation(kind, userId);
    batch.create(firestore.doc(`trips/${nextTripId}/${collection}/${id}`), {
      ...computeCollectionHead(records),
      id,
    });
  }

  await Promise.all([
    copyCollection((scope) => `trips/${scope.tripId}/members`),
    copyRecords(packingItemKind),
    ...memberIds.map((userId) => copyRecords(privatePackingItemKind, userId)),
  ]);
}

async function createNextPart(dependencies, batch, trip, { userId, input: { nextTripId, legs } }) {
  const reference = dependencies.firestore.doc(`trips/${nextTripId}`);
  assertCondition(!(await reference.get()).exists, 'record-exists', `trip ${nextTripId} exists`);
  const link = { journeyId: trip.journeyId ?? trip.id, partIndex: trip.partIndex ?? 0 };
  const version = { updatedAt: dependencies.getNow(), updatedBy: userId };
  batch.create(reference, {
    ...pickFields(trip, INHERITED_FIELD_NAMES),
    ...createInitialSchedule(addDaysToDate(trip.endDate, 1), legs),
    ...version,
    id: nextTripId,
    journeyId: link.journeyId,
    partIndex: link.partIndex + 1,
    inviteCode: null,
    authorId: userId,
    createdAt: version.updatedAt,
  });
  await copyContent(dependencies, batch, trip, nextTripId);
  for (const memberId of trip.memberIds) {
    const access = { tripId: nextTripId, userId: memberId, accessEndReason: null };
    setTripAccess(dependencies, batch, access);
  }
  for (const tripId of [trip.id, nextTripId]) {
    const entry = { tripId, actorId: userId, summary: 'continued the journey' };
    addActivityEntry(dependencies, batch, entry);
  }
  enqueueJob(dependencies.firestore, batch, 'refreshInvitations', { journeyId: link.journeyId });
  return { ...link, ...version };
}

/** Adds a linked trip that starts the day after `tripId`, the journey's last part, ends. */
export const continueJourney = defineCallable({
  access: 'tripMember',
  schema: z.object({
    tripId: idSchema,
    nextTripId: idSchema,
    legs: z.array(legSchema).min(1).max(MAX_TRIP_DAY_COUNT),
  }),
  rateLimit: { name: 'continueJourney', maxCallCount: 60, windowMs: HOUR_MS },
  handle(dependencies, call) {
    const { tripId, nextTripId } = call.input;
    return changeJourney(dependencies, tripId, (batch, trip, parts) => {
      if (trip.id !== tripId || parts.some(({ id }) => id === nextTripId)) return null;
      assertCondition(trip === parts.at(-1), 'journey-continued', `trip ${tripId} has a next part`);
      assertCondition(
        parts.length < MAX_JOURNEY_PART_COUNT,
        'journey-too-long',
        `partCount must be <= ${MAX_JOURNEY_PART_COUNT}`,
      );
      return createNextPart(dependencies, batch, trip, call);
    });
  },
});
