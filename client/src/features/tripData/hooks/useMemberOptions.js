import { useAccount } from '../../../hooks/useAccount';
import { useTripMembers } from './useTripMembers';

/** Returns `{ value, label }` for each current member, the user first. */
export function useMemberOptions(trip) {
  const { userId } = useAccount();
  const otherMembers = useTripMembers(trip).filter((member) => member.userId !== userId);
  return [
    { value: userId, label: 'Me' },
    ...otherMembers.map((member) => ({ value: member.userId, label: member.name })),
  ];
}
