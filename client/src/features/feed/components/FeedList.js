import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createStyles } from '../../../styles/theme';
import { PostList } from '../../posts/components/PostList';
import { reloadFirstPage } from '../../social/components/PagedList';
import { useCheckNewPostsQuery, useListPostsInfiniteQuery } from '../../social/socialApi';

const NEW_POST_CHECK_INTERVAL_MS = 30_000;
const NO_LIST_REF = { current: null };

/** A feed with its "New posts" marker. `ref` gets `refreshFeed()`. */
export function FeedList({ ref, input, isActive, ...listProps }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useListPostsInfiniteQuery(input);
  const since = query.currentData?.pages[0].listedAt;
  const { currentData: check } = useCheckNewPostsQuery(
    { ...input, since },
    {
      skip: since === undefined || !(isActive && isFocused && isOnline),
      pollingInterval: NEW_POST_CHECK_INTERVAL_MS,
      refetchOnMountOrArgChange: true,
    },
  );

  async function refreshFeed() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    await reloadFirstPage(query);
  }

  useImperativeHandle(ref, () => ({ refreshFeed }));
  useScrollToTop(isActive ? listRef : NO_LIST_REF);

  return (
    <>
      <PostList
        ref={listRef}
        testID={`${input.list}-feed`}
        query={query}
        subject="The feed"
        {...listProps}
      />
      {check?.hasNewPosts && (
        <Button
          label="New posts"
          icon="arrow-up"
          isCompact
          onPress={refreshFeed}
          style={styles.marker}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  marker: {
    ...shadows.floating,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
}));
