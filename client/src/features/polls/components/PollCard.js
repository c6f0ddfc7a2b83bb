import { canManagePoll, getVote, pollKind, tallyPoll } from '@roamfold/domain/polls';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { AllNamesToggle } from '../../tripData/components/AllNamesToggle';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { PollOption } from './PollOption';
import { PollWinnerAction } from './PollWinnerAction';

function describeStatus({ isClosed, isMultiple }, winnerCount) {
  if (isClosed) return winnerCount > 1 ? 'Closed in a tie' : 'Closed';
  return isMultiple ? 'Choose any' : 'Choose one';
}

export const PollCard = memo(function PollCard({ trip, poll }) {
  const { userId } = useAccount();
  const editor = useTripEditor(trip.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isAbbreviated, setIsAbbreviated] = useState(true);
  const { options, nonVoterIds } = tallyPoll(poll, trip.memberIds);
  const authorName = useMemberNames(trip, [poll.authorId]) || 'A former member';
  const nonVoterNames = useMemberNames(trip, nonVoterIds, { isAbbreviated });
  const vote = getVote(poll, userId);
  const winners = options.filter(({ isLeading }) => poll.isClosed && isLeading);
  const canManage = canManagePoll(trip, poll, userId);
  const changePoll = (name, args) =>
    attemptEdit(() => editor.runMutation(name, { id: poll.id, ...args }));

  function toggleOption(index) {
    const otherIndexes = poll.isMultiple ? vote.filter((other) => other !== index) : [];
    const optionIndexes = vote.includes(index) ? otherIndexes : [...otherIndexes, index];
    changePoll('setPollVote', { optionIndexes });
  }

  const menuActions = [
    poll.isClosed && {
      label: 'Reopen poll',
      icon: 'lock-open-outline',
      onPress: () => changePoll('setPollClosed', { isClosed: false }),
    },
    {
      label: 'Delete poll',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => editor.deleteRecord(pollKind, poll),
    },
  ];

  return (
    <Card testID="poll-card" style={styles.card}>
      <Row align="flex-start">
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="card">
            {poll.question}
          </Text>
          <Text variant="meta" color="textMuted">
            {authorName} asked · {describeStatus(poll, winners.length)}
          </Text>
        </View>
        {canManage && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Poll options"
            onPress={() => setIsMenuOpen(true)}
            style={styles.menuButton}
          />
        )}
      </Row>
      <View
        role={poll.isMultiple || poll.isClosed ? 'group' : 'radiogroup'}
        aria-label={poll.question}
      >
        {options.map((option) => (
          <PollOption
            key={option.index}
            trip={trip}
            poll={poll}
            option={option}
            isSelected={vote.includes(option.index)}
            isAbbreviated={isAbbreviated}
            onToggle={() => toggleOption(option.index)}
          />
        ))}
      </View>
      <Text variant="meta" color="textMuted">
        {nonVoterNames
          ? `${poll.isClosed ? 'Didn’t vote' : 'Yet to vote'}: ${nonVoterNames}`
          : 'Everyone has voted'}
      </Text>
      <AllNamesToggle
        userIdLists={[nonVoterIds, ...options.map(({ voterIds }) => voterIds)]}
        isAbbreviated={isAbbreviated}
        onChange={setIsAbbreviated}
      />
      {winners.map((option) => (
        <PollWinnerAction key={option.index} trip={trip} poll={poll} option={option} />
      ))}
      {canManage && !poll.isClosed && (
        <Button
          variant="secondary"
          isCompact
          icon="lock-closed-outline"
          label="Close poll"
          onPress={() => changePoll('setPollClosed', { isClosed: true })}
        />
      )}
      <ActionMenu
        isOpen={isMenuOpen}
        title={poll.question}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
      <RecordMarks tripId={trip.id} record={poll} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, gap: spacing.sm, overflow: 'visible' },
  titles: { flex: 1 },
  menuButton: { marginTop: -spacing.sm, marginRight: -spacing.sm },
});
