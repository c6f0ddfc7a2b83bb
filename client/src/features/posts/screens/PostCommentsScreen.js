import { CommentedScreen } from '../../comments/screens/CommentedScreen';
import { createPostScreen } from '../createPostScreen';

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

export const PostCommentsScreen = createPostScreen(PostComments);
