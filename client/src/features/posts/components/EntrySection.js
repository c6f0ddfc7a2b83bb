import { joinDetails } from '@roamfold/domain/text';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/useProfiles';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';
import { useSocialAction } from '../../social/hooks/useSocialAction';

const WITHDRAWAL_CONFIRMATION = {
  title: 'Withdraw your entry?',
  message: 'Its text and photos leave this post for good. It stays in the trip’s journal.',
  confirmLabel: 'Withdraw',
};

export function EntrySection({ post, section }) {
  const { userId } = useSession();
  const { runAction, isRunning } = useSocialAction();
  const { entryId, authorId, dayNumber, text, placeName, photos } = section;
  const coauthor = useProfile(authorId === post.authorId ? null : authorId);
  const details = joinDetails(
    dayNumber && `Day ${dayNumber}`,
    placeName,
    coauthor && `by ${coauthor.displayName}`,
  );
  const withdrawEntry = () =>
    runAction(
      'withdrawEntry',
      { postId: post.id, entryId },
      { confirmation: WITHDRAWAL_CONFIRMATION, successMessage: 'Entry withdrawn' },
    );
  return (
    <Card isPadded={false}>
      <PhotoGrid photos={photos} caption={placeName} />
      <Stack gap="xs" style={styles.entryBody}>
        <Text variant="label" color="teal">
          {details || 'Journal entry'}
        </Text>
        {text ? <Text selectable>{text}</Text> : null}
        {coauthor?.id === userId && (
          <Button
            label="Withdraw from this post"
            variant="secondary"
            isCompact
            isLoading={isRunning}
            onPress={withdrawEntry}
            style={styles.withdrawButton}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  entryBody: { padding: spacing.lg },
  withdrawButton: { marginTop: spacing.sm },
});
