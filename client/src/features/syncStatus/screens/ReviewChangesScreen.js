import { getMutationId } from '@roamfold/domain/mutations';
import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useSession } from '../../../store/SessionProvider';
import { selectRejectedEntries } from '../../../sync/selectors';
import { useConflictNotices } from '../hooks/useConflict';
import { selectOrphanedDraftKeys } from '../orphanedDrafts';
import { ConflictCard, OrphanedDraftCard, RejectedEditCard } from '../reviewCards';

/** Lists all refused edits and orphaned drafts, and the conflicts of the trip that opened it. */
export function ReviewChangesScreen({ route, navigation }) {
  const tripId = route.params?.tripId;
  const { engine } = useSession();
  const rejectedEntries = useSelector(selectRejectedEntries, shallowEqual);
  const draftKeys = useSelector(selectOrphanedDraftKeys, shallowEqual);
  const notices = useConflictNotices(tripId);
  const paddingBottom = useContentBottomPadding();
  useEffect(() => (tripId ? engine.openTrip(tripId) : undefined), [engine, tripId]);

  const cards = [
    ...rejectedEntries.map((entry) => (
      <RejectedEditCard key={getMutationId(entry)} entry={entry} />
    )),
    ...draftKeys.map((key) => <OrphanedDraftCard key={key} draftKey={key} />),
    ...notices.map((notice) => <ConflictCard key={notice.id} tripId={tripId} notice={notice} />),
  ];
  return (
    <Screen title="Review changes">
      <FlatList
        data={cards}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        renderItem={({ item }) => item}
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
