import { ScrollView } from 'react-native';
import { createStyles } from '../../styles/theme';
import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function isMatch({ name, handle }, query) {
  const words = `${handle} ${name}`.toLowerCase().split(/\s+/);
  return Boolean(handle) && words.some((word) => word.startsWith(query.toLowerCase()));
}

/** One row high, so that it fits between a small phone's keyboard and header. */
export function MentionSuggestions({ people, query, onSelect }) {
  const styles = useStyles();
  const matches = people.filter((person) => isMatch(person, query));
  if (matches.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {matches.map((person) => (
        <Touchable
          key={person.userId}
          label={`Mention ${person.name}`}
          onPress={() => onSelect(person)}
          style={styles.suggestion}
        >
          <Avatar {...person} size={28} />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {person.name}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  list: { gap: spacing.sm },
  suggestion: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { maxWidth: 160 },
}));
