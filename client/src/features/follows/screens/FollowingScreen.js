import { Screen } from '../../../components/Screen';
import { usePerson } from '../../social/socialSlice';
import { PeopleList } from '../components/PeopleList';

export function FollowingScreen({ route: { params }, navigation }) {
  const person = usePerson(params.userId);
  return (
    <Screen title="Following" subtitle={person?.displayName}>
      <PeopleList
        input={{ list: 'following', userId: params.userId }}
        emptyState={{
          icon: 'people-outline',
          title: 'Not following anyone yet',
          message: 'Followed travellers appear here.',
          action: { label: 'Find people', onPress: () => navigation.navigate('PeopleSearch') },
        }}
      />
    </Screen>
  );
}
