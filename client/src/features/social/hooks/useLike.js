import { useServices } from '../../../hooks/useServices';
import { useToggle } from './useToggle';

/** `record` has the loaded `isLiked`, `likeCount` and `loadedAt`; `target` the action's ids. */
export function useLike(action, target, record) {
  const { backend } = useServices();
  const [isLiked, setIsLiked] = useToggle(`like:${Object.values(target)}`, {
    loadedValue: record.isLiked,
    loadedAt: record.loadedAt,
    sendValue: (value) => backend.call(action, { ...target, isLiked: value }),
  });
  return {
    isLiked,
    likeCount: Math.max(0, record.likeCount + Number(isLiked) - Number(record.isLiked)),
    toggleLike: () => setIsLiked(!isLiked),
  };
}

export function usePostLike(post) {
  return useLike('setPostLike', { postId: post.id, postAuthorId: post.authorId }, post);
}
