import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { showErrorNotice } from '../../../components/Notice';
import { useContentBottomPadding } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/errorMessages';
import { createStyles, useTheme } from '../../../styles/theme';
import { LoadState } from './LoadState';

/** Replaces the pages of an infinite `query` with a new first page. */
export function reloadFirstPage(query) {
  return query.refetch({ refetchCachedPages: false }).unwrap().catch(showErrorNotice);
}

/** The ids of an infinite `query` as a list, with refresh, paging and every state. */
export function PagedList({ query, subject, emptyState, rowHeight, header, ...listProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useContentBottomPadding();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const ids = useMemo(
    () => [...new Set(currentData?.pages.flatMap((page) => page.ids))],
    [currentData],
  );
  const canLoadMore = hasNextPage && !isFetching && !error;

  // A page whose rows are all hidden does not lengthen the list, so `onEndReached` would not fire.
  const isLastPageEmpty = currentData?.pages.at(-1).ids.length === 0;
  useEffect(() => {
    if (canLoadMore && isLastPageEmpty) fetchNextPage();
  }, [canLoadMore, isLastPageEmpty, fetchNextPage]);

  async function refreshList() {
    setIsRefreshing(true);
    await reloadFirstPage(query);
    setIsRefreshing(false);
  }

  function renderFooter() {
    if (!isOnline || ids.length === 0 || !hasNextPage) return null;
    if (!error || isFetching) {
      return <ActivityIndicator aria-label="Loading more" color={colors.textMuted} />;
    }
    const action = { label: 'Retry', onPress: () => fetchNextPage() };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }

  return (
    <>
      {!isOnline && ids.length > 0 && (
        <Banner
          tone="accent"
          icon="cloud-offline-outline"
          message={`${subject} needs a connection to update.`}
          style={styles.banner}
        />
      )}
      <FlatList
        data={ids}
        keyExtractor={String}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={() => canLoadMore && fetchNextPage()}
        onEndReachedThreshold={3}
        windowSize={5}
        scrollEnabled={Boolean(currentData || header) || !isFetching}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        ListEmptyComponent={
          currentData && !hasNextPage && isOnline ? (
            <EmptyState {...emptyState} />
          ) : (
            <View style={styles.state}>
              <LoadState query={query} subject={subject} rowCount={3} rowHeight={rowHeight} />
            </View>
          )
        }
        {...listProps}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  content: { flexGrow: 1, padding: spacing.lg },
  state: { flexGrow: 1, margin: -spacing.lg },
}));
