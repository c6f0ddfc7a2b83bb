import { useMemo, useState } from 'react';
import { useLiveQuery } from '../../../hooks/useLiveQuery';

const PAGE_SIZE = 20;

/**
 * Listens to the newest comments under `parentId` (null for the top level), and returns them oldest
 * first. Paging widens the one listener, so earlier comments stay live and none is missed.
 */
export function useCommentPage(postId, parentId, initialCount = PAGE_SIZE) {
  const [shownCount, setShownCount] = useState(initialCount);
  const documents = useLiveQuery({
    path: `posts/${postId}/postComments`,
    where: [['parentId', '==', parentId]],
    orderBy: [['createdAt', 'desc']],
    limit: shownCount + 1,
  });
  return {
    comments: useMemo(() => documents?.slice(0, shownCount).reverse(), [documents, shownCount]),
    hasEarlier: documents?.length > shownCount,
    showEarlier: () => setShownCount(shownCount + PAGE_SIZE),
  };
}
