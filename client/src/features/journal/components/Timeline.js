import { groupEntriesByDate } from '@roamfold/domain/journalViews';
import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/tokens';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';
import { formatJournalDay } from '../journalTexts';
import { DayHeader } from './DayHeader';
import { EntryCard } from './EntryCard';

const listAuthorIds = (rows) => [...new Set(rows.map(({ entry }) => entry.authorId))];

/** Returns the Avatar props of those who wrote `rows`, former members included; none when solo. */
function useAuthors(journey, rows) {
  const authorIds = useMemo(() => listAuthorIds(rows).sort(), [rows]);
  return useTripMembers(journey, journey.type === 'group' ? authorIds : []);
}

function getRowKey({ date, tripId, entry }) {
  return date ?? `${tripId}/${entry.authorId}/${entry.id}`;
}

/** A virtualized list of sorted journal `rows` under a heading per day. */
export function Timeline({ journey, rows, paddingBottom = spacing.lg, ...listProps }) {
  const authors = useAuthors(journey, rows);
  const data = useMemo(
    () => groupEntriesByDate(rows, journey).flatMap((day) => [day, ...day.rows]),
    [rows, journey],
  );
  const renderRow = useCallback(
    ({ item }) => {
      const authorIds = listAuthorIds(item.rows ?? [item]);
      const rowAuthors = authors.filter(({ userId }) => authorIds.includes(userId));
      return (
        <View style={styles.row}>
          {item.entry ? (
            <EntryCard tripId={item.tripId} entry={item.entry} author={rowAuthors[0]} />
          ) : (
            <DayHeader
              title={formatJournalDay(item, journey)}
              date={item.date}
              authors={rowAuthors}
            />
          )}
        </View>
      );
    },
    [authors, journey],
  );
  return (
    <FlatList
      testID="journal-timeline"
      data={data}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
