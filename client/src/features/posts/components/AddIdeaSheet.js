import { IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { useEffect, useEffectEvent, useState } from 'react';
import { Sheet } from '../../../components/Sheet';
import { LoadState } from '../../social/components/LoadState';
import { useOpenTrip } from '../../tripData/hooks/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';
import { UpcomingTripList } from './UpcomingTripList';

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
