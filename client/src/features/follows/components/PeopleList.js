import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../social/components/PagedList';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { useListPeopleInfiniteQuery } from '../../social/socialApi';
import { usePerson } from '../../social/socialSlice';
import { FollowButton } from './FollowButton';

function PersonRow({ userId, actionComponent: Action }) {
  const navigation = useNavigation();
  const person = usePerson(userId);
  return (
    <ListRow
      leading={<PersonAvatar person={person} size={44} />}
      title={person.displayName}
      subtitle={`@${person.handle}${person.isFollower && !Action ? '\nFollows you' : ''}`}
      onPress={() => navigation.navigate('Person', { userId })}
      trailing={Action ? <Action person={person} /> : <FollowButton userId={userId} isCompact />}
    />
  );
}

/** `input` selects a list of `listPeople`. `actionComponent` replaces each row's Follow button. */
export function PeopleList({ input, actionComponent, ...listProps }) {
  const query = useListPeopleInfiniteQuery(input, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={query}
      subject="This list"
      rowHeight={56}
      renderItem={({ item }) => <PersonRow userId={item} actionComponent={actionComponent} />}
      {...listProps}
    />
  );
}
