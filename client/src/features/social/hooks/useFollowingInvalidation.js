import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useAccount } from '../../../hooks/useAccount';
import { createTags, socialApi } from '../socialApi';

/** Reloads the queries of `tagId` when the user's follows change, as another user's approval does. */
export function useFollowingInvalidation(tagId) {
  const dispatch = useDispatch();
  const followingCount = useAccount().profile?.followingCount;
  const previousCountRef = useRef(followingCount);
  useEffect(() => {
    if (followingCount === previousCountRef.current) return;
    previousCountRef.current = followingCount;
    dispatch(socialApi.util.invalidateTags(createTags(tagId)));
  }, [dispatch, followingCount, tagId]);
}
