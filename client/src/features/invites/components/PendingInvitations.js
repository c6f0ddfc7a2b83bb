import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServerAction } from '../../../components/useServerAction';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';
import { useTripMember } from '../../tripData/hooks/useTripMembers';
import { useTripInvitations } from '../hooks/useTripInvitations';

function InvitationRow({ trip, invitation: { tripId, recipientId, inviterId } }) {
  const { userId } = useAccount();
  const recipient = useTripMember(trip, recipientId);
  const inviterName = useMemberNames(trip, [inviterId]);
  const { runAction, isRunning } = useServerAction();
  return (
    <ListRow
      leading={<Avatar {...recipient} />}
      title={recipient.name}
      subtitle={`${inviterName} invited them`}
      trailing={
        [trip.ownerId, inviterId].includes(userId) && (
          <Button
            variant="secondary"
            isCompact
            label="Cancel"
            accessibilityLabel={`Cancel the invitation of ${recipient.name}`}
            isLoading={isRunning}
            onPress={() => runAction('cancelInvitation', { tripId, recipientId })}
          />
        )
      }
    />
  );
}

export function PendingInvitations({ trip }) {
  const invitations = useTripInvitations(trip.id);
  if (invitations.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="card">
        Waiting for an answer
      </Text>
      <Card style={styles.list}>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} trip={trip} invitation={invitation} />
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: spacing.sm } });
