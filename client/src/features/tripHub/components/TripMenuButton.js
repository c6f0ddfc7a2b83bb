import { useState } from 'react';
import { useSelector } from 'react-redux';
import { UnreadIconButton } from '../../../components/CountBadge';
import { useAccount } from '../../../hooks/useAccount';
import { TRIP_MENU_ENTRIES } from '../tripMenuEntries';
import { TripMenuSheet } from './TripMenuSheet';

export function TripMenuButton({ trip }) {
  const { userId } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const unreadCount = useSelector((state) =>
    TRIP_MENU_ENTRIES.reduce(
      (count, entry) => count + (entry.selectUnreadCount?.(state, { trip, userId }) ?? 0),
      0,
    ),
  );
  return (
    <>
      <UnreadIconButton
        icon="ellipsis-horizontal"
        label="Trip menu"
        unreadCount={unreadCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TripMenuSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}
