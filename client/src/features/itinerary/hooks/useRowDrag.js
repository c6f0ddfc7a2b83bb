import { useCallback, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../../styles/tokens';
import { getDropTarget } from '../itineraryRows';

const DROP_ANIMATION_MS = durationsMs.fast;
const DROP_TIMEOUT_MS = 4 * DROP_ANIMATION_MS;

/** react-native-web renders every mounted cell on each list update, so it mounts fewer. */
const WINDOW_SIZE = Platform.select({ web: 3, default: 5 });

/** A row dragged this far widens the render window, so that it stays mounted while scrolling. */
const LONG_DRAG_ROW_COUNT = 5;
const LONG_DRAG_WINDOW_SIZE = 21;

/** On a phone an active pan cancels the press under it, so a short distance would drop taps. */
function createPanGesture() {
  return Platform.OS === 'web' ? Gesture.Pan().minDistance(2) : Gesture.Pan();
}

/**
 * Connects ReorderableList to `onMove(item, target)`. The list identifies rows by index, so the
 * returned `rows` stay frozen during a drag and other members' edits appear after the drop.
 */
export function useRowDrag(liveRows, onMove) {
  const [drag, setDrag] = useState(null);
  const rows = drag?.rows ?? liveRows;
  const panGesture = useMemo(() => createPanGesture(), []);
  const freezeRows = useCallback((sourceIndex) => setDrag({ rows, sourceIndex }), [rows]);
  const releaseRows = useCallback(() => setDrag(null), []);

  const trackDistance = useCallback((index) => {
    setDrag((currentDrag) => {
      const isLong = Math.abs(index - currentDrag?.sourceIndex) >= LONG_DRAG_ROW_COUNT;
      return isLong && !currentDrag.isLong ? { ...currentDrag, isLong } : currentDrag;
    });
  }, []);

  const dropRow = useCallback(
    (sourceIndex, targetIndex) => {
      const target = getDropTarget(rows, sourceIndex, targetIndex);
      if (target) onMove(rows[sourceIndex].item, target);
      setDrag(sourceIndex === targetIndex ? null : { rows, isDropped: true });
    },
    [rows, onMove],
  );

  // The list omits `onReorder` when a row is released exactly on its target.
  useEffect(() => {
    if (!drag?.isDropped) return undefined;
    const timer = setTimeout(releaseRows, DROP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [drag, releaseRows]);

  const onDragStart = useCallback(
    ({ index }) => {
      'worklet';
      scheduleOnRN(freezeRows, index);
    },
    [freezeRows],
  );

  const onIndexChange = useCallback(
    ({ index }) => {
      'worklet';
      scheduleOnRN(trackDistance, index);
    },
    [trackDistance],
  );

  const onDragEnd = useCallback(
    ({ from, to }) => {
      'worklet';
      scheduleOnRN(dropRow, from, to);
    },
    [dropRow],
  );

  return {
    rows,
    isDragging: drag !== null,
    draggedItemId: rows[drag?.sourceIndex]?.item.id,
    dragProps: {
      windowSize: drag?.isLong ? LONG_DRAG_WINDOW_SIZE : WINDOW_SIZE,
      panGesture,
      onDragStart,
      onIndexChange,
      onDragEnd,
      onReorder: releaseRows,
      animationDuration: DROP_ANIMATION_MS,
    },
  };
}
