import { getMutationId } from '@roamfold/domain/mutations';
import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Screen, useContentBottomPadding } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useSession } from '../../store/SessionProvider';
import { selectRejectedEntries } from '../../sync/selectors';
import { ConflictCard, RejectedEditCard } from './reviewCards';
import { useConflictNotices } from './useConflict';

/** Lists the refused edits of every trip, and the conflicts of the trip that it was opened from. */
export function ReviewChangesScreen({ route, navigation }) {
  const tripId = route.params?.tripId;
  const { engine } = useSession();
  const rejectedEntries = useSelector(selectRejectedEntries, shallowEqual);
  const notices = useConflictNotices(tripId);
  const paddingBottom = useContentBottomPadding();
  useEffect(() => (tripId ? engine.openTrip(tripId) : undefined), [engine, tripId]);

  return (
    <Screen title="Review changes">
      <FlatList
        data={[...rejectedEntries, ...notices]}
        keyExtractor={(item) => (item.rejection ? getMutationId(item) : item.id)}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        renderItem={({ item }) =>
          item.rejection ? (
            <RejectedEditCard entry={item} />
          ) : (
            <ConflictCard tripId={tripId} notice={item} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="Nothing to review"
            message="A change that can’t be saved waits here until you retry or discard it."
            action={{ label: 'Done', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
