import { createContext, memo, useContext } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';
import { NumberCircle } from '../../../components/NumberCircle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { RecordMarks } from '../../syncStatus/RecordMarks';

/** The id of the selected or dragged item. A context, so that a change renders only card frames. */
export const HighlightedItemContext = createContext(null);

export const ItemRow = memo(function ItemRow({
  tripId,
  item,
  dayIndex,
  itemIndex,

  onSelect,
}) {
  const styles = useStyles();
  const details = [item.placeName, item.note?.split('\n')[0]].filter(Boolean).join(' · ');
  return (
    <DraggableCard testID={`day-${dayIndex + 1}-item`} itemId={item.id}>
      <Touchable
        label={[item.title, item.time, item.placeName].filter(Boolean).join(', ')}
        onPress={() => onSelect(item.id)}
        style={styles.main}
      >
        <NumberCircle number={itemIndex + 1} />
        <View style={styles.texts}>
          <Text testID="item-title" variant="strong" numberOfLines={item.time || details ? 1 : 2}>
            {item.title}
          </Text>
          {item.time || details ? (
            <Text variant="meta" color="textMuted" numberOfLines={1}>
              {item.time ? (
                <Text variant="label" color="teal">
                  {item.time}
                </Text>
              ) : null}
              {item.time && details ? ' · ' : null}
              {details}
            </Text>
          ) : null}
        </View>
      </Touchable>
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
  main: {
    flex: 1,
    paddingLeft: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  handle: {
    width: 48,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
}));
