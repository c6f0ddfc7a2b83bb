import { z } from 'zod/v3';
import { itineraryItemKind } from '../itinerary/index.js';
import { createOptionalTextSchema, idSchema } from '../validation/index.js';

export const MAX_ANSWER_REASON_LENGTH = 140;

/** `weight` is what one answer adds to an item's support. */
export const ANSWER_CHOICES = {
  must: { label: 'Must do', weight: 2 },
  happy: { label: 'Happy to', weight: 1 },
  skip: { label: 'Skip', weight: -1 },
};

/**
 * The only writer of an item's `answers`, and only of the caller's own. A null `choice` withdraws
 * it. Undo would write back the whole map, other members' answers included, so there is none.
 */
const setItemAnswer = {
  isUndoable: false,
  schema: z.object({
    id: idSchema,
    dayId: idSchema,
    choice: z.enum(Object.keys(ANSWER_CHOICES)).nullable(),
    reason: createOptionalTextSchema('A reason', MAX_ANSWER_REASON_LENGTH),
  }),
  apply(transaction, { choice, reason, ...locator }) {
    const item = transaction.getRecord(itineraryItemKind, locator);
    const answers = { ...item.answers };
    if (choice) answers[transaction.userId] = { choice, ...(reason && { reason }) };
    else delete answers[transaction.userId];
    transaction.updateRecord(itineraryItemKind, item, { answers });
    const itemLabel = itineraryItemKind.getLabel(item);
    return choice
      ? `answered “${ANSWER_CHOICES[choice].label}” on ${itemLabel}`
      : `withdrew an answer on ${itemLabel}`;
  },
};

export const answerMutations = { setItemAnswer };
