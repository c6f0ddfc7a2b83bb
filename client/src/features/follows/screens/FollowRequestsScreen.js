import { Button, IconButton } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useSocialAction } from '../../social/hooks/useSocialAction';
import { PeopleList } from '../components/PeopleList';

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
