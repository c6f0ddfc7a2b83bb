import { HISTORY_RETENTION_DAY_COUNT } from '@roamfold/domain/records';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripRecords } from '../../tripData/hooks/useTrip';
import { ActivityRow } from '../components/ActivityRow';
import { usePreviousVisitTime } from '../hooks/useTripVisit';

const RETENTION_TEXT = `Activity is kept for ${HISTORY_RETENTION_DAY_COUNT} days.`;

function Activity({ tripId }) {
  const { engine } = useSession();
  const trip = useTrip(tripId);
  const entries = useTripRecords(tripId, 'activityEntries');
  const sortedEntries = useMemo(
    () => [...entries].sort((first, second) => second.createdAt - first.createdAt),
    [entries],
  );
  const previousVisitTime = usePreviousVisitTime(tripId);
  const now = useNow();
  const isOnline = useIsOnline();
  const paddingBottom = useContentBottomPadding();

  return (
    <Screen title="Activity" subtitle={trip.title}>
      <FlatList
        data={sortedEntries}
        windowSize={7}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        onEndReached={() => engine.loadNextPage(tripId, 'activityEntries')}
        renderItem={({ item }) => (
          <ActivityRow trip={trip} entry={item} previousVisitTime={previousVisitTime} now={now} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title="No recent changes"
            message="Changes to this trip appear here, and can be undone."
          />
        }
        ListFooterComponent={
          <Text variant="meta" color="textMuted" align="center" style={styles.footer}>
            {isOnline ? RETENTION_TEXT : 'Older activity needs a connection.'}
          </Text>
        }
      />
    </Screen>
  );
}

export const ActivityScreen = createTripScreen('Activity', Activity);

const styles = StyleSheet.create({ list: { flexGrow: 1 }, footer: { padding: spacing.xl } });
