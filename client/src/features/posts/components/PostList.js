import { PagedList } from '../../social/components/PagedList';
import { PostCard } from './PostCard';

const SKELETON_HEIGHT = 340;

const renderPost = ({ item: postId }) => <PostCard postId={postId} />;

/** Cards mount one per task, because each may draw a map. */
export function PostList(listProps) {
  return (
    <PagedList
      renderItem={renderPost}
      rowHeight={SKELETON_HEIGHT}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      {...listProps}
    />
  );
}
