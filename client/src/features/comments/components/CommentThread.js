import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { createStyles } from '../../../styles/theme';
import { useCommentPage } from '../hooks/useCommentPage';
import { CommentRow } from './CommentRow';

const INITIAL_REPLY_COUNT = 3;

function Replies({ parentId, context }) {
  const styles = useStyles();
  const page = useCommentPage(context.post.id, parentId, INITIAL_REPLY_COUNT);
  return (
    <View style={styles.replies}>
      {page.hasEarlier && (
        <Button label="Show earlier replies" variant="plain" isCompact onPress={page.showEarlier} />
      )}
      {page.comments
        ?.filter(({ authorId }) => !context.hiddenUserIds.includes(authorId))
        .map((reply) => (
          <CommentRow key={reply.id} comment={reply} context={context} />
        ))}
    </View>
  );
}

/** `context` is `{ post, ownLikes, hiddenUserIds, linkedCommentId, onCompose }`. */
export function CommentThread({ comment, context }) {
  return (
    <View>
      <CommentRow comment={comment} context={context} />
      {comment.replyCount > 0 && <Replies parentId={comment.id} context={context} />}
    </View>
  );
}

/** The thread that a notification opens, when it is older than the loaded page. */
export function LinkedThread({ threadId, context }) {
  const { data: comment } = useLiveDocument(`posts/${context.post.id}/postComments/${threadId}`);
  if (!comment || context.hiddenUserIds.includes(comment.authorId)) return null;
  return <CommentThread comment={comment} context={context} />;
}

const useStyles = createStyles(({ spacing }) => ({ replies: { marginLeft: spacing.xxxl } }));
