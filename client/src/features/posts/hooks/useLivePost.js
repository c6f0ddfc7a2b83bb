import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { createPostRemoval, recordsReceived } from '../../social/socialSlice';

/** Keeps a loaded post current. Its `likeCount` and `isLiked` are stored from one database state. */
export function useLivePost(postId, userId) {
  const { database } = useServices();
  const dispatch = useDispatch();
  useEffect(() => {
    const live = {};
    const createObserver = (name) => ({
      onData: (data) => Object.assign(live, { [name]: data, hasChanged: true }),
      onError: ({ reason }) =>
        reason === 'permission-denied' && dispatch(createPostRemoval(postId)),
    });
    function storePost() {
      const { post, like, hasChanged } = live;
      if (!hasChanged || post === undefined || like === undefined) return;
      live.hasChanged = false;
      const posts = [{ ...post, id: postId, isRemoved: !post, isLiked: Boolean(like) }];
      dispatch(recordsReceived({ posts, loadedAt: Date.now() }));
    }
    const unsubscribers = [
      database.listenToDocument(`posts/${postId}`, createObserver('post')),
      database.listenToDocument(`posts/${postId}/likes/${userId}`, createObserver('like')),
      database.listenToConsistency(storePost),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [database, dispatch, postId, userId]);
}
