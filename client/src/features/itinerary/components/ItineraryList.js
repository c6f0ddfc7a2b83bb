import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useContentBottomPadding } from '../../../components/Screen';
import { spacing } from '../../../styles/tokens';
import { BookingDayRow } from '../../bookings/components/BookingDayRow';
import { IdeasFooter, IdeasHeader } from '../../ideas/components/ideasRows';
import { LegHeader } from '../../journeys/components/LegHeader';
import { PlanFilterButton } from '../../participants/components/PlanFilterButton';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useDayScroll } from '../hooks/useDayScroll';
import { useItineraryRows } from '../hooks/useItineraryRows';
import { useMoveItem } from '../hooks/useMoveItem';
import { useRowDrag } from '../hooks/useRowDrag';
import { DayFooter, DayHeader } from './dayRows';
import { HighlightedItemContext, ItemRow } from './ItemRow';

const CELL_ANIMATIONS = { opacity: 0.94 };

/** The rows are frozen during a drag and its drop, so edits in that time render no cell. */
const MemoizedList = memo(ReorderableList);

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
  ideasDay,
  activeDayId,
  selectedItemId,
  onDayChange,
  onSelectItem,
  onSelectBooking,
  onAddItem,
}) {
  const { height: windowHeight } = useWindowDimensions();
  const trip = useTrip(tripId);
  const {
    rows: liveRows,
    areIdeasExpanded,
    setAreIdeasExpanded,
    planMemberId,
    setPlanMemberId,
  } = useItineraryRows(trip, days, ideasDay);
  const { rows, isDragging, draggedItemId, dragProps } = useRowDrag(liveRows, useMoveItem(tripId));
  const scrollProps = useDayScroll({ rows, isDragging, activeDayId, onDayChange });
  const [listHeight, setListHeight] = useState(windowHeight);
  // Leaves room for the last day to scroll to the top, so that its chip can become active.
  const paddingBottom = Math.max(useContentBottomPadding(), listHeight - getLastDayHeight(rows));
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.height > 0) setListHeight(layout.height);
  }, []);

  const renderRow = useCallback(
    ({ item: { type, day, item, itemIndex, entry, listedItemCount, height } }) => (
      <View style={[styles.row, { height }]}>
        {type === 'ideasHeader' && (
          <IdeasHeader
            trip={trip}
            ideas={ideasDay.items}
            isExpanded={areIdeasExpanded}
            onToggle={() => setAreIdeasExpanded(!areIdeasExpanded)}
          >
            {trip.memberIds.length > 1 && (
              <PlanFilterButton trip={trip} memberId={planMemberId} onChange={setPlanMemberId} />
            )}
          </IdeasHeader>
        )}
        {type === 'ideasFooter' && (
          <IdeasFooter
            tripId={tripId}
            ideaCount={ideasDay.items.length}
            onAddIdea={() => onAddItem(ideasDay)}
          />
        )}
        {type === 'leg' && <LegHeader tripId={tripId} leg={day.leg} />}
        {type === 'header' && (
          <DayHeader tripId={tripId} day={day} listedItemCount={listedItemCount} />
        )}
        {type === 'booking' && <BookingDayRow entry={entry} onSelect={onSelectBooking} />}
        {type === 'footer' && <DayFooter day={day} onAddItem={onAddItem} />}
        {item && (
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
    [
      tripId,
      trip,
      ideasDay,
      areIdeasExpanded,
      setAreIdeasExpanded,
      planMemberId,
      setPlanMemberId,
      onSelectItem,
      onSelectBooking,
      onAddItem,
    ],
  );

  return (
    <HighlightedItemContext value={draggedItemId ?? selectedItemId}>
      <MemoizedList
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
        onLayout={handleLayout}
        style={styles.list}
        contentContainerStyle={contentStyle}
      />
    </HighlightedItemContext>
  );
});

const styles = StyleSheet.create({
  // useDayScroll anchors the rows on every platform; a browser's own anchoring would add to it.
  list: { overflowAnchor: 'none' },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
