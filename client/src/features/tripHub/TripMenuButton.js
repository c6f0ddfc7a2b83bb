import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { TRIP_MENU_ENTRIES } from './tripMenuEntries';

export function TripMenuButton({ trip }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const visibleEntries = TRIP_MENU_ENTRIES.filter(
    ({ isVisible }) => isVisible?.({ trip, userId }) ?? true,
  );
  const actions = visibleEntries.map(({ label, icon, routeName }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { tripId: trip.id }),
  }));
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
