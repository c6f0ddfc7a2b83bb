import { useAccount } from '../../../hooks/useAccount';
import { useTripMembers } from './useTripMembers';

/** A list of up to this many names is never abbreviated. */
export const MAX_FULL_NAME_LIST_LENGTH = 6;
const ABBREVIATED_NAME_COUNT = 2;

const getFirstName = ({ name }) => name.split(' ')[0];

/**
 * "You, Leo, Priya" for those of `userIds` who are members, or with `isAbbreviated`, "You, Leo and
 * 12 more". A member whose first name is shared is named in full.
 */
export function useMemberNames(trip, userIds, { isAbbreviated = false } = {}) {
  const { userId: ownId } = useAccount();
  const members = useTripMembers(trip);
  const isAmbiguous = (member) =>
    members.some((other) => other !== member && getFirstName(other) === getFirstName(member));
  const otherNames = members
    .filter(({ userId }) => userId !== ownId && userIds.includes(userId))
    .map((member) => (isAmbiguous(member) ? member.name : getFirstName(member)));
  const names = [...(userIds.includes(ownId) ? ['You'] : []), ...otherNames];
  if (!isAbbreviated || names.length <= MAX_FULL_NAME_LIST_LENGTH) return names.join(', ');
  const omittedNames = names.splice(ABBREVIATED_NAME_COUNT);
  return `${names.join(', ')} and ${omittedNames.length} more`;
}
