import { Button, IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useSession } from '../../store/SessionProvider';
import { usePerson } from '../social/socialSlice';
import { useSocialAction } from '../social/useSocialAction';
import { FollowButton } from './FollowButton';
import { PeopleList } from './PeopleList';

function FollowerActions({ person: { id: userId, displayName } }) {
  const { runAction, isRunning } = useSocialAction();
  const confirmation = {
    title: `Remove ${displayName}?`,
    message: 'They stop following you and lose your followers-only posts. They aren’t told.',
    confirmLabel: 'Remove',
  };
  return (
    <>
      <FollowButton userId={userId} isCompact />
      <IconButton
        icon="close"
        label={`Remove ${displayName}`}
        color="textMuted"
        isDisabled={isRunning}
        onPress={() => runAction('removeFollower', { userId }, { confirmation })}
      />
    </>
  );
}

function RequestActions({ person: { id: userId, displayName } }) {
  const { runAction, isRunning } = useSocialAction();
  const successMessage = `${displayName} now follows you`;
  return (
    <>
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${displayName}`}
        variant="primary"
        isCompact
        isDisabled={isRunning}
        onPress={() => runAction('approveFollower', { userId }, { successMessage })}
      />
      <IconButton
        icon="close"
        label={`Decline ${displayName}`}
        color="textMuted"
        isDisabled={isRunning}
        onPress={() => runAction('removeFollower', { userId })}
      />
    </>
  );
}

export function FollowersScreen({ route: { params } }) {
  const isOwnList = useSession().userId === params.userId;
  const person = usePerson(params.userId);
  return (
    <Screen title="Followers" subtitle={person?.displayName}>
      <PeopleList
        input={{ list: 'followers', userId: params.userId }}
        actionComponent={isOwnList ? FollowerActions : undefined}
        emptyState={{
          icon: 'people-outline',
          title: 'No followers yet',
          message: isOwnList
            ? 'Publish a trip or a tip, so that others can find you.'
            : 'You could be the first.',
        }}
      />
    </Screen>
  );
}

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

export function FollowRequestsScreen() {
  return (
    <Screen title="Follow requests">
      <PeopleList
        input={{ list: 'requests' }}
        actionComponent={RequestActions}
        emptyState={{
          icon: 'person-add-outline',
          title: 'No requests',
          message: 'While “Approve followers” is on in your profile, new followers wait here.',
        }}
      />
    </Screen>
  );
}
