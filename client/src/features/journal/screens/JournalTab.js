import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/tokens';
import { selectQueueSummary } from '../../../sync/selectors';
import { UnsentPhotosBanner } from '../../media/components/UnsentPhotosBanner';
import { StillPublicBanner } from '../../publishing/components/StillPublicBanner';
import { ALL_AUTHORS, AuthorFilter } from '../components/AuthorFilter';
import { DraftList } from '../components/DraftList';
import { OlderEntriesStatus } from '../components/OlderEntriesStatus';
import { Timeline } from '../components/Timeline';
import { useJournal, usePageLoading } from '../hooks/useJournal';

/** Rows beyond the page boundary wait for their neighbours, unless those cannot be loaded. */
function useVisibleRows(tripId, { rows, boundary }, authorId) {
  const isOnline = useIsOnline();
  const { recordStatuses } = useSelector((state) => selectQueueSummary(state, tripId));
  return useMemo(() => {
    const isReady = ({ id, takenAt }) =>
      !boundary || takenAt >= boundary || !isOnline || recordStatuses.has(id);
    return rows.filter(
      ({ entry }) => isReady(entry) && [ALL_AUTHORS, entry.authorId].includes(authorId),
    );
  }, [rows, boundary, authorId, isOnline, recordStatuses]);
}

function NoEntriesState({ isFiltered }) {
  return (
    <EmptyState
      icon="book-outline"
      title={isFiltered ? 'No entries yet' : 'Start your journal'}
      message={
        isFiltered
          ? 'Choose Everyone to read the rest of the journal.'
          : 'A few lines, some photos and a place. Write anywhere: it’s sent when you have signal.'
      }
    />
  );
}

export function JournalTab({ tripId }) {
  const navigation = useNavigation();
  const journal = useJournal(tripId);
  const [authorId, setAuthorId] = useState(ALL_AUTHORS);
  const rows = useVisibleRows(tripId, journal, authorId);
  // Under a filter a page may add no row, so loading goes on until the list has grown.
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);
  usePageLoading(journal, rows.length === 0 || rows.length === rowCountAtEnd);

  return (
    <>
      <StillPublicBanner tripId={tripId} />
      <Timeline
        journey={journal.journey}
        rows={rows}
        onEndReached={() => setRowCountAtEnd(rows.length)}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <>
            <AuthorFilter journal={journal} value={authorId} onChange={setAuthorId} />
            <UnsentPhotosBanner style={styles.banner} />
            <DraftList parts={journal.parts} />
          </>
        }
        ListEmptyComponent={
          journal.isComplete ? <NoEntriesState isFiltered={authorId !== ALL_AUTHORS} /> : null
        }
        ListFooterComponent={journal.isComplete ? null : <OlderEntriesStatus />}
      />
      <ScreenFooter>
        <Row>
          <Button
            variant="secondary"
            icon="map-outline"
            label="Map"
            accessibilityLabel="Journal map"
            onPress={() => navigation.navigate('TripMap', { tripId, layer: 'journal' })}
          />
          <Button
            icon="create-outline"
            label="New entry"
            onPress={() => navigation.navigate('JournalComposer', { tripId })}
            style={styles.mainAction}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  mainAction: { flex: 1 },
});
