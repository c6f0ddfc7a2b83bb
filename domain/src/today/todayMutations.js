import { z } from 'zod/v3';
import { itineraryItemKind } from '../itinerary/index.js';
import { idSchema } from '../validation/index.js';

/** Carries the desired state, so two members who tick the same item do not cancel each other. */
const setItemDone = {
  schema: z.object({ id: idSchema, dayId: idSchema, isDone: z.boolean() }),
  apply(transaction, { isDone, ...locator }) {
    const item = transaction.getRecord(itineraryItemKind, locator);
    transaction.updateRecord(itineraryItemKind, item, { isDone });
    return `marked ${itineraryItemKind.getLabel(item)} as ${isDone ? 'done' : 'not done'}`;
  },
};

export const todayMutations = { setItemDone };
