import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { PACKING_FILTERS } from '../packingRows';
import { PackingHeader } from './PackingHeader';
import { PackingRow } from './PackingRow';

/** Compared by value: the header and each row subscribe themselves, so a tick skips the list. */
export const PackingList = memo(function PackingList({
  tripId,
  rows,
  filterName,
  onFilterChange,
  onEditItem,
}) {
  const styles = useStyles();

  function renderRow({ item: { key, category, ...rowProps } }) {
    if (!category) return <PackingRow tripId={tripId} onEdit={onEditItem} {...rowProps} />;
    return (
      <Text role="heading" aria-level={2} variant="card" style={styles.category}>
        {category}
      </Text>
    );
  }

  return (
    <FlatList
      testID="packing-list"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <PackingHeader tripId={tripId} filterName={filterName} onFilterChange={onFilterChange} />
      }
      ListEmptyComponent={<EmptyState {...PACKING_FILTERS[filterName].emptyState} />}
    />
  );
}, dequal);

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  category: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
}));
