import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { useServerAction } from '../../../components/useServerAction';
import { useAccount } from '../../../hooks/useAccount';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createStyles } from '../../../styles/theme';
import { TripPreview } from './TripPreview';

/** Further invitations appear as these are answered. */
const MAX_LISTED_COUNT = 10;

function InvitationCard({ invitation: { tripId, inviterId, tripPreview }, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { runAction, pendingAction, isRunning } = useServerAction();

  async function acceptInvitation() {
    if (await runAction('acceptInvitation', { tripId })) navigation.navigate('TripHub', { tripId });
  }

  return (
    <Card style={[styles.card, style]}>
      <TripPreview
        tripPreview={tripPreview}
        hostId={inviterId}
        describeHost={(name) => `${name} invited you`}
      />
      <Row>
        <Button
          variant="secondary"
          isCompact
          label="Decline"
          accessibilityLabel={`Decline ${tripPreview.title}`}
          isLoading={pendingAction === 'declineInvitation'}
          isDisabled={isRunning}
          onPress={() => runAction('declineInvitation', { tripId })}
          style={styles.action}
        />
        <Button
          variant="primary"
          isCompact
          label="Accept"
          accessibilityLabel={`Accept ${tripPreview.title}`}
          isLoading={pendingAction === 'acceptInvitation'}
          isDisabled={isRunning}
          onPress={acceptInvitation}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

/** The user's unanswered invitations. `cardStyle` applies to each. */
export function ReceivedInvitations({ cardStyle }) {
  const where = [['recipientId', '==', useAccount().userId]];
  const invitations = useLiveQuery({ path: 'invitations', where, limit: MAX_LISTED_COUNT });
  return invitations?.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} style={cardStyle} />
  ));
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md, borderColor: colors.accent },
  action: { flex: 1 },
}));
