import { canUndoActivity } from '@roamfold/domain/history';
import { formatTimeAgo } from '@roamfold/domain/time';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RichText } from '../../../components/comments/RichText';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSession } from '../../../store/SessionProvider';
import { createStyles } from '../../../styles/theme';
import { undoJourneyMutation } from '../../journeys/enqueueJourneyMutation';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useTripMember } from '../../tripData/hooks/useTripMembers';

export const ActivityRow = memo(function ActivityRow({ trip, entry, previousVisitTime, now }) {
  const styles = useStyles();
  const session = useSession();
  const { userId } = session;
  const actor = useTripMember(trip, entry.actorId);
  const editor = useTripEditor(trip.id);
  const isOwn = entry.actorId === userId;
  const actionLabel = entry.hasDeletion ? 'Restore' : 'Undo';

  async function undoEntry() {
    const mutationId =
      entry.kindName === 'Trip'
        ? await undoJourneyMutation(session, trip.id, entry.id).catch(showErrorNotice)
        : editor.undoMutation(entry.id);
    if (!mutationId) return;
    showNotice({ message: entry.hasDeletion ? 'Restored' : 'Undone', tone: 'success' });
  }

  return (
    <Row gap="md" style={styles.row}>
      <Avatar {...actor} size={36} />
      <View style={styles.texts}>
        <Text>
          <Text variant="strong">{isOwn ? 'You' : actor.name}</Text>{' '}
          <RichText text={entry.summary} hasLinks={false} />
        </Text>
        <Row>
          <Text variant="meta" color="textMuted">
            {formatTimeAgo(entry.createdAt, now)}
            {entry.undoneBy ? ' · undone' : null}
          </Text>
          {!isOwn && entry.createdAt > previousVisitTime && <Badge tone="accent" label="New" />}
        </Row>
      </View>
      {canUndoActivity(entry, userId) && (
        <Button
          variant="secondary"
          isCompact
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${entry.summary}`}
          onPress={undoEntry}
        />
      )}
    </Row>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
