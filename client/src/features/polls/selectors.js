import { getVote } from '@roamfold/domain/polls';
import { selectTripDocuments } from '../../sync/tripView';

export function selectUnansweredPollCount(state, { trip, userId }) {
  const polls = Object.values(selectTripDocuments(state, trip.id).polls ?? {});
  return polls.filter((poll) => !poll.isClosed && getVote(poll, userId).length === 0).length;
}
