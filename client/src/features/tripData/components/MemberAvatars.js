import { AvatarStack } from '../../../components/Avatar';
import { useTripMembers } from '../hooks/useTripMembers';

export function MemberAvatars({ trip, userIds, ...stackProps }) {
  const people = useTripMembers(trip, userIds);
  return people.length > 0 && <AvatarStack people={people} {...stackProps} />;
}
