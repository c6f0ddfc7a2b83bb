import { FlatList, StyleSheet } from 'react-native';
import { Screen, useContentBottomPadding } from '../../../components/Screen';
import { EmptyState, LoadingState } from '../../../components/States';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/tokens';
import { NotificationRow } from '../components/NotificationRow';
import { useInbox } from '../hooks/useInbox';

function EmptyInbox({ isLoading }) {
  if (isLoading) {
    return <LoadingState offlineMessage="Your notifications appear when you reconnect." />;
  }
  return (
    <EmptyState
      icon="notifications-outline"
      title="You’re all caught up"
      message="Invitations, mentions, polls and news of your posts arrive here."
    />
  );
}

export function InboxScreen({ navigation }) {
  const { groups, newIds, loadNextPage } = useInbox();
  const now = useNow();
  const paddingBottom = useContentBottomPadding();
  return (
    <Screen title="Notifications">
      <FlatList
        data={groups}
        keyExtractor={([latest]) => latest.id}
        windowSize={5}
        onEndReached={loadNextPage}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={<EmptyInbox isLoading={!groups} />}
        renderItem={({ item: notifications }) => (
          <NotificationRow
            notifications={notifications}
            isNew={notifications.some(({ id }) => newIds.has(id))}
            now={now}
            navigation={navigation}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, padding: spacing.md, gap: spacing.sm } });
