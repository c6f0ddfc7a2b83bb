const MAX_POLL_ID_PREFIX_LENGTH = 100;

/** Returns the indexes of the options that the member chose. */
export function getVote(poll, userId) {
  return poll.votes?.[userId] ?? [];
}

/**
 * Returns `{ options: [{ index, text, voterIds, isLeading }], nonVoterIds }`. Tied options all
 * lead. A former member does not count.
 */
export function tallyPoll(poll, memberIds) {
  const voterIdLists = poll.options.map((_text, index) =>
    memberIds.filter((userId) => getVote(poll, userId).includes(index)),
  );
  const leadingCount = Math.max(1, ...voterIdLists.map(({ length }) => length));
  return {
    options: voterIdLists.map((voterIds, index) => ({
      index,
      text: poll.options[index],
      voterIds,
      isLeading: voterIds.length === leadingCount,
    })),
    nonVoterIds: memberIds.filter((userId) => getVote(poll, userId).length === 0),
  };
}

/** The trip's owner can also close or delete a poll, whose author may have left. */
export function canManagePoll(trip, poll, userId) {
  return userId === poll.authorId || userId === trip.ownerId;
}

/** The id of the item that an option becomes, so that two members' taps add it once. */
export function getPollItemId(poll, optionIndex) {
  return `${poll.id.slice(0, MAX_POLL_ID_PREFIX_LENGTH)}-option-${optionIndex}`;
}
