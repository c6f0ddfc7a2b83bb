import { IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { formatDateRange, getTripStatus } from '@roamfold/domain/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { useNow } from '../../../hooks/useNow';
import { LoadState } from '../../social/LoadState';
import { useOpenTrip } from '../../tripData/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/useTripEditor';
import { useTrips } from '../../tripData/useTrips';

/** An edit needs the trip's content, so this opens the trip and adds `item` once it is there. */
function IdeaAddition({ trip, item, onDone }) {
  const availability = useOpenTrip(trip.id);
  const editor = useTripEditor(trip.id);
  const addIdea = useEffectEvent(() => {
    const days = [{ dayId: IDEAS_DAY_ID, items: [item] }];
    const mutationId = attemptEdit(() => editor.runMutation('addItineraryItems', { days }));
    if (mutationId) editor.offerUndo(mutationId, `Added to the ideas of ${trip.title}`);
    onDone();
  });
  useEffect(() => {
    if (availability !== 'loading') addIdea();
  }, [availability]);
  return <LoadState query={{}} subject="This trip" rowCount={2} rowHeight={56} />;
}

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

export function AddIdeaSheet({ item, onClose }) {
  const [chosenTrip, setChosenTrip] = useState(null);
  return (
    <Sheet title="Add to a trip’s ideas" subtitle={item.title} onClose={onClose}>
      {chosenTrip ? (
        <IdeaAddition trip={chosenTrip} item={item} onDone={onClose} />
      ) : (
        <UpcomingTripList
          onSelect={setChosenTrip}
          emptyMessage="Save this post for now, and add its ideas once you’ve planned a trip."
        />
      )}
    </Sheet>
  );
}
