import { useNavigation } from '@react-navigation/native';
import { formatTimeAgo } from '@roamfold/domain/time';
import { View } from 'react-native';
import { RichText } from '../../../components/comments/RichText';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../styles/theme';
import { FollowButton } from '../../follows/components/FollowButton';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { usePostAuthor } from '../hooks/usePostAuthor';
import { PostCover } from './PostCover';
import { PostSummary } from './PostSummary';

/** The opening of a post or of its preview, which has no `createdAt`. */
export function PostHeader({ post, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const author = usePostAuthor(post);
  const now = useNow();
  const openProfile = () => navigation.navigate('Person', { userId: author.id });
  return (
    <Stack gap="sm">
      <View style={styles.cover}>
        <PostCover post={post} variant="full" />
      </View>
      <PostSummary post={post} role="heading" aria-level={2} variant="page" />
      <ListRow
        leading={<PersonAvatar person={author} size={44} />}
        title={author.displayName}
        subtitle={formatTimeAgo(post.createdAt ?? now, now)}
        onPress={post.createdAt ? openProfile : undefined}
        trailing={<FollowButton userId={author.id} isCompact />}
      />
      {post.caption ? <RichText text={post.caption} selectable /> : null}
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cover: { margin: -spacing.lg, marginBottom: spacing.sm },
}));
