import { useIsFocused } from '@react-navigation/native';
import { getThreadId, tripCommentKind } from '@roamfold/domain/discussion';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { useTripRecords } from '../../tripData/hooks/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useThread } from './useThreads';

const PAGE_SIZE = tripCommentKind.paging.size;

/** The engine ignores a request for a page while its listener is catching up. */
const PAGE_RETRY_INTERVAL_MS = 1000;

/** Moves the user's read marker while the thread is on screen. Returns where it was on opening. */
function useReadMarker(tripId, threadId, { readAt, latestIncomingAt }) {
  const { appState } = useServices();
  const editor = useTripEditor(tripId);
  const isForeground = useSyncExternalStore(appState.subscribe, appState.getIsForeground);
  const shouldMarkRead = useIsFocused() && isForeground && latestIncomingAt > readAt;
  const [initialReadAt] = useState(readAt);
  useEffect(() => {
    if (!shouldMarkRead) return;
    attemptEdit(() => editor.runMutation('markThreadRead', { threadId, readAt: latestIncomingAt }));
  }, [shouldMarkRead, editor, threadId, latestIncomingAt]);
  return initialReadAt;
}

/** Returns a thread's comments, newest first, and widens the trip's window until it holds a page. */
export function useThreadComments(tripId, threadId) {
  const { engine, userId } = useSession();
  const thread = useThread(tripId, threadId);
  const tripComments = useTripRecords(tripId, 'comments');
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const initialReadAt = useReadMarker(tripId, threadId, thread);
  const comments = useMemo(
    () =>
      tripComments
        .filter(({ itemId }) => getThreadId(itemId) === threadId)
        .sort((first, second) => second.postedAt - first.postedAt),
    [tripComments, threadId],
  );

  const shouldLoad =
    useIsOnline() && comments.length < Math.min(thread.commentCount, requestedCount);
  useEffect(() => {
    if (!shouldLoad) return undefined;
    const requestPage = () => engine.loadNextPage(tripId, 'comments');
    const timer = setInterval(requestPage, PAGE_RETRY_INTERVAL_MS);
    requestPage();
    return () => clearInterval(timer);
  }, [shouldLoad, engine, tripId, tripComments.length]);

  const isUnread = ({ authorId, postedAt }) => authorId !== userId && postedAt > initialReadAt;
  return {
    comments,
    firstUnreadComment: comments.findLast(isUnread),
    hasEarlierComments: comments.length < thread.commentCount,
    loadEarlierComments: () => setRequestedCount(comments.length + PAGE_SIZE),
  };
}
