import { IconButton } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../store/SessionProvider';
import { useSocialAction } from '../../social/hooks/useSocialAction';
import { usePerson } from '../../social/socialSlice';
import { FollowButton } from '../components/FollowButton';
import { PeopleList } from '../components/PeopleList';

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
