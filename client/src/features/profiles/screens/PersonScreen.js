import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { FollowButton } from '../../follows/components/FollowButton';
import { ContentMenuButton } from '../../safety/components/ContentMenuButton';
import { UnblockButton } from '../../safety/components/UnblockButton';
import { useFollowingInvalidation } from '../../social/hooks/useFollowingInvalidation';
import { usePerson } from '../../social/socialSlice';
import { OwnProfile, ProfileView } from '../components/ProfileView';

export function PersonScreen({ route }) {
  const { userId } = route.params;
  const account = useAccount();
  const person = usePerson(userId);
  useFollowingInvalidation(`person:${userId}`);
  if (userId === account.userId) {
    return (
      <Screen title="Profile">
        <OwnProfile />
      </Screen>
    );
  }
  const target = { type: 'person', userId };
  const emptyMessage = person?.isBlocked
    ? 'You blocked this account.'
    : 'Their trip stories and tips will appear here.';
  return (
    <Screen
      title="Profile"
      actions={
        person && <ContentMenuButton label="Account options" target={target} author={person} />
      }
    >
      <ProfileView key={userId} userId={userId} person={person} emptyMessage={emptyMessage}>
        {person?.isBlocked ? (
          <UnblockButton person={person} />
        ) : (
          <FollowButton userId={userId} variant="accent" />
        )}
      </ProfileView>
    </Screen>
  );
}
