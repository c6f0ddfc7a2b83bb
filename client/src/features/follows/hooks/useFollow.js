import { useActionCaller } from '../../social/hooks/useSocialAction';
import { useToggle } from '../../social/hooks/useToggle';

/** `followStatus` is "none", "requested" or "following", and `followerCount` agrees with it. */
export function useFollow(person) {
  const callAction = useActionCaller();
  const [followStatus, setFollowStatus] = useToggle(`follow:${person.id}`, {
    loadedValue: person.followStatus,
    loadedAt: person.loadedAt,
    async sendValue(status) {
      const input = { userId: person.id, isFollowing: status !== 'none' };
      return (await callAction('setFollow', input)).followStatus;
    },
  });
  const countFollow = (status) => Number(status === 'following');
  const activeStatus = person.shouldApproveFollowers ? 'requested' : 'following';
  return {
    followStatus,
    followerCount:
      person.followerCount + countFollow(followStatus) - countFollow(person.followStatus),
    toggleFollow: () => setFollowStatus(followStatus === 'none' ? activeStatus : 'none'),
  };
}
