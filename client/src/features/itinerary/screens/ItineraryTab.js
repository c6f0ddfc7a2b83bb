import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../styles/tokens';
import { LazyBookingSheet } from '../../bookings/components/LazyBookingSheet';
import { GenerateButton } from '../../generation/components/GenerateButton';
import { useIdeasDay } from '../../ideas/hooks/useIdeasDay';
import { useItineraryDays } from '../../tripData/hooks/useTrip';
import { DayChips } from '../components/DayChips';
import { ItineraryList } from '../components/ItineraryList';
import { useItemSheets } from '../hooks/useItemSheets';

export function ItineraryTab({ tripId, dayId, onDayChange }) {
  const days = useItineraryDays(tripId);
  const activeDay = days.find(({ id }) => id === dayId) ?? days[0];
  const ideasDay = useIdeasDay(tripId);
  const { sheets, openItemId, openItem, openNewItemForm } = useItemSheets(tripId, [
    ideasDay,
    ...days,
  ]);
  const [bookingLocator, setBookingLocator] = useState(null);

  return (
    <>
      <Row>
        <DayChips
          tripId={tripId}
          days={days}
          activeDayIndex={activeDay.dayIndex}
          onSelect={onDayChange}
        />
        <GenerateButton
          tripId={tripId}
          kind="itinerary"
          isInToolbar
          style={styles.generateButton}
        />
      </Row>
      <ItineraryList
        tripId={tripId}
        days={days}
        activeDayId={activeDay.id}
        ideasDay={ideasDay}
        selectedItemId={openItemId}
        onDayChange={onDayChange}
        onSelectItem={openItem}
        onSelectBooking={setBookingLocator}
        onAddItem={openNewItemForm}
      />
      {sheets}
      {bookingLocator && (
        <LazyBookingSheet {...bookingLocator} onClose={() => setBookingLocator(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  generateButton: { marginTop: spacing.xs, marginRight: spacing.lg, paddingHorizontal: spacing.md },
});
