import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup } from '../../../components/Chip';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

export const ALL_AUTHORS = '*';

/** Until the whole `journal` is loaded, any member may turn out to be an author. */
export function AuthorFilter({ journal: { journey, rows, isComplete }, value, onChange }) {
  const { userId } = useSession();
  const authorIds = new Set([
    ...rows.map(({ entry }) => entry.authorId),
    ...(isComplete ? [] : journey.memberIds),
    ...(value === ALL_AUTHORS ? [] : [value]),
  ]);
  const options = useTripMembers(journey, [...authorIds].sort())
    .map((author) => ({
      value: author.userId,
      label: author.userId === userId ? 'Me' : author.name,
    }))
    .sort((a, b) => (b.value === userId) - (a.value === userId) || a.label.localeCompare(b.label));
  if (options.length < 2 && value === ALL_AUTHORS) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <ChipGroup
        label="Show entries by"
        options={[{ value: ALL_AUTHORS, label: 'Everyone' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
