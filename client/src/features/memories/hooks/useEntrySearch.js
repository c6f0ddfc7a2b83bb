import { createExcerpt, matchesWords } from '@roamfold/domain/journal';
import { useMemo } from 'react';
import { useSession } from '../../../store/SessionProvider';
import { selectTripDocuments } from '../../../sync/tripView';
import { useSearchJournalQuery } from '../memoriesApi';

/** Searches the trips that are in memory: the ongoing and next ones, and those with unsent edits. */
function searchLoadedEntries(state, userId, queryWords) {
  return Object.keys(state.sync.caches)
    .flatMap((tripId) => {
      const { journalEntries, privateJournalEntries } = selectTripDocuments(state, tripId);
      return Object.values({ ...journalEntries, ...privateJournalEntries })
        .filter(({ authorId }) => authorId === userId)
        .filter(({ text, placeName }) => matchesWords(`${text} ${placeName ?? ''}`, queryWords))
        .map(({ id, takenAt, placeName, photoKeys, text }) => ({
          tripId,
          entryId: id,
          takenAt,
          placeName,
          photoKey: photoKeys[0],
          excerpt: createExcerpt(text, queryWords),
        }));
    })
    .sort((first, second) => second.takenAt.localeCompare(first.takenAt));
}

/** Finds the user's own entries on the server, or on the device when that fails. */
export function useEntrySearch(query, queryWords) {
  const { store, userId } = useSession();
  const hasQuery = queryWords.length > 0;
  const { currentData, error, isFetching, refetch } = useSearchJournalQuery(query, {
    skip: !hasQuery,
  });
  const hasFailed = hasQuery && Boolean(error) && !isFetching;
  const entries = useMemo(
    () =>
      hasFailed
        ? searchLoadedEntries(store.getState(), userId, queryWords)
        : (currentData?.entries ?? []),
    [hasFailed, store, userId, queryWords, currentData],
  );
  return { entries, isPartial: currentData?.isPartial, isFetching, hasFailed, refetch };
}
