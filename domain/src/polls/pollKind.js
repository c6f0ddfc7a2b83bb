import { dequal } from 'dequal/lite';
import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { IDEAS_DAY_ID } from '../itinerary/index.js';
import { notifyMembers } from '../notifications/index.js';
import { defineRecordKind } from '../records/index.js';
import { createRequiredTextSchema, idSchema } from '../validation/index.js';

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 10;

const pollOptionSchema = createRequiredTextSchema('An option', 80, 'Fill in this option.');

/** `targetDayId` is where the winning option goes. */
const pollSchema = z.object({
  question: createRequiredTextSchema('A question', 160, 'Ask a question.'),
  options: z
    .array(pollOptionSchema)
    .min(MIN_POLL_OPTION_COUNT, `Give at least ${MIN_POLL_OPTION_COUNT} options.`)
    .max(MAX_POLL_OPTION_COUNT, `A poll can have up to ${MAX_POLL_OPTION_COUNT} options.`)
    .refine(
      (options) => new Set(options.map((text) => text.toLowerCase())).size === options.length,
      'Two of the options are the same.',
    ),
  isMultiple: z.boolean().default(false),
  targetDayId: idSchema.default(IDEAS_DAY_ID),
});

/** An option that is left empty is dropped. */
export const pollFormSchema = pollSchema.extend({
  options: z.preprocess((texts) => texts.filter((text) => text.trim()), pollSchema.shape.options),
});

export const pollKind = defineRecordKind({
  name: 'Poll',
  collectionName: 'polls',
  fieldsSchema: pollSchema,
  paging: { field: 'createdAt', size: 6 },
  maxCount: 100,
  pluralNoun: 'polls',
  isAuthorOnly: true,
  getLabel: ({ question }) => `the poll “${question}”`,
  onChange(transaction, { id, before, after }) {
    if (before) return;
    const target = { pollId: id };
    notifyMembers(transaction, { kind: 'tripPoll', key: id, target, excerpt: after.question });
  },
  /** Votes, queued ones included, name options by index, so what was asked never changes. */
  validate(_transaction, after, before) {
    const isUnchanged = (name) => dequal(before[name], after[name]);
    assertCondition(
      !before || ['question', 'options', 'isMultiple'].every(isUnchanged),
      'poll-immutable',
      `question, options and isMultiple of poll ${after.id} are immutable`,
    );
  },
});
