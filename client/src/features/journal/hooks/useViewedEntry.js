import { journalEntryKind, privateJournalEntryKind } from '@roamfold/domain/journal';
import { useSelector } from 'react-redux';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useSession } from '../../../store/SessionProvider';
import { selectQueueSummary } from '../../../sync/selectors';
import { useJournalEntry } from './useJournal';

/**
 * `useJournalEntry` for reading. An entry that is not on the device is listened to by its id, which
 * spares loading every newer one. Only a queued edit of it needs the pages, to be replayed on them.
 */
export function useViewedEntry(tripId, entryId) {
  const { userId } = useSession();
  const shouldLoadPages = useSelector((state) =>
    selectQueueSummary(state, tripId).recordStatuses.has(entryId),
  );
  const loaded = useJournalEntry(tripId, entryId, { shouldLoadPages });
  const shouldListen = !loaded.entry && !loaded.isMissing && !shouldLoadPages;
  const getPath = ({ collection }) =>
    shouldListen ? `${collection.getPath({ tripId, userId })}/${entryId}` : null;
  const documents = [
    useLiveDocument(getPath(journalEntryKind)),
    useLiveDocument(getPath(privateJournalEntryKind)),
  ];
  if (!shouldListen) return loaded;
  return {
    entry: documents.find(({ data }) => data)?.data,
    isMissing: documents.every(({ data, error }) => data === null || Boolean(error)),
  };
}
