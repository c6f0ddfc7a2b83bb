import { MAX_JOURNEY_PART_COUNT } from '@roamfold/domain/journeys';
import { MAX_TRIP_DAY_COUNT } from '@roamfold/domain/trips';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';

function getNextStep(tripId, parts) {
  const nextPart = parts[parts.findIndex(({ id }) => id === tripId) + 1];
  if (nextPart) {
    const partName = `part ${nextPart.partIndex + 1}`;
    return {
      message: `For more days, add them at the start of ${partName}. Everything after them moves along.`,
      label: `Add days to ${partName}`,
      route: ['RouteEditor', { tripId: nextPart.id }],
    };
  }
  if (parts.length < MAX_JOURNEY_PART_COUNT) {
    return {
      message: 'For more days, continue in a new part with the same travellers and packing list.',
      label: 'Continue the journey',
      route: ['ContinueJourney', { tripId }],
    };
  }
  return {
    message: `A journey has up to ${MAX_JOURNEY_PART_COUNT} parts, so more days need a new one.`,
    label: 'Plan a new trip',
    route: ['NewTrip'],
  };
}

/** Leads from a full part to where more days fit. `onOpenRoute` takes `[name, params]`. */
export function FullPartGuide({ tripId, parts, onOpenRoute }) {
  const { message, label, route } = getNextStep(tripId, parts);
  return (
    <>
      <Banner
        tone="teal"
        title={`${MAX_TRIP_DAY_COUNT} days is the most for one part`}
        message={message}
      />
      <Button
        variant="secondary"
        icon="arrow-forward"
        label={label}
        onPress={() => onOpenRoute(route)}
      />
    </>
  );
}
