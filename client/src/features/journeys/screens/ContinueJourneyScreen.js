import { convertStopsToSchedule, routeFormSchema } from '@roamfold/domain/journeys';
import { addDaysToDate, formatWeekdayDate } from '@roamfold/domain/time';
import { assertCondition } from '@roamfold/domain/errors';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { ControlledField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { createId } from '../../../services/ids';
import { selectQueueSummary } from '../../../sync/selectors';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';
import { RouteInput } from '../components/RouteInput';

function ContinueJourney({ tripId, navigation }) {
  const { backend } = useServices();
  const trip = useTrip(tripId);
  const isSaved = useSelector((state) => selectQueueSummary(state, tripId).pendingCount === 0);
  const [nextTripId] = useState(createId);
  const startDate = addDaysToDate(trip.endDate, 1);
  const form = useSchemaForm({
    schema: routeFormSchema,
    defaultValues: { startDate, stops: [] },
    async onSubmit(values) {
      // The server copies this part's end date and packing list as it has them.
      assertCondition(isSaved, 'unsent-changes');
      const { legs } = convertStopsToSchedule(values);
      await backend.call('continueJourney', { tripId, nextTripId, legs });
      showNotice({ message: 'Next part added to the journey’s overview', tone: 'success' });
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title="Continue the journey"
      subtitle={trip.title}
      submitLabel="Add this part"
    >
      <Banner
        tone="teal"
        icon="link"
        message={`The next part starts on ${formatWeekdayDate(startDate)}, with the same travellers and packing list.`}
      />
      <ControlledField
        as={RouteInput}
        control={form.control}
        name="stops"
        label="Stops and days"
        startDate={startDate}
      />
    </FormScreen>
  );
}

export const ContinueJourneyScreen = createTripScreen('Continue the journey', ContinueJourney);
