import { Screen } from '../../components/Screen';
import { useSession } from '../../store/SessionProvider';
import { isUnavailableError, LoadState } from '../social/components/LoadState';
import { useGetPostQuery } from '../social/socialApi';
import { usePost } from '../social/socialSlice';
import { useLivePost } from './hooks/useLivePost';

const REMOVED_QUERY = { error: { reason: 'post-unavailable' } };

function LivePost({ postId, children }) {
  useLivePost(postId, useSession().userId);
  return children;
}

/** Makes a screen that renders `Content` with the live post, at once if a list has loaded it. */
export function createPostScreen(Content) {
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
