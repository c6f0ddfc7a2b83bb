import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { createStyles } from '../../../styles/theme';
import { CommentedScreen } from '../../comments/screens/CommentedScreen';
import { LikeButton } from '../../social/components/CountButton';
import { LoadState } from '../../social/components/LoadState';
import { usePostLike } from '../../social/hooks/useLike';
import { useListSnapshotChunksInfiniteQuery } from '../../social/socialApi';
import { ListHeading } from '../components/ElementList';
import { PostActions } from '../components/PostActions';
import { PostHeader } from '../components/PostHeader';
import { PostMenuButton } from '../components/PostMenuButton';
import { createPostScreen } from '../createPostScreen';
import { useSectionElements } from '../hooks/useSectionElements';
import { POST_KINDS } from '../postKinds';

/** From about this scroll offset the post's own Like button is out of view. */
const HEADER_LIKE_OFFSET = 500;

function PostReactions({ post }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { likeCount } = usePostLike(post);
  return (
    <Card isPadded={false} style={styles.reactions}>
      <PostActions post={post} style={styles.actions} />
      {likeCount > 0 && (
        <Button
          label={`Liked by ${formatCount(likeCount, 'traveller')}`}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('PostLikes', { postId: post.id })}
          style={styles.likers}
        />
      )}
    </Card>
  );
}

function HeaderLikeButton({ post }) {
  const like = usePostLike(post);
  return <LikeButton like={like} subject={post.title} />;
}

function PostDetail({ post }) {
  const { id: postId, revision, chunkCount, withdrawalCount } = post;
  // A withdrawal rewrites a chunk in place, so its count is part of the cache key.
  const chunkQuery = useListSnapshotChunksInfiniteQuery({
    postId,
    revision,
    chunkCount,
    withdrawalCount,
  });
  const [isPastReactions, setIsPastReactions] = useState(false);
  const chunks = chunkQuery.currentData?.pages;
  const sections = useMemo(() => chunks?.flatMap((chunk) => chunk?.sections ?? []) ?? [], [chunks]);
  const sectionElements = useSectionElements(post, sections, chunkQuery);
  const loadState = <LoadState key="state" query={chunkQuery} subject="The story" rowCount={2} />;
  return (
    <CommentedScreen
      post={post}
      title={POST_KINDS[post.kind]?.label ?? 'Post'}
      actions={
        <>
          {isPastReactions && <HeaderLikeButton post={post} />}
          <PostMenuButton post={post} />
        </>
      }
      onScroll={({ nativeEvent }) =>
        setIsPastReactions(nativeEvent.contentOffset.y > HEADER_LIKE_OFFSET)
      }
      leadingElements={[
        <PostHeader key="header" post={post}>
          <PostReactions post={post} />
        </PostHeader>,
        ...(chunks ? sectionElements : [loadState]),
        <ListHeading key="comments">Comments</ListHeading>,
      ]}
    />
  );
}

export const PostScreen = createPostScreen(PostDetail);

const useStyles = createStyles(({ colors, spacing }) => ({
  reactions: { marginTop: spacing.sm },
  actions: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  likers: {
    paddingHorizontal: spacing.lg,
    borderRadius: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    justifyContent: 'flex-start',
  },
}));
