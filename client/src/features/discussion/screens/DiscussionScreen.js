import { TRIP_THREAD_ID } from '@roamfold/domain/discussion';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/States';
import { spacing } from '../../../styles/tokens';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripRecords } from '../../tripData/hooks/useTrip';
import { Thread } from '../components/Thread';
import { ThreadRow } from '../components/ThreadRow';
import { useThreads } from '../hooks/useThreads';

const getItemTitle = (item) => item?.title ?? 'Deleted item';

function useItemsById(tripId) {
  const days = useTripRecords(tripId, 'days');
  return useMemo(
    () => new Map(days.flatMap(({ items }) => items.map((item) => [item.id, item]))),
    [days],
  );
}

function ItemDiscussion({ trip, itemId }) {
  const item = useItemsById(trip.id).get(itemId);
  return (
    <Screen title={getItemTitle(item)} subtitle={`Comments · ${trip.title}`}>
      <Thread key={itemId} trip={trip} itemId={itemId} dayId={item?.dayId} />
    </Screen>
  );
}

function TripDiscussion({ trip, navigation }) {
  const [tab, setTab] = useState('trip');
  const itemsById = useItemsById(trip.id);
  const paddingBottom = useContentBottomPadding();
  const itemThreads = Object.entries(useThreads(trip.id))
    .filter(([id]) => id !== TRIP_THREAD_ID)
    .map(([id, thread]) => ({ id, ...thread }))
    .sort((first, second) => second.latestAt - first.latestAt);
  const unreadCount = itemThreads.reduce((count, thread) => count + thread.unreadCount, 0);
  const tabs = [
    { value: 'trip', label: 'The trip' },
    { value: 'items', label: unreadCount > 0 ? `Items (${unreadCount} new)` : 'Items' },
  ];

  return (
    <Screen
      title="Discussion"
      subtitle={trip.title}
      headerContent={
        <SegmentedControl label="Topic" options={tabs} value={tab} onChange={setTab} />
      }
    >
      {tab === 'trip' ? (
        <Thread trip={trip} />
      ) : (
        <FlatList
          data={itemThreads}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          renderItem={({ item: thread }) => (
            <ThreadRow
              title={getItemTitle(itemsById.get(thread.id))}
              thread={thread}
              onPress={() => navigation.push('Discussion', { tripId: trip.id, itemId: thread.id })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="chatbubbles-outline"
              title="No comments on items"
              message="Open an idea or an itinerary item and tap Comments."
            />
          }
        />
      )}
    </Screen>
  );
}

function Discussion({ tripId, itemId, navigation }) {
  const trip = useTrip(tripId);
  if (itemId) return <ItemDiscussion trip={trip} itemId={itemId} />;
  return <TripDiscussion trip={trip} navigation={navigation} />;
}

export const DiscussionScreen = createTripScreen('Discussion', Discussion);

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
