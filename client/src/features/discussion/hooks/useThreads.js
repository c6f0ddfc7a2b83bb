import { createSelector } from '@reduxjs/toolkit';
import { summarizeThreads } from '@roamfold/domain/discussion';
import { shallowEqual, useSelector } from 'react-redux';
import { useSession } from '../../../store/SessionProvider';
import { selectTripDocuments } from '../../../sync/tripView';

const EMPTY_THREAD = { commentCount: 0, unreadCount: 0, readAt: 0, latestIncomingAt: 0 };

const selectThreads = createSelector(
  [
    (state, tripId) => selectTripDocuments(state, tripId).comments,
    (state, tripId) => selectTripDocuments(state, tripId).commentThreads,
    (state, tripId) => selectTripDocuments(state, tripId).readMarkers,
    (_state, _tripId, userId) => userId,
  ],
  (comments, commentThreads, readMarkers, userId) =>
    summarizeThreads({ comments, commentThreads, readMarkers }, userId),
);

export function selectUnreadCommentCount(state, { trip, userId }) {
  const threads = Object.values(selectThreads(state, trip.id, userId));
  return threads.reduce((count, { unreadCount }) => count + unreadCount, 0);
}

/** Returns the result of `summarizeThreads` for the user. */
export function useThreads(tripId) {
  const { userId } = useSession();
  return useSelector((state) => selectThreads(state, tripId, userId));
}

export function useThread(tripId, threadId) {
  const { userId } = useSession();
  return useSelector(
    (state) => selectThreads(state, tripId, userId)[threadId] ?? EMPTY_THREAD,
    shallowEqual,
  );
}
