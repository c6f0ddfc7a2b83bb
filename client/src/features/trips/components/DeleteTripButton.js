import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/Dialog';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';

export function DeleteTripButton({ trip, onConfirm }) {
  const { backend } = useServices();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const label = trip.journeyId ? 'Delete this part' : 'Delete trip';
  const subject = `${trip.journeyId ? `part ${trip.partIndex + 1} of ` : ''}“${trip.title}”`;

  async function deleteTrip() {
    const audience = trip.memberIds.length > 1 ? ' for every member' : '';
    const isConfirmed = await confirmAction({
      title: `Delete ${subject}?`,
      message: `Its itinerary, packing list, bookings and journal are deleted${audience}. This can’t be undone.`,
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    setIsDeleting(true);
    try {
      await backend.call('deleteTrip', { tripId: trip.id });
      navigation.popTo('Tabs', { screen: 'Trips' });
      showNotice({ message: `Deleted ${subject}`, tone: 'success' });
    } catch (error) {
      setIsDeleting(false);
      showErrorNotice(error);
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      isLoading={isDeleting}
      onPress={deleteTrip}
    />
  );
}
