import { createContext, memo, useContext } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon, IconCircle } from '../../../components/Icon';
import { NumberCircle } from '../../../components/NumberCircle';
import { createStyles } from '../../../styles/theme';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { ItemSummary } from './ItemSummary';

/** The id of the selected or dragged item. A context, so that a change renders only card frames. */
export const HighlightedItemContext = createContext(null);

/** An idea has no `itemIndex`. */
export const ItemRow = memo(function ItemRow({ tripId, item, dayIndex, itemIndex, onSelect }) {
  const styles = useStyles();
  const isIdea = itemIndex === undefined;
  return (
    <DraggableCard testID={isIdea ? 'idea-row' : `day-${dayIndex + 1}-item`} itemId={item.id}>
      <ItemSummary
        tripId={tripId}
        item={item}
        leading={
          isIdea ? (
            <IconCircle name="bulb" tone="accent" size={30} />
          ) : (
            <NumberCircle number={itemIndex + 1} isDone={item.isDone} />
          )
        }
        onSelect={onSelect}
        style={styles.main}
      />
      <RecordMarks tripId={tripId} record={item} />
    </DraggableCard>
  );
});

/** The handle is hidden from assistive technology, which moves items with the item sheet. */
function DraggableCard({ testID, itemId, children }) {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isHighlighted = useContext(HighlightedItemContext) === itemId;
  return (
    <View testID={testID} style={[styles.card, isHighlighted && styles.selected]}>
      {children}
      <Pressable
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        delayPressIn={0}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="reorder-two" size={22} color="borderStrong" />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { ...shadows.floating, borderColor: colors.accent },
  main: { flex: 1, paddingLeft: spacing.md },
  handle: {
    width: 48,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
}));
