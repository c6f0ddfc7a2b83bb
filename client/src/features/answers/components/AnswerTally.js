import { tallyAnswers } from '@roamfold/domain/answers';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { tones } from '../../../styles/tokens';
import { MemberAvatars } from '../../tripData/components/MemberAvatars';
import { ANSWER_OPTIONS } from '../answerAppearance';

const MAX_AVATAR_COUNT = 3;

/** The members in favour, and the count of each answer. Its parent's label holds `describeTally`. */
export function AnswerTally({ trip, item }) {
  const tally = tallyAnswers(item, trip.memberIds);
  const options = ANSWER_OPTIONS.filter(({ choice }) => tally[choice].length > 0);
  if (options.length === 0) return null;
  return (
    <Row aria-hidden style={styles.tally}>
      <MemberAvatars
        trip={trip}
        userIds={[...tally.must, ...tally.happy].slice(0, MAX_AVATAR_COUNT)}
        size={20}
        maxCount={MAX_AVATAR_COUNT}
      />
      {options.map(({ choice, icon, tone }) => (
        <View key={choice} style={styles.count}>
          <Icon name={icon} size={13} color={tones[tone].foreground} />
          <Text variant="caption" color={tones[tone].foreground}>
            {tally[choice].length}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tally: { minHeight: 24, marginTop: 2, overflow: 'hidden' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
