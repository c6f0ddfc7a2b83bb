import { useNavigation } from '@react-navigation/native';
import { getAnswer } from '@roamfold/domain/answers';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccount } from '../../../hooks/useAccount';
import { createStyles } from '../../../styles/theme';

/** The itinerary's first row. `children` are placed beside the toggle. */
export function IdeasHeader({ trip, ideas, isExpanded, onToggle, children }) {
  const styles = useStyles();
  const { userId } = useAccount();
  const unansweredCount =
    trip.memberIds.length > 1 ? ideas.filter((idea) => !getAnswer(idea, userId)).length : 0;
  const status = unansweredCount > 0 ? `${unansweredCount} to answer` : ideas.length || 'None yet';
  return (
    <Row align="stretch" style={styles.header}>
      <Touchable
        label={`Ideas: ${status}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Icon name="bulb" size={16} color="accentText" />
        <View style={styles.texts}>
          <Text variant="label">Ideas</Text>
          <Text variant="meta" color="accentText" numberOfLines={1}>
            {status}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accentText" />
      </Touchable>
      {children}
    </Row>
  );
}

export function IdeasFooter({ tripId, ideaCount, onAddIdea }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row align="stretch" style={styles.footer}>
      <Button
        variant="plain"
        isCompact
        icon="add"
        label="Suggest an idea"
        onPress={onAddIdea}
        style={styles.addButton}
      />
      {ideaCount > 0 && (
        <Button
          variant="secondary"
          isCompact
          label={`All ideas (${ideaCount})`}
          onPress={() => navigation.navigate('Ideas', { tripId })}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { flex: 1 },
  toggle: {
    flex: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  footer: { flex: 1 },
  addButton: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
