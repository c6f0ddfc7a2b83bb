import { useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useLiveResult } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../store/SessionProvider';
import { ElementList } from '../../posts/components/ElementList';
import { LoadState } from '../../social/components/LoadState';
import { useListHiddenUsersQuery } from '../../social/socialApi';
import { CommentThread, LinkedThread } from '../components/CommentThread';
import { PostComposer } from '../components/PostComposer';
import { useCommentPage } from '../hooks/useCommentPage';

/** Long enough for the sent comment to arrive and for the rows before it to mount. */
const SCROLL_TO_END_DURATION_MS = 1500;

/** A screen of `leadingElements` followed by the post's comments, above the comment box. */
export function CommentedScreen({
  post,
  leadingElements = [],
  linkedThreadId,
  linkedCommentId,
  onScroll,
  ...screenProps
}) {
  const { userId } = useSession();
  const listRef = useRef(null);
  const sentAtRef = useRef(0);
  const [composition, setComposition] = useState(null);
  const { comments, hasEarlier, showEarlier } = useCommentPage(post.id, null);
  // Nothing else tells this device of a block that the other person made.
  const hiddenUsersQuery = useListHiddenUsersQuery(undefined, { refetchOnMountOrArgChange: true });
  const ownLikes = useLiveResult({
    path: `posts/${post.id}/commentLikes`,
    where: [['userId', '==', userId]],
  });
  const hiddenUserIds = hiddenUsersQuery.data?.userIds;
  const context = { post, ownLikes, hiddenUserIds, linkedCommentId, onCompose: setComposition };
  const threads =
    hiddenUserIds && comments?.filter(({ authorId }) => !hiddenUserIds.includes(authorId));

  function listCommentElements() {
    if (!threads) {
      return [
        <LoadState
          key="loading"
          query={hiddenUsersQuery}
          subject="The conversation"
          rowCount={2}
        />,
      ];
    }
    const isLinkedThreadEarlier = hasEarlier && !threads.some(({ id }) => id === linkedThreadId);
    return [
      linkedThreadId && isLinkedThreadEarlier && (
        <LinkedThread key="linked" threadId={linkedThreadId} context={context} />
      ),
      hasEarlier && (
        <Button
          key="earlier"
          label="Show earlier comments"
          variant="secondary"
          isCompact
          onPress={showEarlier}
        />
      ),
      ...threads.map((comment) => (
        <CommentThread key={`comment-${comment.id}`} comment={comment} context={context} />
      )),
      threads.length < comments.length && (
        <Text key="hidden" variant="meta" color="textMuted" align="center">
          Some comments aren’t available.
        </Text>
      ),
      comments.length === 0 && (
        <EmptyState
          key="empty"
          icon="chatbubbles-outline"
          title="No comments yet"
          message="Ask a question, or share what you know."
        />
      ),
    ].filter(Boolean);
  }

  function revealSentComment(_width, contentHeight) {
    if (Date.now() - sentAtRef.current > SCROLL_TO_END_DURATION_MS) return;
    listRef.current.scrollToOffset({ offset: contentHeight, animated: false });
  }

  function finishComposition() {
    setComposition(null);
    if (composition) return;
    sentAtRef.current = Date.now();
    listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <PostComposer
          post={post}
          composition={composition}
          participantIds={threads?.map(({ authorId }) => authorId) ?? []}
          onCancel={() => setComposition(null)}
          onSent={finishComposition}
        />
      }
    >
      <ElementList
        ref={listRef}
        onScroll={onScroll}
        elements={[...leadingElements, ...listCommentElements()]}
        onContentSizeChange={revealSentComment}
      />
    </Screen>
  );
}
