import { BOOKING_TYPES, getBookingType, sortBookings } from '@roamfold/domain/bookings';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { useTripRecords } from '../../tripData/hooks/useTrip';
import { TYPE_TEXTS } from '../bookingTexts';
import { BookingCard } from '../components/BookingCard';
import { BookingFormSheet } from '../components/BookingFormSheet';
import { BookingSheet } from '../components/BookingSheet';

// The itinerary loads the sheet from this chunk: code shared by two chunks loads at launch.
export { BookingSheet };

function buildSections(bookings) {
  const sortedBookings = sortBookings(bookings);
  return BOOKING_TYPES.map((type) => ({
    key: type,
    data: sortedBookings.filter((booking) => getBookingType(booking) === type),
  })).filter(({ data }) => data.length > 0);
}

function renderSectionHeader({ section }) {
  return (
    <Text role="heading" aria-level={2} variant="section" style={styles.heading}>
      {TYPE_TEXTS[section.key].sectionTitle}
    </Text>
  );
}

export function BookingsTab({ tripId }) {
  const bookings = useTripRecords(tripId, 'bookings');
  const sections = useMemo(() => buildSections(bookings), [bookings]);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [newBookingType, setNewBookingType] = useState(null);
  const [selectedId, setSelectedId] = useState(null);

  return (
    <>
      <SectionList
        sections={sections}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item }) => (
          <BookingCard tripId={tripId} booking={item} onSelect={setSelectedId} />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="ticket-outline"
            title="No bookings yet"
            message="Keep flights, stays, tickets, maps and links here. They’re available offline."
          />
        }
      />
      <ScreenFooter>
        <Button label="Add booking" icon="add" onPress={() => setIsChoosingType(true)} />
      </ScreenFooter>
      <ActionMenu
        title="Add a booking"
        isOpen={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        actions={BOOKING_TYPES.map((type) => ({
          label: TYPE_TEXTS[type].name,
          subtitle: TYPE_TEXTS[type].description,
          icon: TYPE_TEXTS[type].icon,
          onPress: () => setNewBookingType(type),
        }))}
      />
      {newBookingType && (
        <BookingFormSheet
          tripId={tripId}
          type={newBookingType}
          onClose={() => setNewBookingType(null)}
        />
      )}
      {selectedId && (
        <BookingSheet tripId={tripId} bookingId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
});
