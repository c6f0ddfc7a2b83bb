import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../styles/tokens';

/** Chooses one of `kinds` (`{ filterLabel, icon }` by name) or null. `children` are leading chips. */
export function KindFilter({ kinds, value, onChange, style, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
      {Object.entries(kinds).map(([kind, { filterLabel, icon }]) => (
        <Chip
          key={kind}
          role="checkbox"
          aria-checked={value === kind}
          label={filterLabel}
          icon={icon}
          isSelected={value === kind}
          onPress={() => onChange(value === kind ? null : kind)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
