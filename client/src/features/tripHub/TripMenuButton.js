import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/Button';
import { TRIP_MENU_ENTRIES } from './tripMenuEntries';
import { useTripActions } from './useTripActions';

export function TripMenuButton({ trip }) {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useTripActions(trip, TRIP_MENU_ENTRIES);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Trip menu" onPress={() => setIsOpen(true)} />
      <ActionMenu
        isOpen={isOpen}
        title={trip.title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
