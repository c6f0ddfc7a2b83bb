import { IDEAS_DAY_ID, itineraryItemKind } from '@roamfold/domain/itinerary';
import { useEffect, useState } from 'react';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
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
  const editAction = {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => onEdit({ day, item }),
  };
  const moveAction = {
    label: isIdea ? 'Plan it' : 'Move',
    icon: isIdea ? 'calendar-outline' : 'swap-vertical',
    onPress: () => setIsMoving(true),
  };
  const [otherAction, mainAction] = isIdea ? [editAction, moveAction] : [moveAction, editAction];
  const footer = !isMoving && (
    <ButtonRow
      isCompact
      actions={[
        { ...otherAction, variant: 'secondary' },
        { ...mainAction, variant: 'primary' },
      ]}
      onDelete={() => editor.deleteRecord(itineraryItemKind, item)}
    />
  );
  return (
    <Sheet title={item.title} subtitle={formatDayWithDate(day)} footer={footer} onClose={onClose}>
      {isMoving ? (
        <MoveItemOptions tripId={tripId} days={days} day={day} item={item} onClose={onClose} />
      ) : (
        Object.entries(ITEM_SHEET_SECTIONS).map(([name, Section]) => (
          <Section key={name} tripId={tripId} day={day} item={item} onClose={onClose} />
        ))
      )}
    </Sheet>
  );
}
