import { SectionList, StyleSheet, View } from 'react-native';
import { useContentBottomPadding } from '../../../components/Screen';
import { TitledSection } from '../../../components/TitledSection';
import { spacing } from '../../../styles/tokens';

/** `sections` are `{ key, title, data }`; `renderRow(item, section)` draws one card. */
export function SectionedList({ renderRow, ...listProps }) {
  const paddingBottom = useContentBottomPadding();
  return (
    <SectionList
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom }]}
      renderSectionHeader={({ section }) => (
        <TitledSection title={section.title} style={styles.title} />
      )}
      renderItem={({ item, section }) => <View style={styles.row}>{renderRow(item, section)}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  title: { paddingTop: spacing.xl },
  row: { paddingTop: spacing.sm },
});
