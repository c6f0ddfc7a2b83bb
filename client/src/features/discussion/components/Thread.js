import { getThreadId, tripCommentKind } from '@roamfold/domain/discussion';
import { useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { confirmAction } from '../../../components/Dialog';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/tokens';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useThreadComments } from '../hooks/useThreadComments';
import { CommentBubble } from './CommentBubble';
import { ThreadComposer } from './ThreadComposer';

function EarlierCommentsStatus() {
  return (
    <Text variant="meta" color="textMuted" align="center" style={styles.status}>
      {useIsOnline() ? 'Loading earlier comments…' : 'Earlier comments need a connection.'}
    </Text>
  );
}

/** The comments on the item `itemId`, or on the trip without one. */
export function Thread({ trip, itemId, dayId }) {
  const editor = useTripEditor(trip.id);
  const now = useNow();
  const listRef = useRef(null);
  const { comments, firstUnreadComment, hasEarlierComments, loadEarlierComments } =
    useThreadComments(trip.id, getThreadId(itemId));
  const [menuComment, setMenuComment] = useState(null);
  const [editedComment, setEditedComment] = useState(null);

  async function confirmDeletion(comment) {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message: 'It is removed for everyone, and can’t be restored.',
      confirmLabel: 'Delete comment',
      isDestructive: true,
    });
    if (isConfirmed && editor.deleteRecord(tripCommentKind, comment)) setEditedComment(null);
  }

  function endEdit() {
    if (editedComment) setEditedComment(null);
    else listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      {comments.length > 0 || hasEarlierComments ? (
        <FlatList
          ref={listRef}
          inverted
          data={comments}
          windowSize={9}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onEndReached={loadEarlierComments}
          contentContainerStyle={styles.list}
          ListFooterComponent={hasEarlierComments ? <EarlierCommentsStatus /> : null}
          renderItem={({ item: comment }) => (
            <CommentBubble
              trip={trip}
              comment={comment}
              isFirstUnread={comment === firstUnreadComment}
              now={now}
              onOpenMenu={setMenuComment}
            />
          )}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyState}>
          <EmptyState
            icon="chatbubbles-outline"
            title="No comments yet"
            message="Talk it over here. Type @ to notify someone."
          />
        </ScrollView>
      )}
      <ThreadComposer
        trip={trip}
        itemId={itemId}
        dayId={dayId}
        editedComment={editedComment}
        onEditEnd={endEdit}
      />
      <ActionMenu
        isOpen={menuComment !== null}
        title="Your comment"
        onClose={() => setMenuComment(null)}
        actions={[
          { label: 'Edit', icon: 'create-outline', onPress: () => setEditedComment(menuComment) },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(menuComment),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.md },
  status: { padding: spacing.lg },
  emptyState: { flexGrow: 1 },
});
