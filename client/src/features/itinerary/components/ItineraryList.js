import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useContentBottomPadding } from '../../../components/Screen';
import { spacing } from '../../../styles/tokens';
import { BookingDayRow } from '../../bookings/components/BookingDayRow';
import { useBookingEntries } from '../../bookings/useBookingEntries';
import { LegHeader } from '../../journeys/components/LegHeader';
import { useDayScroll } from '../hooks/useDayScroll';
import { useMoveItem } from '../hooks/useMoveItem';
import { useRowDrag } from '../hooks/useRowDrag';
import { buildItineraryRows } from '../itineraryRows';
import { DayFooter, DayHeader } from './dayRows';
import { HighlightedItemContext, ItemRow } from './ItemRow';

const MAX_FONT_SCALE = 2;
const CELL_ANIMATIONS = { opacity: 0.94 };

/** Browsers report no layout for a row that only moved, so a new offset has to remount it. */
function getRowKey(row) {
  return `${row.key}@${row.offset}`;
}

function getRowLayout(rows, index) {
  return { index, length: rows[index].height, offset: rows[index].offset };
}

/** Returns the height from the last day's header to the end of the list. */
function getLastDayHeight(rows) {
  const lastRow = rows.at(-1);
  return lastRow.offset + lastRow.height - rows.findLast(({ type }) => type === 'header').offset;
}

export const ItineraryList = memo(function ItineraryList({
  tripId,
  days,
  activeDayId,
  selectedItemId,
  onDayChange,
  onSelectItem,
  onSelectBooking,
  onAddItem,
}) {
  const window = useWindowDimensions();
  const fontScale = Math.min(Math.max(window.fontScale, 1), MAX_FONT_SCALE);
  const bookingEntries = useBookingEntries(tripId);
  const liveRows = useMemo(
    () => buildItineraryRows(days, fontScale, bookingEntries),
    [days, fontScale, bookingEntries],
  );
  const { rows, isDragging, draggedItemId, dragProps } = useRowDrag(liveRows, useMoveItem(tripId));
  const scrollProps = useDayScroll({ rows, isDragging, activeDayId, onDayChange });
  const [listHeight, setListHeight] = useState(window.height);
  // Leaves room for the last day to scroll to the top, so that its chip can become active.
  const paddingBottom = Math.max(useContentBottomPadding(), listHeight - getLastDayHeight(rows));

  const renderRow = useCallback(
    ({ item: { type, day, item, itemIndex, entry, height } }) => (
      <View style={[styles.row, { height }]}>
        {type === 'leg' && <LegHeader tripId={tripId} leg={day.leg} />}
        {type === 'header' && <DayHeader day={day} />}
        {type === 'booking' && <BookingDayRow entry={entry} onSelect={onSelectBooking} />}
        {type === 'footer' && <DayFooter day={day} onAddItem={onAddItem} />}
        {type === 'item' && (
          <ItemRow
            tripId={tripId}
            item={item}
            dayIndex={day.dayIndex}
            itemIndex={itemIndex}
            onSelect={onSelectItem}
          />
        )}
      </View>
    ),
    [tripId, onSelectItem, onSelectBooking, onAddItem],
  );

  return (
    <HighlightedItemContext value={draggedItemId ?? selectedItemId}>
      <ReorderableList
        {...dragProps}
        {...scrollProps}
        testID="itinerary-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemLayout={getRowLayout}
        cellAnimations={CELL_ANIMATIONS}
        // Memoizes FlatList's row renderer; without it every list render renders every cell.
        strictMode
        maxToRenderPerBatch={4}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height || listHeight)}
        style={styles.list}
        contentContainerStyle={{ paddingBottom }}
      />
    </HighlightedItemContext>
  );
});

const styles = StyleSheet.create({
  // useDayScroll anchors the rows on every platform; a browser's own anchoring would add to it.
  list: { overflowAnchor: 'none' },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
