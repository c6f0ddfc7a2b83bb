import { getAnswer, tallyAnswers } from '@roamfold/domain/answers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { AllNamesToggle } from '../../tripData/components/AllNamesToggle';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';
import { useTrip } from '../../tripData/hooks/useTrip';
import { ANSWER_OPTIONS } from '../answerAppearance';
import { OwnAnswerField } from './OwnAnswerField';

const GROUPS = [
  ...ANSWER_OPTIONS,
  { choice: 'unanswered', icon: 'hourglass-outline', tone: 'neutral', label: 'Not answered yet' },
];

/** The item sheet's section for the user's own answer and everyone else's. */
export function ItemAnswers({ tripId, item }) {
  const trip = useTrip(tripId);
  const [isAbbreviated, setIsAbbreviated] = useState(true);
  if (trip.memberIds.length < 2) return null;
  const tally = tallyAnswers(item, trip.memberIds);
  return (
    <Stack gap="md">
      <OwnAnswerField tripId={tripId} item={item} />
      {GROUPS.filter(({ choice }) => tally[choice].length > 0).map(({ choice, ...group }) => (
        <AnswerGroup
          key={choice}
          {...group}
          trip={trip}
          item={item}
          userIds={tally[choice]}
          isAbbreviated={isAbbreviated}
        />
      ))}
      <AllNamesToggle
        userIdLists={Object.values(tally)}
        isAbbreviated={isAbbreviated}
        onChange={setIsAbbreviated}
      />
    </Stack>
  );
}

function AnswerGroup({ trip, item, userIds, isAbbreviated, icon, tone, label }) {
  const { userId: ownId } = useAccount();
  const names = useMemberNames(trip, userIds, { isAbbreviated });
  return (
    <Row gap="sm" align="flex-start">
      <IconCircle name={icon} tone={tone} size={26} />
      <View style={styles.texts}>
        <Text>
          <Text variant="label">{label}:</Text> {names}
        </Text>
        {userIds
          .filter((userId) => userId !== ownId && getAnswer(item, userId)?.reason)
          .map((userId) => (
            <AnswerReason key={userId} trip={trip} item={item} userId={userId} />
          ))}
      </View>
    </Row>
  );
}

function AnswerReason({ trip, item, userId }) {
  const name = useMemberNames(trip, [userId]);
  return (
    <Text variant="meta" color="textMuted">
      {name}: “{getAnswer(item, userId).reason}”
    </Text>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, paddingTop: 2, gap: 2 } });
