import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findRowAtOffset, getAnchoredOffset } from '../itineraryRows';

/** A day becomes active when its header is this close to the top of the list. */
const ACTIVATION_DISTANCE = 56;

/**
 * Keeps the scroll offset and `activeDayId` in step in both directions, and keeps the visible rows
 * still when rows above them change. Returns props for the list.
 */
export function useDayScroll({ rows, isDragging, activeDayId, onDayChange }) {
  const listRef = useRef(null);
  const [initialScrollIndex] = useState(() => rows.findIndex(({ day }) => day.id === activeDayId));
  const viewRef = useRef({ rows, dayId: activeDayId, offset: rows[initialScrollIndex].offset });

  useLayoutEffect(() => {
    const view = viewRef.current;
    const requestedRow =
      activeDayId !== view.dayId && rows.find(({ day }) => day.id === activeDayId);
    // After a drop, the list has already animated the rows to their new offsets.
    const anchoredOffset = view.isDragging
      ? view.offset
      : getAnchoredOffset(view.rows, rows, view.offset);
    const offset = requestedRow ? requestedRow.offset : anchoredOffset;
    viewRef.current = { rows, isDragging, dayId: activeDayId, offset };
    if (offset !== view.offset) listRef.current.scrollToOffset({ offset, animated: false });
  }, [rows, isDragging, activeDayId]);

  const handleScroll = useCallback(
    (offset) => {
      const view = viewRef.current;
      const dayId = findRowAtOffset(view.rows, offset + ACTIVATION_DISTANCE).day.id;
      viewRef.current = { ...view, dayId, offset };
      if (dayId !== view.dayId) onDayChange(dayId);
    },
    [onDayChange],
  );

  const onScroll = useAnimatedScrollHandler((event) => {
    scheduleOnRN(handleScroll, event.contentOffset.y);
  });

  return { ref: listRef, initialScrollIndex, onScroll };
}
