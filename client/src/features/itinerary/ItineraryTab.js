import { useCallback, useState } from 'react';
import { LazyBookingSheet } from '../bookings/LazyBookingSheet';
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
      {days.length > 1 && (
        <DayChips
          tripId={tripId}
          days={days}
          activeDayIndex={activeDay.dayIndex}
          onSelect={onDayChange}
        />
      )}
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
