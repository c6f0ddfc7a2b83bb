import { TitledSection } from '../../../components/TitledSection';
import { useListAnniversaryEntriesQuery } from '../memoriesApi';
import { AnniversaryRow, EntryRow } from './linkedRows';

const MAX_ENTRY_COUNT = 5;

/** Trips come from the device. Entries need a connection, and are left out without one. */
export function OnThisDay({ anniversaries, trips, today }) {
  const entries = useListAnniversaryEntriesQuery(today).currentData?.entries ?? [];
  if (anniversaries.length + entries.length === 0) return null;
  return (
    <TitledSection title="On this day">
      {anniversaries.map((anniversary) => (
        <AnniversaryRow key={anniversary.trip.id + anniversary.date} anniversary={anniversary} />
      ))}
      {entries.slice(0, MAX_ENTRY_COUNT).map((result) => (
        <EntryRow key={result.tripId + result.entryId} result={result} trips={trips} />
      ))}
    </TitledSection>
  );
}
