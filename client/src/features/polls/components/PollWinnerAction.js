import { useNavigation } from '@react-navigation/native';
import { getDayLabel, IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import { getPollItemId } from '@roamfold/domain/polls';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useTripRecords } from '../../tripData/hooks/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

/** Adds a closed poll's winning `option` to the itinerary, or says where it already is. */
export function PollWinnerAction({ trip, poll, option }) {
  const navigation = useNavigation();
  const editor = useTripEditor(trip.id);
  const itemId = getPollItemId(poll, option.index);
  const day = useTripRecords(trip.id, 'days').find(({ items }) =>
    items.some(({ id }) => id === itemId),
  );

  function openDay() {
    if (day.id === IDEAS_DAY_ID) navigation.navigate('Ideas', { tripId: trip.id });
    else navigation.popTo('TripHub', { tripId: trip.id, tab: 'itinerary', dayId: day.id });
  }

  if (day) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={`${option.text}: added to ${getDayLabel(trip, day.id)}`}
        action={{ label: 'View', accessibilityLabel: `View ${option.text}`, onPress: openDay }}
      />
    );
  }
  const hasTargetDay = [IDEAS_DAY_ID, ...trip.dayIds].includes(poll.targetDayId);
  const targetName = hasTargetDay ? getDayLabel(trip, poll.targetDayId) : 'the itinerary';
  const args = { id: poll.id, optionIndex: option.index };
  return (
    <Button
      variant="primary"
      isCompact
      icon="calendar-outline"
      label={`Add “${option.text}” to ${targetName}`}
      onPress={() => attemptEdit(() => editor.runMutation('addPollWinner', args))}
    />
  );
}
