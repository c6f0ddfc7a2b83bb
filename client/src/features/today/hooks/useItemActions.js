import { useNavigation } from '@react-navigation/native';
import { openPlaceWithNotice } from '../../../components/externalApps';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

/** What a traveller does with an itinerary item on the day. */
export function useItemActions(tripId, { id, dayId, placeName, lat, lng }) {
  const navigation = useNavigation();
  const editor = useTripEditor(tripId);
  return {
    setIsDone: (isDone) =>
      attemptEdit(() => editor.runMutation('setItemDone', { id, dayId, isDone })),
    startEntry: () => navigation.navigate('JournalComposer', { tripId, itemId: id }),
    openPlace: () => openPlaceWithNotice({ name: placeName, lat, lng }),
  };
}
