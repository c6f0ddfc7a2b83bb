import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/Dialog';
import { showNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { getErrorMessage } from '../../../services/errorMessages';

export function DeleteTripButton({ trip, onConfirm }) {
  const { backend } = useServices();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteTrip() {
    const audience = trip.memberIds.length > 1 ? ' for every member' : '';
    const isConfirmed = await confirmAction({
      title: `Delete ${trip.journeyId ? `part ${trip.partIndex + 1} of ` : ''}“${trip.title}”?`,
      message: `Its itinerary, packing list, bookings and journal are deleted${audience}. This can’t be undone.`,
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    setIsDeleting(true);
    try {
      await backend.call('deleteTrip', { tripId: trip.id });
      navigation.popTo('Tabs', { screen: 'Trips' });
      showNotice({ message: `Deleted “${trip.title}”`, tone: 'success' });
    } catch (error) {
      setIsDeleting(false);
      showNotice({ message: getErrorMessage(error), tone: 'danger' });
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label="Delete trip"
      isLoading={isDeleting}
      onPress={deleteTrip}
    />
  );
}
