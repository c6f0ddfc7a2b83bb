import { formatCount } from '@roamfold/domain/text';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';

function getIconProps({ isClosed, isMultiple }, { isLeading }, isSelected) {
  if (isClosed && isLeading) return { name: 'trophy', color: 'accentText' };
  if (isClosed) return { name: 'remove', color: 'borderStrong' };
  if (isSelected) return { name: isMultiple ? 'checkbox' : 'checkmark-circle', color: 'primary' };
  return { name: isMultiple ? 'square-outline' : 'ellipse-outline', color: 'borderStrong' };
}

/** `option` is an entry of `tallyPoll`. */
export function PollOption({ trip, poll, option, isSelected, isAbbreviated, onToggle }) {
  const styles = useStyles();
  const { text, voterIds, isLeading } = option;
  const voterNames = useMemberNames(trip, voterIds, { isAbbreviated });
  const label = [text, formatCount(voterIds.length, 'vote'), voterNames].filter(Boolean).join(', ');
  const content = (
    <>
      <Icon size={22} {...getIconProps(poll, option, isSelected)} />
      <View style={styles.details}>
        <Row align="flex-start">
          <Text variant="strong" style={styles.text}>
            {text}
          </Text>
          <Text variant="strong" color="textMuted">
            {voterIds.length}
          </Text>
        </Row>
        <View aria-hidden>
          <ProgressBar
            value={voterIds.length}
            max={trip.memberIds.length}
            color={isLeading ? 'accent' : 'borderStrong'}
            style={styles.bar}
          />
        </View>
        <Text variant="meta" color="textMuted">
          {voterNames || 'No votes'}
        </Text>
      </View>
    </>
  );
  if (poll.isClosed) return <View style={styles.option}>{content}</View>;
  return (
    <Touchable
      role={poll.isMultiple ? 'checkbox' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.option}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  option: { paddingVertical: 6, flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  text: { flex: 1 },
  bar: { height: 6 },
}));
