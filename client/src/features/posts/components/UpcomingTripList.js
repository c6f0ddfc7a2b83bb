import { formatDateRange, getTripStatus } from '@roamfold/domain/time';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { useNow } from '../../../hooks/useNow';
import { useTrips } from '../../tripData/hooks/useTrips';

/** The user's trips that are not past, soonest first. */
export function UpcomingTripList({ onSelect, emptyMessage }) {
  const now = useNow();
  const trips = useTrips()
    .trips.filter((trip) => getTripStatus(trip, now) !== 'past')
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  return (
    <Stack gap="xs">
      {trips.map((trip) => (
        <ListRow
          key={trip.id}
          icon="briefcase-outline"
          title={trip.title}
          subtitle={formatDateRange(trip.startDate, trip.endDate)}
          onPress={() => onSelect(trip)}
        />
      ))}
      {trips.length === 0 && (
        <EmptyState icon="briefcase-outline" title="No trip coming up" message={emptyMessage} />
      )}
    </Stack>
  );
}
