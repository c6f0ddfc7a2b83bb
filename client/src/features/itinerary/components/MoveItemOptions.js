import { IDEAS_DAY_ID, MAX_DAY_ITEM_COUNT } from '@roamfold/domain/itinerary';
import { formatCount } from '@roamfold/domain/text';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { formatDayName, formatDayWithDate } from '../dayNames';
import { useMoveItem } from '../hooks/useMoveItem';

/** The button alternative to dragging. */
export function MoveItemOptions({ tripId, days, day, item, onClose }) {
  const editor = useTripEditor(tripId);
  const moveItem = useMoveItem(tripId);
  const itemIndex = day.items.indexOf(item);
  const isIdea = day.id === IDEAS_DAY_ID;

  function moveAfterIndex(index) {
    moveItem(item, { targetDayId: day.id, afterItemId: day.items[index]?.id ?? null });
  }

  function moveToDay(targetDay) {
    const afterItemId = targetDay.items.at(-1)?.id ?? null;
    const mutationId = moveItem(item, { targetDayId: targetDay.id, afterItemId });
    if (!mutationId) return;
    editor.offerUndo(mutationId, `Moved to ${formatDayName(targetDay)}`);
    onClose();
  }

  return (
    <>
      {!isIdea && (
        <Row>
          <Text variant="strong" aria-live="polite" style={styles.position}>
            Number {itemIndex + 1} of {day.items.length}
          </Text>
          <IconButton
            variant="secondary"
            icon="arrow-up"
            label="Move up"
            isDisabled={itemIndex === 0}
            onPress={() => moveAfterIndex(itemIndex - 2)}
          />
          <IconButton
            variant="secondary"
            icon="arrow-down"
            label="Move down"
            isDisabled={item === day.items.at(-1)}
            onPress={() => moveAfterIndex(itemIndex + 1)}
          />
        </Row>
      )}
      <Field label={isIdea ? 'Choose a day' : 'Move to'}>
        {days
          .filter((otherDay) => otherDay !== day)
          .map((otherDay) => {
            const isFull =
              otherDay.id !== IDEAS_DAY_ID && otherDay.items.length >= MAX_DAY_ITEM_COUNT;
            return (
              <ListRow
                key={otherDay.id}
                icon="calendar-outline"
                title={formatDayWithDate(otherDay)}
                subtitle={isFull ? 'Full' : formatCount(otherDay.items.length, 'item')}
                isDisabled={isFull}
                onPress={() => moveToDay(otherDay)}
              />
            );
          })}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ position: { flex: 1 } });
