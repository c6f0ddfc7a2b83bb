import { z } from 'zod/v3';
import { resolveFieldChanges } from '../records/index.js';
import { formatDateRange } from '../time/index.js';
import {
  createScheduleFields,
  legSchema,
  MAX_TRIP_DAY_COUNT,
  sumDayCounts,
  tripKind,
} from '../trips/index.js';
import { IDEAS_DAY_ID } from '../itinerary/index.js';
import { calendarDateSchema, idSchema } from '../validation/index.js';

const isUnique = (ids) => new Set(ids).size === ids.length;

const scheduleSchema = z
  .object({
    startDate: calendarDateSchema,
    legs: z
      .array(legSchema.extend({ id: idSchema }))
      .min(1)
      .max(MAX_TRIP_DAY_COUNT),
    dayIds: z
      .array(idSchema)
      .max(MAX_TRIP_DAY_COUNT, `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`),
  })
  .refine(
    ({ legs, dayIds }) =>
      sumDayCounts(legs) === dayIds.length &&
      isUnique([...dayIds, IDEAS_DAY_ID]) &&
      isUnique(legs.map(({ id }) => id)),
    'The stops and days of this route don’t match.',
  );

/** Replaces the whole schedule. Items follow their day's id, so none has to be rewritten. */
const replanTrip = {
  schema: z.object({ changes: scheduleSchema, base: z.record(z.unknown()) }),
  apply(transaction, { changes, base }) {
    const trip = transaction.getTrip();
    const fields = resolveFieldChanges(transaction, {
      kind: tripKind,
      record: trip,
      changes,
      base,
      createRestoreMutation: (_trip, args) => ({ name: 'replanTrip', args }),
    });
    const schedule = createScheduleFields(changes);
    if (fields.legs) transaction.updateRecord(tripKind, trip, schedule);
    return `replanned the route for ${formatDateRange(schedule.startDate, schedule.endDate)}`;
  },
};

/** Follows a change to an earlier part, and is undone with that change, never alone. */
const shiftJourneyPart = {
  isUndoable: false,
  schema: z.object({ startDate: calendarDateSchema }),
  apply(transaction, { startDate }) {
    const trip = transaction.getTrip();
    const schedule = createScheduleFields({ ...trip, startDate });
    transaction.updateRecord(tripKind, trip, schedule);
    return `changed an earlier part, which moved this one to ${formatDateRange(startDate, schedule.endDate)}`;
  },
};

export const journeyMutations = { replanTrip, shiftJourneyPart };
