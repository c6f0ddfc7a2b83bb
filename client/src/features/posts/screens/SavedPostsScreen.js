import { Screen } from '../../../components/Screen';
import { useListPostsInfiniteQuery } from '../../social/socialApi';
import { PostList } from '../components/PostList';

export function SavedPostsScreen({ navigation }) {
  const query = useListPostsInfiniteQuery({ list: 'saved' }, { refetchOnMountOrArgChange: true });
  return (
    <Screen title="Saved posts">
      <PostList
        query={query}
        subject="This list"
        emptyState={{
          icon: 'bookmark-outline',
          title: 'Nothing saved yet',
          message: 'Tap the bookmark on a post to keep it here. Only you see this list.',
          action: {
            label: 'Open the feed',
            onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
          },
        }}
      />
    </Screen>
  );
}
