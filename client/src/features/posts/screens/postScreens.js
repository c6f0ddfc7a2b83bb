import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../store/SessionProvider';
import { createStyles } from '../../../styles/theme';
import { CommentedScreen } from '../../comments/CommentedScreen';
import { LikeButton } from '../../social/CountButton';
import { isUnavailableError, LoadState } from '../../social/LoadState';
import { useGetPostQuery, useListSnapshotChunksInfiniteQuery } from '../../social/socialApi';
import { usePost } from '../../social/socialSlice';
import { usePostLike } from '../../social/useLike';
import { ListHeading } from '../components/ElementList';
import { PostActions } from '../components/PostActions';
import { PostHeader } from '../components/PostHeader';
import { PostMenuButton } from '../components/PostMenuButton';
import { POST_KINDS } from '../postKinds';
import { useLivePost } from '../useLivePost';
import { useSectionElements } from '../useSectionElements';

const REMOVED_QUERY = { error: { reason: 'post-unavailable' } };

/** From about this scroll offset the post's own Like button is out of view. */
const HEADER_LIKE_OFFSET = 500;

function LivePost({ postId, children }) {
  useLivePost(postId, useSession().userId);
  return children;
}

/** Makes a screen that renders `Content` with the live post, at once if a list has loaded it. */
function createPostScreen(Content) {
  return function PostGate({ route: { params } }) {
    const query = useGetPostQuery(params.postId, { refetchOnMountOrArgChange: true });
    const post = usePost(params.postId);
    if (!post || post.isRemoved || isUnavailableError(query.error)) {
      return (
        <Screen title="Post">
          <LoadState query={post ? REMOVED_QUERY : query} subject="This post" rowHeight={160} />
        </Screen>
      );
    }
    return (
      <LivePost key={post.id} postId={post.id}>
        <Content {...params} post={post} />
      </LivePost>
    );
  };
}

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

function PostComments({ post, threadId, commentId }) {
  return (
    <CommentedScreen
      post={post}
      title="Comments"
      subtitle={post.title}
      linkedThreadId={threadId}
      linkedCommentId={commentId}
    />
  );
}

export const PostScreen = createPostScreen(PostDetail);
export const PostCommentsScreen = createPostScreen(PostComments);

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
