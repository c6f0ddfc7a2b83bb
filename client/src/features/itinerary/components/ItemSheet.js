import { IDEAS_DAY_ID, itineraryItemKind } from '@roamfold/domain/itinerary';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { useTripEditor } from '../../tripData/useTripEditor';
import { formatDayWithDate } from '../dayNames';
import { ITEM_SHEET_SECTIONS } from '../itemSheetSections';
import { MoveItemOptions } from './MoveItemOptions';

/** Shows the live item `itemId`, and closes when it is deleted. */
export function ItemSheet({ tripId, days, itemId, onEdit, onClose }) {
  const editor = useTripEditor(tripId);
  const [isMoving, setIsMoving] = useState(false);
  const day = days.find(({ items }) => items.some(({ id }) => id === itemId));

  useEffect(() => {
    if (!day) onClose();
  }, [day, onClose]);

  if (!day) return null;
  const item = day.items.find(({ id }) => id === itemId);
  const isIdea = day.id === IDEAS_DAY_ID;
  return (
    <Sheet title={item.title} subtitle={formatDayWithDate(day)} onClose={onClose}>
      {isMoving ? (
        <MoveItemOptions tripId={tripId} days={days} day={day} item={item} onClose={onClose} />
      ) : (
        <>
          {Object.entries(ITEM_SHEET_SECTIONS).map(([name, Section]) => (
            <Section key={name} tripId={tripId} day={day} item={item} onClose={onClose} />
          ))}
          <Row style={styles.actions}>
            <Button
              isCompact
              variant={isIdea ? 'secondary' : 'primary'}
              icon="create-outline"
              label="Edit"
              onPress={() => onEdit({ day, item })}
              style={styles.action}
            />
            <Button
              isCompact
              variant={isIdea ? 'primary' : 'secondary'}
              icon={isIdea ? 'calendar-outline' : 'swap-vertical'}
              label={isIdea ? 'Plan it' : 'Move'}
              onPress={() => setIsMoving(true)}
              style={styles.action}
            />
            <Button
              isCompact
              variant="danger"
              icon="trash-outline"
              label="Delete"
              onPress={() => editor.deleteRecord(itineraryItemKind, item)}
              style={styles.action}
            />
          </Row>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, action: { flexGrow: 1 } });
