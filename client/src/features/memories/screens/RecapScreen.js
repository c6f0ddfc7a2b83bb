import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { EmptyState, SkeletonList } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { OlderEntriesStatus } from '../../journal/components/OlderEntriesStatus';
import { Timeline } from '../../journal/components/Timeline';
import { useJournal, usePageLoading } from '../../journal/hooks/useJournal';
import { createTripScreen } from '../../tripData/createTripScreen';
import { RecapSummary } from '../components/RecapSummary';

/** The totals need the whole journal, which then reads from the first day to the last. */
function Recap({ tripId, navigation }) {
  const journal = useJournal(tripId);
  const rows = useMemo(() => [...journal.rows].reverse(), [journal.rows]);
  const isLoading = useIsOnline() && !journal.isComplete;
  const paddingBottom = useContentBottomPadding();
  const openRoute = (name, params) => navigation.navigate(name, { tripId, ...params });
  usePageLoading(journal);

  return (
    <Screen
      title="Recap"
      actions={
        <Button
          isCompact
          variant="plain"
          icon="copy-outline"
          label="Go again"
          onPress={() => openRoute('DuplicateTrip')}
        />
      }
    >
      {isLoading ? (
        <SkeletonList rowCount={2} rowHeight={320} />
      ) : (
        <Timeline
          journey={journal.journey}
          rows={rows}
          paddingBottom={paddingBottom}
          ListHeaderComponent={
            <>
              <RecapSummary
                journal={journal}
                onOpenMap={(layer) => openRoute('TripMap', { layer })}
              />
              {!journal.isComplete && <OlderEntriesStatus />}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="book-outline"
              title="It’s not too late"
              message="Add a few photos, and they find their own day and place."
              action={{ label: 'Add a memory', onPress: () => openRoute('JournalComposer') }}
            />
          }
        />
      )}
    </Screen>
  );
}

export const RecapScreen = createTripScreen('Recap', Recap);
