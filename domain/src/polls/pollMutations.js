import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { itineraryItemKind, itineraryMutations } from '../itinerary/index.js';
import { idSchema } from '../validation/index.js';
import { MAX_POLL_OPTION_COUNT, pollKind } from './pollKind.js';
import { canManagePoll, getPollItemId, tallyPoll } from './tally.js';

const optionIndexSchema = z.number().int().nonnegative();

function getManagedPoll(transaction, id) {
  const { userId } = transaction;
  const trip = transaction.getTrip();
  const poll = transaction.getRecord(pollKind, { id });
  assertCondition(
    canManagePoll(trip, poll, userId),
    'author-only',
    `user ${userId} neither wrote poll ${id} nor owns its trip`,
  );
  return poll;
}

/** Replaces the caller's own vote. Undo would write back every member's, so there is none. */
const setPollVote = {
  isUndoable: false,
  schema: z.object({
    id: idSchema,
    optionIndexes: z.array(optionIndexSchema).max(MAX_POLL_OPTION_COUNT),
  }),
  apply(transaction, { id, optionIndexes }) {
    const poll = transaction.getRecord(pollKind, { id });
    assertCondition(!poll.isClosed, 'poll-closed', `poll ${id} is closed`);
    assertCondition(
      optionIndexes.every((index) => index < poll.options.length) &&
        (poll.isMultiple || optionIndexes.length <= 1),
      'poll-vote-invalid',
      `optionIndexes [${optionIndexes}] do not fit poll ${id}`,
    );
    const votes = { ...poll.votes, [transaction.userId]: [...new Set(optionIndexes)].sort() };
    transaction.updateRecord(pollKind, poll, { votes });
    return `${optionIndexes.length > 0 ? 'voted' : 'withdrew a vote'} in ${pollKind.getLabel(poll)}`;
  },
};

const setPollClosed = {
  isUndoable: false,
  schema: z.object({ id: idSchema, isClosed: z.boolean() }),
  apply(transaction, { id, isClosed }) {
    const poll = getManagedPoll(transaction, id);
    transaction.updateRecord(pollKind, poll, { isClosed });
    return `${isClosed ? 'closed' : 'reopened'} ${pollKind.getLabel(poll)}`;
  },
};

const deletePoll = {
  schema: z.object({ id: idSchema }),
  apply(transaction, { id }) {
    if (!transaction.findRecord(pollKind, { id })) return 'deleted a poll';
    const poll = getManagedPoll(transaction, id);
    transaction.deleteRecord(pollKind, poll);
    return `deleted ${pollKind.getLabel(poll)}`;
  },
};

const addPollWinner = {
  schema: z.object({ id: idSchema, optionIndex: optionIndexSchema }),
  apply(transaction, { id, optionIndex }) {
    const poll = transaction.getRecord(pollKind, { id });
    const option = tallyPoll(poll, transaction.getTrip().memberIds).options[optionIndex];
    assertCondition(
      poll.isClosed && option?.isLeading,
      'poll-option-not-winning',
      `option ${optionIndex} has not won poll ${id}`,
    );
    const locator = { id: getPollItemId(poll, optionIndex), dayId: poll.targetDayId };
    if (transaction.findRecord(itineraryItemKind, locator)) return `added “${option.text}”`;
    const fields = itineraryItemKind.fieldsSchema.parse({
      title: option.text,
      note: `Chosen in ${pollKind.getLabel(poll)}`,
    });
    return itineraryMutations.createItineraryItem.apply(transaction, { ...locator, fields });
  },
};

export const pollMutations = { setPollVote, setPollClosed, deletePoll, addPollWinner };
