import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { resolveFieldChanges } from '../records/index.js';
import { formatDateRange } from '../time/index.js';
import { assertDateRange, createInitialSchedule } from './initialSchedule.js';
import { createMemberDocument, getColorIndex } from './members.js';
import { planDateChange } from './schedule.js';
import { tripKind } from './tripKind.js';
import { legSchema, MAX_TRIP_DAY_COUNT, tripFieldsSchema } from './tripSchemas.js';

const createTrip = {
  isUndoable: false,
  schema: tripFieldsSchema.omit({ endDate: true }).extend({
    type: z.enum(['solo', 'group']),
    legs: z.array(legSchema).min(1).max(MAX_TRIP_DAY_COUNT),
  }),
  apply(transaction, { startDate, legs, ...fields }) {
    const { tripId, userId, now } = transaction;
    assertCondition(!transaction.getTrip(), 'record-exists', `trip ${tripId} already exists`);
    transaction.insertRecord(tripKind, {
      ...fields,
      ...createInitialSchedule(startDate, legs),
      id: tripId,
      ownerId: userId,
      memberIds: [userId],
      memberColorIndexes: { [userId]: getColorIndex(userId) },
      inviteCode: null,
    });
    const member = createMemberDocument({ tripId, userId, role: 'owner', joinedAt: now });
    transaction.documents.set('members', userId, member);
    return 'created the trip';
  },
};

const updateTrip = {
  schema: z.object({
    changes: tripFieldsSchema.partial(),
    base: z.record(z.unknown()),
    shouldKeepItemDates: z.boolean().default(false),
  }),
  apply(transaction, { changes, base, shouldKeepItemDates }) {
    const trip = transaction.getTrip();
    const fields = resolveFieldChanges(transaction, {
      kind: tripKind,
      record: trip,
      changes,
      base,
    });
    const { startDate, endDate } = { ...trip, ...fields };
    if (startDate === trip.startDate && endDate === trip.endDate) {
      transaction.updateRecord(tripKind, trip, fields);
      return fields.title ? `renamed the trip to “${fields.title}”` : 'edited the trip details';
    }
    assertDateRange({ startDate, endDate });
    const dateChange = { startDate, endDate, shouldKeepItemDates };
    const schedule = planDateChange(trip, dateChange, transaction.createId);
    transaction.updateRecord(tripKind, trip, { ...fields, ...schedule });
    return `changed the dates to ${formatDateRange(startDate, endDate)}`;
  },
};

export const tripMutations = { createTrip, updateTrip };
