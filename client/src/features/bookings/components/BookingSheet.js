import { bookingKind, getBookingType } from '@roamfold/domain/bookings';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { ParticipantsLine } from '../../participants/ParticipantsLine';
import { useTrip, useTripDocuments } from '../../tripData/useTrip';
import { useTripEditor } from '../../tripData/useTripEditor';
import { formatBookingSummary } from '../bookingTexts';
import { BookingDetails } from './BookingDetails';
import { BookingFormSheet } from './BookingFormSheet';

/** Shows the live booking `bookingId` and its form. It closes when the booking is deleted. */
export function BookingSheet({ tripId, bookingId, onClose }) {
  const trip = useTrip(tripId);
  const editor = useTripEditor(tripId);
  const booking = useTripDocuments(tripId, 'bookings')[bookingId];
  // The booking as it was when the form opened, which is the base of the edit.
  const [editedBooking, setEditedBooking] = useState(null);
  const isMissing = !trip || (!booking && !editedBooking);

  useEffect(() => {
    if (isMissing) onClose();
  }, [isMissing, onClose]);

  if (isMissing) return null;
  if (editedBooking) {
    const type = getBookingType(editedBooking);
    return (
      <BookingFormSheet tripId={tripId} type={type} booking={editedBooking} onClose={onClose} />
    );
  }
  return (
    <Sheet title={booking.title} subtitle={formatBookingSummary(booking)} onClose={onClose}>
      <BookingDetails booking={booking} />
      <ParticipantsLine tripId={tripId} record={booking} />
      <Row>
        <Button
          isCompact
          variant="primary"
          icon="create-outline"
          label="Edit"
          onPress={() => setEditedBooking(booking)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => editor.deleteRecord(bookingKind, booking)}
          style={styles.action}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
