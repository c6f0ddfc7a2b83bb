import { convertStopsToSchedule, listRouteStops, routeFormSchema } from '@roamfold/domain/journeys';
import { useRef, useState } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripDocuments } from '../../tripData/hooks/useTrip';
import { FullPartGuide } from '../components/FullPartGuide';
import { RouteFields } from '../components/RouteFields';
import { useJourneyParts } from '../hooks/useJourneyParts';
import { useReplan } from '../hooks/useReplan';

function RouteEditor({ tripId, navigation }) {
  const [baseTrip] = useState(useTrip(tripId));
  const dayDocuments = useTripDocuments(tripId, 'days');
  const confirmReplan = useReplan(tripId);
  const parts = useJourneyParts(tripId);
  const nextRouteRef = useRef(null);
  const savedStops = listRouteStops(baseTrip);
  const form = useSchemaForm({
    schema: routeFormSchema,
    defaultValues: { startDate: baseTrip.startDate, stops: savedStops },
    async onSubmit(values) {
      if (!(await confirmReplan(baseTrip, convertStopsToSchedule(values)))) return;
      if (nextRouteRef.current) navigation.replace(...nextRouteRef.current);
      else navigation.goBack();
    },
  });

  async function submitAndOpenRoute(route) {
    nextRouteRef.current = route;
    await form.submit();
    nextRouteRef.current = null;
  }

  return (
    <FormScreen
      form={form}
      title="Route and days"
      subtitle={`${parts.length > 1 ? `Part ${baseTrip.partIndex + 1} · ` : ''}${baseTrip.title}`}
      submitLabel="Preview changes"
    >
      <RouteFields
        control={form.control}
        dateHint={`A new start date shifts ${baseTrip.partIndex ? 'this part and any later ones' : 'the whole plan'}.`}
        savedStops={savedStops}
        dayDocuments={dayDocuments}
        fullPartGuide={
          <FullPartGuide tripId={tripId} parts={parts} onOpenRoute={submitAndOpenRoute} />
        }
      />
    </FormScreen>
  );
}

export const RouteEditorScreen = createTripScreen('Route and days', RouteEditor);
