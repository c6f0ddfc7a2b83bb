import {
  createCalendar,
  createExpensesCsv,
  createFileName,
  createGpx,
  createPrintableHtml,
  prepareTripExport,
} from '@roamfold/domain/formats';
import { formatCount } from '@roamfold/domain/text';
import { showNotice } from '../../../components/Notice';
import { useProfiles } from '../../../hooks/useProfiles';
import { getPrintableImageUri, saveFile, savePdf } from '../../../services/files';
import { useSession } from '../../../store/SessionProvider';
import { useJournal, usePageLoading } from '../../journal/hooks/useJournal';
import { useOpenParts, usePartRecords } from '../../journeys/hooks/useJourneyParts';

const MAX_PRINTED_PHOTO_COUNT = 300;

/** Returns one function per export of the trip's whole journey, and whether each can run yet. */
export function useTripExports(tripId, { shouldIncludeCodes, shouldIncludeJournal }) {
  const { media } = useSession();
  const journal = useJournal(tripId);
  const { parts } = journal;
  usePageLoading(journal, shouldIncludeJournal);
  const isReady = useOpenParts(parts);
  const dayLists = usePartRecords(parts, 'days');
  const bookingLists = usePartRecords(parts, 'bookings');
  const expenseLists = usePartRecords(parts, 'expenses');
  const profiles = useProfiles([
    ...new Set(parts.flatMap(({ memberColorIndexes }) => Object.keys(memberColorIndexes))),
  ]);
  const namesByUserId = Object.fromEntries(
    profiles.map(({ id, displayName }) => [id, displayName]),
  );

  function getContent() {
    const entries = journal.rows
      .map(({ entry }) => entry)
      .filter(({ visibility }) => shouldIncludeJournal && visibility !== 'private');
    const partContents = parts.map((trip, index) => ({
      trip,
      days: dayLists[index],
      bookings: bookingLists[index],
      expenses: expenseLists[index],
    }));
    return prepareTripExport(partContents, entries, { shouldIncludeCodes });
  }

  function saveText(extension, mimeType, createText) {
    const content = getContent();
    const bytes = new TextEncoder().encode(createText(content));
    return saveFile(createFileName(content.title, extension), mimeType, (appendBytes) =>
      appendBytes(bytes),
    );
  }

  async function exportPdf() {
    const content = getContent();
    const photoKeys = content.entries.flatMap((entry) => entry.photoKeys);
    const loadPhoto = async (key) => [
      key,
      await getPrintableImageUri(await media.getPhotoUri(key, { variant: 'thumbnail' })),
    ];
    const results = await Promise.allSettled(
      photoKeys.slice(0, MAX_PRINTED_PHOTO_COUNT).map(loadPhoto),
    );
    const photoUris = new Map(results.map(({ value }) => value).filter(Boolean));
    const html = createPrintableHtml(content, photoUris, namesByUserId);
    await savePdf(createFileName(content.title, 'pdf'), html);
    const missingCount = photoKeys.length - photoUris.size;
    if (missingCount === 0) return;
    showNotice({
      message: `${formatCount(missingCount, 'photo')} left out. A PDF holds up to ${MAX_PRINTED_PHOTO_COUNT}, and they need a connection.`,
    });
  }

  return {
    isReady,
    isPdfReady: isReady && (!shouldIncludeJournal || journal.isComplete),
    exportPdf,
    exportCalendar: () => saveText('ics', 'text/calendar', createCalendar),
    exportGpx: () => saveText('gpx', 'application/gpx+xml', createGpx),
    exportExpenses: () =>
      saveText('csv', 'text/csv', (content) => createExpensesCsv(content, namesByUserId)),
  };
}
