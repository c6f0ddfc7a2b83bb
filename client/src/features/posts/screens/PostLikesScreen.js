import { Screen } from '../../../components/Screen';
import { PeopleList } from '../../follows/components/PeopleList';

export function PostLikesScreen({ route: { params } }) {
  return (
    <Screen title="Likes">
      <PeopleList
        input={{ list: 'likers', postId: params.postId }}
        emptyState={{
          icon: 'heart-outline',
          title: 'No likes yet',
          message: 'People who like this post appear here.',
        }}
      />
    </Screen>
  );
}
