import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/Dialog';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { copyWithNotice } from '../../components/transferText';
import { getErrorMessage } from '../../services/errorMessages';
import { useSession } from '../../store/SessionProvider';
import { createStyles } from '../../styles/theme';
import { attemptEdit } from '../tripData/hooks/useTripEditor';
import { extractTypedText } from './extractTypedText';
import { useConflict } from './hooks/useConflict';

function ReviewCard({ caption, title, problem, args, primaryAction, dismissAction }) {
  const styles = useStyles();
  const typedText = extractTypedText(args);
  return (
    <Card style={styles.card}>
      <Stack gap="md">
        <View>
          <Text variant="meta" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
          <Text variant="strong">{title}</Text>
          {problem && <Text color="danger">{problem}</Text>}
        </View>
        {typedText !== '' && (
          <View style={styles.typedText}>
            <Text selectable numberOfLines={8}>
              {typedText}
            </Text>
          </View>
        )}
        <Row style={styles.actions}>
          {primaryAction && <Button variant="primary" isCompact {...primaryAction} />}
          {typedText !== '' && (
            <Button
              variant="secondary"
              isCompact
              label="Copy text"
              onPress={() => copyWithNotice(typedText, 'Text')}
            />
          )}
          <Button variant="plain" isCompact {...dismissAction} />
        </Row>
      </Stack>
    </Card>
  );
}

function createDiscardAction(onDiscard) {
  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: 'It exists only on this device, so it can’t be brought back.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }
  return { label: 'Discard', onPress: confirmDiscard };
}

/** The photos of a discarded draft are removed with the outbox's other unnamed files. */
export function OrphanedDraftCard({ draftKey }) {
  const { deviceValues } = useSession();
  const text = deviceValues.getValue(draftKey)?.values.text;
  return (
    <ReviewCard
      caption="Not saved"
      title="You started a journal entry"
      problem="Its trip was deleted, or you’re no longer on it."
      args={{ text }}
      dismissAction={createDiscardAction(() => deviceValues.setValue(draftKey, null))}
    />
  );
}

export function RejectedEditCard({ entry }) {
  const { engine } = useSession();
  const { reason } = entry.rejection;
  const retryAction = {
    label: reason === 'record-deleted' && entry.restoreMutation ? 'Restore with my edit' : 'Retry',
    onPress: () => attemptEdit(() => engine.retryRejectedEntry(entry)),
  };

  return (
    <ReviewCard
      caption={`Not saved · ${entry.tripTitle}`}
      title={`You ${entry.summary}`}
      problem={getErrorMessage(entry.rejection)}
      args={entry.args}
      primaryAction={reason === 'trip-deleted' ? null : retryAction}
      dismissAction={createDiscardAction(() => engine.discardRejectedEntry(entry))}
    />
  );
}

export function ConflictCard({ tripId, notice }) {
  const { message, restoreOwnValue, keepCurrentValue } = useConflict(tripId, notice);
  return (
    <ReviewCard
      caption="Edited at the same time"
      title={message}
      args={notice.restoreMutation.args}
      primaryAction={{ label: 'Restore mine', onPress: restoreOwnValue }}
      dismissAction={{ label: 'Leave as is', onPress: keepCurrentValue }}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  typedText: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.background },
  actions: { flexWrap: 'wrap' },
}));
