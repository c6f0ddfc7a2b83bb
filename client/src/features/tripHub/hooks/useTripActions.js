import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../../hooks/useAccount';

/** Turns the `entries` that are visible to the user into `{ label, icon, onPress }`. */
export function useTripActions(trip, entries) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  return entries
    .filter(({ isVisible }) => isVisible?.({ trip, userId }) ?? true)
    .map(({ label, icon, routeName }) => ({
      label,
      icon,
      onPress: () => navigation.navigate(routeName, { tripId: trip.id }),
    }));
}
