import { z } from 'zod/v3';
import { itineraryItemKind } from '../itinerary/index.js';
import { commentTextSchema, listMentionedUserIds } from '../mentions/index.js';
import { notifyMembers } from '../notifications/index.js';
import { defineRecordKind } from '../records/index.js';
import { idSchema } from '../validation/index.js';
import { getThreadId, updateThreadEntry } from './threads.js';

function updateThreadCount(transaction, { before, after }) {
  const threadId = getThreadId((after ?? before).itemId);
  updateThreadEntry(transaction, 'commentThreads', threadId, (thread) => {
    const commentCount = (thread?.commentCount ?? 0) + (after ? 1 : -1);
    if (after) return { commentCount, latestAt: after.postedAt, latestAuthorId: after.authorId };
    return commentCount > 0 ? { ...thread, commentCount } : null;
  });
}

function notifyMentionedMembers(transaction, { id, itemId, text }) {
  notifyMembers(transaction, {
    kind: 'tripMention',
    key: id,
    recipientIds: listMentionedUserIds(text),
    target: itemId && { itemId },
    excerpt: text,
  });
}

/** Not undoable, because any member could then restore what its author deleted. */
export const tripCommentKind = defineRecordKind({
  name: 'TripComment',
  collectionName: 'comments',
  fieldsSchema: z.object({ text: commentTextSchema }),
  paging: { field: 'postedAt', size: 15 },
  maxCount: 3000,
  pluralNoun: 'comments',
  isAuthorOnly: true,
  isUndoable: false,
  getLabel: () => 'a comment',
  onChange(transaction, change) {
    if (!change.before || !change.after) updateThreadCount(transaction, change);
    if (change.after) notifyMentionedMembers(transaction, change.after);
  },
});

/**
 * Without `itemId` the comment is on the trip. `postedAt` is when it reached the server, so one
 * written offline arrives as the newest and is unread. A thread outlives its item.
 */
const createTripComment = {
  schema: z.object({
    id: idSchema,
    itemId: idSchema.nullable().default(null),
    dayId: idSchema.optional(),
    fields: tripCommentKind.fieldsSchema,
  }),
  apply(transaction, { id, itemId, dayId, fields }) {
    transaction.assertRecordAbsent(tripCommentKind, id);
    transaction.insertRecord(tripCommentKind, { ...fields, id, itemId, postedAt: transaction.now });
    if (!itemId) return 'commented on the trip';
    const item = transaction.findRecord(itineraryItemKind, { id: itemId, dayId });
    return `commented on ${item ? itineraryItemKind.getLabel(item) : 'a deleted item'}`;
  },
};

const markThreadRead = {
  schema: z.object({ threadId: idSchema, readAt: z.number().finite() }),
  apply(transaction, { threadId, readAt }) {
    updateThreadEntry(transaction, 'readMarkers', threadId, (previousReadAt = 0) =>
      Math.max(previousReadAt, readAt),
    );
    return 'read a discussion';
  },
};

export const discussionMutations = { createTripComment, markThreadRead };
