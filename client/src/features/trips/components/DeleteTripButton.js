import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { showDialog } from '../../../components/Dialog';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useJourneyParts } from '../../journeys/hooks/useJourneyParts';

/** An action's `value` is `{ subject, shouldDeleteAllParts }`. */
function createDeletionDialog({ title, partIndex, memberIds }, partCount) {
  const subject = `“${title}”`;
  const partName = `part ${partIndex + 1}`;
  const actions =
    partCount === 1
      ? [{ label: 'Delete trip', value: { subject } }]
      : [
          { label: `Delete only ${partName}`, value: { subject: `${partName} of ${subject}` } },
          {
            label: 'Delete the whole journey',
            value: { subject, shouldDeleteAllParts: true },
          },
        ];
  const audience = memberIds.length > 1 ? ' for every member' : '';
  return {
    title: `Delete ${subject}?`,
    message: `Its itinerary, packing list, bookings and journal are deleted${audience}. This can’t be undone.`,
    actions: actions.map((action) => ({ ...action, variant: 'danger' })),
  };
}

export function DeleteTripButton({ trip, onConfirm }) {
  const { backend } = useServices();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const partCount = useJourneyParts(trip.id).length;

  async function deleteTrip() {
    const choice = await showDialog(createDeletionDialog(trip, partCount));
    if (!choice) return;
    const { subject, shouldDeleteAllParts = false } = choice;
    onConfirm();
    setIsDeleting(true);
    try {
      await backend.call('deleteTrip', { tripId: trip.id, shouldDeleteAllParts });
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
      label={partCount === 1 ? 'Delete trip' : 'Delete part or journey'}
      isLoading={isDeleting}
      onPress={deleteTrip}
    />
  );
}
