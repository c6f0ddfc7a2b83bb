import { useAccount } from '../../hooks/useAccount';
import { useTripMembers } from './useTripMembers';

const getFirstName = ({ name }) => name.split(' ')[0];

/** "You, Leo, Priya" for those of `userIds` who are members. A shared first name is given in full. */
export function useMemberNames(trip, userIds) {
  const { userId: ownId } = useAccount();
  const members = useTripMembers(trip);
  const isAmbiguous = (member) =>
    members.some((other) => other !== member && getFirstName(other) === getFirstName(member));
  const otherNames = members
    .filter(({ userId }) => userId !== ownId && userIds.includes(userId))
    .map((member) => (isAmbiguous(member) ? member.name : getFirstName(member)));
  return [...(userIds.includes(ownId) ? ['You'] : []), ...otherNames].join(', ');
}
