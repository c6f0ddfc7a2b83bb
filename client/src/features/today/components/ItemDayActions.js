import { getTripStatus } from '@roamfold/domain/time';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useItemActions } from '../hooks/useItemActions';

/** A section of the item sheet. Done and Write appear once the trip has started. */
export function ItemDayActions({ tripId, day, item, onClose }) {
  const hasStarted = getTripStatus(useTrip(tripId), useNow()) !== 'planning' && Boolean(day.date);
  const { setIsDone, startEntry, openPlace } = useItemActions(tripId, item);
  if (!hasStarted && !item.placeName) return null;

  function closeAndStartEntry() {
    onClose();
    startEntry();
  }

  return (
    <Row style={styles.row}>
      {hasStarted && (
        <>
          <Chip
            role="checkbox"
            icon="checkmark"
            label="Done"
            aria-checked={Boolean(item.isDone)}
            isSelected={item.isDone}
            onPress={() => setIsDone(!item.isDone)}
          />
          <Chip
            icon="book-outline"
            label="Write"
            accessibilityLabel="Write a journal entry"
            onPress={closeAndStartEntry}
          />
        </>
      )}
      {item.placeName && (
        <Chip
          icon="navigate-outline"
          label="Maps"
          accessibilityLabel="Open in Maps"
          onPress={openPlace}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' } });
