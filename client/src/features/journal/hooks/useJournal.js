import { journalEntryKind, privateJournalEntryKind } from '@roamfold/domain/journal';
import { mergeJournalPages } from '@roamfold/domain/journalViews';
import { mergeJourneyParts } from '@roamfold/domain/journeys';
import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useSession } from '../../../store/SessionProvider';
import { selectPageBoundary } from '../../../sync/pageBoundary';
import { selectTripDocuments } from '../../../sync/tripView';
import {
  useJourneyParts,
  useOpenParts,
  usePartRecords,
} from '../../journeys/hooks/useJourneyParts';

/** Loads pages until the entries kept from earlier visits are live again. */
function useRetainedEntryRefresh(parts, collectionName, entryLists) {
  const { engine, store } = useSession();
  useEffect(() => {
    for (const { id } of parts) {
      const page = selectTripDocuments(store.getState(), id).pages?.[collectionName];
      if (page?.hasRetainedDocuments) engine.loadNextPage(id, collectionName);
    }
  }, [engine, store, parts, collectionName, entryLists]);
}

function useSources(parts, { collection }) {
  const entryLists = usePartRecords(parts, collection.name);
  useRetainedEntryRefresh(parts, collection.name, entryLists);
  const boundaries = useSelector(
    (state) => parts.map(({ id }) => selectPageBoundary(state, id, collection)),
    shallowEqual,
  );
  return useMemo(
    () =>
      parts.map(({ id }, index) => ({
        tripId: id,
        collectionName: collection.name,
        entries: entryLists[index],
        boundary: boundaries[index],
      })),
    [parts, collection, entryLists, boundaries],
  );
}

/**
 * The shared and private entries of every part of the trip's journey, as far as they are loaded.
 * `rows` are `{ tripId, entry }`, newest first. `boundary` is null once all are loaded; rows older
 * than it may have gaps. `journey` is the merged trip.
 */
export function useJournal(tripId) {
  const { engine } = useSession();
  const parts = useJourneyParts(tripId);
  const hasAllParts = useOpenParts(parts);
  const sharedSources = useSources(parts, journalEntryKind);
  const privateSources = useSources(parts, privateJournalEntryKind);
  const { rows, nextSource } = useMemo(
    () => mergeJournalPages([...sharedSources, ...privateSources]),
    [sharedSources, privateSources],
  );
  const journey = useMemo(() => mergeJourneyParts(parts, new Date())[0], [parts]);
  const loadNextPage = useCallback(() => {
    if (nextSource) engine.loadNextPage(nextSource.tripId, nextSource.collectionName);
  }, [engine, nextSource]);
  const boundary = nextSource?.boundary ?? null;
  return { journey, parts, rows, boundary, isComplete: hasAllParts && !boundary, loadNextPage };
}

/** Keeps loading older pages of `journal` while `shouldLoad` holds. */
export function usePageLoading({ loadNextPage }, shouldLoad = true) {
  useEffect(() => {
    if (shouldLoad) loadNextPage();
  }, [loadNextPage, shouldLoad]);
}

/** Returns `{ entry, isMissing }`, loading older pages until the entry `entryId` is found. */
export function useJournalEntry(tripId, entryId, { shouldLoadPages = true } = {}) {
  const journal = useJournal(tripId);
  const entry = journal.rows.find(
    (row) => row.tripId === tripId && row.entry.id === entryId,
  )?.entry;
  usePageLoading(journal, shouldLoadPages && Boolean(entryId) && !entry);
  return { entry, isMissing: !entry && journal.isComplete };
}
