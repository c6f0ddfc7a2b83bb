import { useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripRecords } from '../../tripData/hooks/useTrip';
import { PollCard } from '../components/PollCard';
import { PollFormSheet } from '../components/PollFormSheet';

/** Lists the newest polls first, below the one that a notification opened (`pollId`). */
function Polls({ tripId, pollId }) {
  const { engine } = useSession();
  const trip = useTrip(tripId);
  const polls = useTripRecords(tripId, 'polls');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const sortedPolls = useMemo(() => {
    const getSortKey = ({ id, createdAt }) => (id === pollId ? Infinity : createdAt);
    return [...polls].sort((first, second) => getSortKey(second) - getSortKey(first));
  }, [polls, pollId]);

  useEffect(() => {
    if (pollId && !polls.some(({ id }) => id === pollId)) engine.loadNextPage(tripId, 'polls');
  }, [engine, tripId, polls, pollId]);

  return (
    <Screen
      title="Polls"
      subtitle={trip.title}
      footer={<Button icon="add" label="New poll" onPress={() => setIsFormOpen(true)} />}
    >
      <FlatList
        data={sortedPolls}
        windowSize={5}
        initialNumToRender={4}
        onEndReached={() => engine.loadNextPage(tripId, 'polls')}
        contentContainerStyle={styles.list}
        renderItem={({ item: poll }) => <PollCard trip={trip} poll={poll} />}
        ListEmptyComponent={
          <EmptyState
            icon="stats-chart-outline"
            title="Can’t decide? Ask the group"
            message="Everyone votes, and the winner goes into the plan in one tap."
          />
        }
      />
      {isFormOpen && <PollFormSheet trip={trip} onClose={() => setIsFormOpen(false)} />}
    </Screen>
  );
}

export const PollsScreen = createTripScreen('Polls', Polls);

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
});
