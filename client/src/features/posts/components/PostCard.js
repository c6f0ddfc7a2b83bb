import { useNavigation } from '@react-navigation/native';
import { formatTimeAgo } from '@roamfold/domain/time';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../styles/theme';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { usePost } from '../../social/socialSlice';
import { usePostAuthor } from '../hooks/usePostAuthor';
import { PostActions } from './PostActions';
import { PostCover } from './PostCover';
import { PostSummary } from './PostSummary';

function AuthorOverlay({ post }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const author = usePostAuthor(post);
  const now = useNow();
  return (
    <Touchable
      label={`${author.displayName}’s profile`}
      onPress={() => navigation.navigate('Person', { userId: author.id })}
      style={styles.author}
    >
      <PersonAvatar person={author} size={36} />
      <View style={styles.authorTexts}>
        <Text variant="label" color="onImage" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {formatTimeAgo(post.createdAt, now)}
        </Text>
      </View>
    </Touchable>
  );
}

export const PostCard = memo(function PostCard({ postId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const post = usePost(postId);
  if (post.isRemoved) return null;
  return (
    <Card testID="post-card" isPadded={false} style={styles.card}>
      <AuthorOverlay post={post} />
      <Touchable onPress={() => navigation.navigate('Post', { postId })}>
        <PostCover post={post} />
        <Stack gap="sm" style={styles.body}>
          <PostSummary post={post} numberOfLines={2} />
          {post.caption ? <Text numberOfLines={3}>{post.caption}</Text> : null}
        </Stack>
      </Touchable>
      <PostActions post={post} style={styles.actions} />
    </Card>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { marginBottom: spacing.lg },
  author: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.md,
    left: spacing.md,
    maxWidth: '80%',
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  authorTexts: { flexShrink: 1 },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  actions: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
