import { decodeMentions, listMentionedUserIds } from '@roamfold/domain/mentions';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { CommentComposer } from '../../../components/comments/CommentComposer';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useProfiles } from '../../../hooks/useProfiles';
import { useServices } from '../../../hooks/useServices';
import { createId } from '../../../services/ids';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';

/** Sending the same text again after a failure reuses its id, so it cannot appear twice. */
function useCommentSender(postLocator) {
  const { backend } = useServices();
  const attemptRef = useRef(null);
  return async function sendComment(text, { mode, comment }) {
    if (mode === 'edit') {
      await backend.call('editPostComment', { ...postLocator, commentId: comment.id, text });
      return;
    }
    const parentId = comment?.parentId ?? comment?.id ?? null;
    const isRetry = attemptRef.current?.text === text && attemptRef.current.parentId === parentId;
    if (!isRetry) attemptRef.current = { ...postLocator, commentId: createId(), parentId, text };
    await backend.call('addPostComment', attemptRef.current);
    attemptRef.current = null;
  };
}

/** `composition` is null for a new comment, or `{ mode: "reply" | "edit", comment }`. */
export function PostComposer({ post, composition, participantIds, onCancel, onSent }) {
  const { userId } = useSession();
  const sendComment = useCommentSender({ postId: post.id, postAuthorId: post.authorId });
  const { mode = 'new', comment } = composition ?? {};
  const commentUserIds = comment ? [comment.authorId, ...listMentionedUserIds(comment.text)] : [];
  const profiles = useProfiles([...new Set([post.authorId, ...commentUserIds, ...participantIds])]);
  const findProfile = (profileId) => profiles.find(({ id }) => id === profileId);
  const getHandle = (profileId) => findProfile(profileId).handle ?? '';

  function getInitialText() {
    if (mode === 'edit') return decodeMentions(comment.text, getHandle);
    // Replies have one level, so an answer to a reply names whom it answers.
    return comment?.parentId && comment.authorId !== userId
      ? `@${getHandle(comment.authorId)} `
      : '';
  }

  async function submitText(text) {
    await sendComment(text, { mode, comment });
    onSent();
  }

  const draftKey = `post:${post.id}:${mode}:${comment?.id ?? ''}`;
  const people = profiles
    .filter(({ id }) => id !== userId)
    .map(({ id, displayName, handle, avatarKey }) => ({
      userId: id,
      name: displayName,
      handle,
      avatarKey,
    }));
  return (
    <>
      {comment && (
        <Row style={styles.context}>
          <Text variant="label" color="textMuted" numberOfLines={1} style={styles.contextText}>
            {mode === 'edit'
              ? 'Editing your comment'
              : `Replying to ${findProfile(comment.authorId).displayName}`}
          </Text>
          <IconButton icon="close" label={`Cancel ${mode}`} color="textMuted" onPress={onCancel} />
        </Row>
      )}
      <CommentComposer
        key={draftKey}
        draftKey={draftKey}
        people={people}
        initialText={getInitialText()}
        autoFocus={Boolean(comment)}
        onSubmit={submitText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  context: { marginVertical: -spacing.sm },
  contextText: { flex: 1 },
});
