import { convertStopsToSchedule, listRouteStops, routeFormSchema } from '@roamfold/domain/journeys';
import { useState } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createTripScreen } from '../../tripData/TripGate';
import { useTrip, useTripDocuments } from '../../tripData/useTrip';
import { RouteFields } from '../components/RouteFields';
import { useReplan } from '../useReplan';

function RouteEditor({ tripId, navigation }) {
  const [baseTrip] = useState(useTrip(tripId));
  const dayDocuments = useTripDocuments(tripId, 'days');
  const confirmReplan = useReplan(tripId);
  const savedStops = listRouteStops(baseTrip);
  const form = useSchemaForm({
    schema: routeFormSchema,
    defaultValues: { startDate: baseTrip.startDate, stops: savedStops },
    async onSubmit(values) {
      if (await confirmReplan(baseTrip, convertStopsToSchedule(values))) navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title="Route and days"
      subtitle={baseTrip.title}
      submitLabel="Preview changes"
    >
      <RouteFields
        control={form.control}
        dateHint={`A new start date shifts ${baseTrip.partIndex ? 'this part and any later ones' : 'the whole plan'}.`}
        savedStops={savedStops}
        dayDocuments={dayDocuments}
      />
    </FormScreen>
  );
}

export const RouteEditorScreen = createTripScreen('Route and days', RouteEditor);
