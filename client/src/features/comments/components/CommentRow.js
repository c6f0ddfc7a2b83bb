import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@roamfold/domain/text';
import { formatTimeAgo } from '@roamfold/domain/time';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RichText } from '../../../components/comments/RichText';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfiles';
import { useSession } from '../../../store/SessionProvider';
import { createStyles } from '../../../styles/theme';
import { ContentMenuButton } from '../../safety/components/ContentMenuButton';
import { LikeButton } from '../../social/components/CountButton';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { useLike } from '../../social/hooks/useLike';
import { useSocialAction } from '../../social/hooks/useSocialAction';

function useCommentActions(comment, { post, onCompose }) {
  const { userId } = useSession();
  const { runAction } = useSocialAction();
  const confirmation = {
    title: 'Delete this comment?',
    message: comment.replyCount > 0 ? 'Its replies are deleted too.' : 'This can’t be undone.',
    confirmLabel: 'Delete',
  };
  const target = { postId: post.id, commentId: comment.id };
  return [
    comment.authorId === userId && {
      label: 'Edit comment',
      icon: 'create-outline',
      onPress: () => onCompose({ mode: 'edit', comment }),
    },
    [comment.authorId, post.authorId].includes(userId) && {
      label: 'Delete comment',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runAction('deletePostComment', target, { confirmation }),
    },
  ];
}

export function CommentRow({ comment, context }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const author = useProfile(comment.authorId);
  const actions = useCommentActions(comment, context);
  const { id: commentId, postId, likeCount } = comment;
  const target = { postId, commentId };
  const { documents: ownLikes, receivedAt: loadedAt } = context.ownLikes;
  const isLiked = Boolean(ownLikes?.some((like) => like.commentId === commentId));
  const like = useLike('setCommentLike', target, { isLiked, likeCount, loadedAt });
  const openProfile = (userId) => navigation.navigate('Person', { userId });
  const details = joinDetails(
    comment.authorId === context.post.authorId && 'Author',
    formatTimeAgo(comment.createdAt, now).replaceAll(' ', '\u00a0'),
    comment.editedAt && 'edited',
  );
  return (
    <Row testID="comment" gap="xs" align="flex-start">
      <Touchable
        label={`${author.displayName}’s profile`}
        onPress={() => openProfile(author.id)}
        style={styles.avatar}
      >
        <PersonAvatar person={author} size={comment.parentId ? 28 : 36} />
      </Touchable>
      <View style={styles.body}>
        <View style={[styles.bubble, commentId === context.linkedCommentId && styles.linked]}>
          <Text variant="meta" color="textMuted">
            <Text variant="label">{author.displayName}</Text>
            {`  ${details}`}
          </Text>
          <RichText text={comment.text} selectable onMentionPress={openProfile} />
        </View>
        <Row gap="xs">
          <LikeButton like={like} subject="comment" iconSize={18} />
          <Button
            label="Reply"
            accessibilityLabel={`Reply to ${author.displayName}`}
            variant="plain"
            isCompact
            onPress={() => context.onCompose({ mode: 'reply', comment })}
            style={styles.reply}
          />
          <ContentMenuButton
            label="Comment options"
            color="textMuted"
            target={{ type: 'comment', ...target }}
            author={author}
            actions={actions}
          />
        </Row>
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1 },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  linked: { borderColor: colors.accent },
  reply: { marginRight: 'auto' },
}));
