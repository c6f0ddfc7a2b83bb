import { tallyAnswers } from '@roamfold/domain/answers';
import { getDayLabel, IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { AnswerTally } from '../../answers/components/AnswerTally';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';
import { useTripMember } from '../../tripData/hooks/useTripMembers';

function DisputeLines({ trip, item }) {
  const { must, skip } = tallyAnswers(item, trip.memberIds);
  return (
    <>
      <Text variant="meta" color="accentText" numberOfLines={1}>
        Must do: {useMemberNames(trip, must)}
      </Text>
      <Text variant="meta" color="textMuted" numberOfLines={1}>
        Skip: {useMemberNames(trip, skip)}
      </Text>
    </>
  );
}

export function SummaryItemCard({ trip, item, isDisputed, isIndented, onSelect }) {
  const isScheduled = item.dayId !== IDEAS_DAY_ID;
  const Details = isDisputed ? DisputeLines : AnswerTally;
  return (
    <Card onPress={() => onSelect(item.id)} style={[styles.card, isIndented && styles.indented]}>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Details trip={trip} item={item} />
      </View>
      <Badge
        tone={isScheduled ? 'success' : 'neutral'}
        label={isScheduled ? getDayLabel(trip, item.dayId) : 'Idea'}
      />
    </Card>
  );
}

export function MemberMustDosCard({ trip, userId, items, isExpanded, onToggle }) {
  const member = useTripMember(trip, userId);
  const isOwn = userId === useAccount().userId;
  return (
    <Card aria-expanded={isExpanded} onPress={onToggle} style={styles.card}>
      <Avatar {...member} size={36} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {isOwn ? 'You' : member.name}
        </Text>
        <Text variant="meta" color="textMuted" numberOfLines={1}>
          {items[0].title}
          {items.length > 1 && ` and ${items.length - 1} more`}
        </Text>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  indented: { marginLeft: spacing.xxl },
  texts: { flex: 1 },
});
