/** Every kind of notification, with its name in Settings. A user can mute each one. */
export const NOTIFICATION_KIND_LABELS = {
  tripInvitation: 'Trip invitations',
  tripJoin: 'New members',
  tripOwnership: 'Becoming a trip’s owner',
  tripMention: 'Mentions in a trip',
  tripPoll: 'New polls',
  tripAssignment: 'Things assigned to you',
  postLike: 'Likes on your posts',
  postComment: 'Comments on your posts',
  commentReply: 'Replies to your comments',
  commentMention: 'Mentions in comments',
  commentLike: 'Likes on your comments',
  follow: 'New followers',
  followRequest: 'Follow requests',
  followApproval: 'Approved requests',
};

/**
 * From a mutation, notifies those of `recipientIds` who are members, by default all, except the
 * author. A recipient is notified once per `key` and trip.
 */
export function notifyMembers(transaction, { key, recipientIds, target, ...notification }) {
  if (!transaction.isAuthoritative || recipientIds?.length === 0) return;
  const { id: tripId, title, memberIds } = transaction.getTrip();
  const memberRecipientIds = (recipientIds ?? memberIds).filter(
    (userId) => userId !== transaction.userId && memberIds.includes(userId),
  );
  if (memberRecipientIds.length === 0) return;
  transaction.enqueueJob('sendNotification', {
    ...notification,
    key: `${tripId}_${key}`,
    actorId: transaction.userId,
    recipientIds: memberRecipientIds,
    target: { tripId, ...target },
    subject: title,
  });
}

/** For the `onChange` of a shared record with an `assigneeId`. */
export function notifyAssignee(transaction, { before, after }, { listName, excerpt }) {
  if (!after?.assigneeId || after.assigneeId === before?.assigneeId) return;
  notifyMembers(transaction, {
    kind: 'tripAssignment',
    key: `${listName}_${after.id}`,
    recipientIds: [after.assigneeId],
    target: { listName },
    excerpt,
  });
}
