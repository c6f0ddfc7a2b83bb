import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';

const renderElement = ({ item }) => <View style={styles.row}>{item}</View>;

/** A virtualized column of unlike rows. `elements` each have a key. */
export function ElementList({ elements, ...listProps }) {
  return (
    <FlatList
      data={elements}
      renderItem={renderElement}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

export function ListHeading({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="section" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  row: { paddingBottom: spacing.md },
  heading: { marginTop: spacing.md },
});
