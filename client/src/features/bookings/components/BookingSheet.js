import { bookingKind, getBookingType } from '@roamfold/domain/bookings';
import { useEffect, useState } from 'react';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { ParticipantsLine } from '../../participants/components/ParticipantsLine';
import { useTrip, useTripDocuments } from '../../tripData/hooks/useTrip';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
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
  const editAction = {
    label: 'Edit',
    icon: 'create-outline',
    variant: 'primary',
    onPress: () => setEditedBooking(booking),
  };
  return (
    <Sheet
      title={booking.title}
      subtitle={formatBookingSummary(booking)}
      onClose={onClose}
      footer={
        <ButtonRow
          isCompact
          actions={[editAction]}
          onDelete={() => editor.deleteRecord(bookingKind, booking)}
        />
      }
    >
      <BookingDetails booking={booking} />
      <ParticipantsLine tripId={tripId} record={booking} />
    </Sheet>
  );
}
