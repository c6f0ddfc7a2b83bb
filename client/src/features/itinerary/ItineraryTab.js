import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { spacing } from '../../styles/tokens';
import { LazyBookingSheet } from '../bookings/LazyBookingSheet';
import { GenerateButton } from '../generation/GenerateButton';
import { useItineraryDays } from '../tripData/useTrip';
import { DayChips } from './components/DayChips';
import { ItemFormSheet } from './components/ItemFormSheet';
import { ItemSheet } from './components/ItemSheet';
import { ItineraryList } from './components/ItineraryList';

export function ItineraryTab({ tripId, dayId, onDayChange }) {
  const days = useItineraryDays(tripId);
  const activeDay = days.find(({ id }) => id === dayId) ?? days[0];
  const [selectedItemId, setSelectedItemId] = useState(null);
  const [selectedBookingId, setSelectedBookingId] = useState(null);
  // `{ day, item? }`. The item is kept as it was when the form opened: it is the base of the edit.
  const [formTarget, setFormTarget] = useState(null);
  const openNewItemForm = useCallback((day) => setFormTarget({ day }), []);

  function openEditForm(target) {
    setSelectedItemId(null);
    setFormTarget(target);
  }

  return (
    <>
      <Row>
        <DayChips
          tripId={tripId}
          days={days}
          activeDayIndex={activeDay.dayIndex}
          onSelect={onDayChange}
        />
        <GenerateButton tripId={tripId} kind="itinerary" style={styles.generateButton} />
      </Row>
      <ItineraryList
        tripId={tripId}
        days={days}
        activeDayId={activeDay.id}
        selectedItemId={selectedItemId ?? formTarget?.item?.id}
        onDayChange={onDayChange}
        onSelectItem={setSelectedItemId}
        onSelectBooking={setSelectedBookingId}
        onAddItem={openNewItemForm}
      />
      {selectedItemId && (
        <ItemSheet
          tripId={tripId}
          days={days}
          itemId={selectedItemId}
          onEdit={openEditForm}
          onClose={() => setSelectedItemId(null)}
        />
      )}
      {selectedBookingId && (
        <LazyBookingSheet
          tripId={tripId}
          bookingId={selectedBookingId}
          onClose={() => setSelectedBookingId(null)}
        />
      )}
      {formTarget && (
        <ItemFormSheet tripId={tripId} {...formTarget} onClose={() => setFormTarget(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  generateButton: { marginTop: spacing.xs, marginRight: spacing.lg, paddingHorizontal: spacing.md },
});
