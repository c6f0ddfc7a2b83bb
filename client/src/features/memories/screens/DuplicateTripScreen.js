import { duplicateFormSchema, listDuplicateMutations } from '@roamfold/domain/memories';
import { addDaysToDate, convertFromDeviceDate, isCalendarDate } from '@roamfold/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { DateField, TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useNow } from '../../../hooks/useNow';
import { createId } from '../../../services/ids';
import { useSession } from '../../../store/SessionProvider';
import { selectTripDocuments } from '../../../sync/tripView';
import { describeDates } from '../../journeys/journeyTexts';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip } from '../../tripData/hooks/useTrip';

const PROPOSED_START_DAY_OFFSET = 30;

function DuplicateTrip({ tripId, navigation }) {
  const { store, engine } = useSession();
  const trip = useTrip(tripId);
  const today = convertFromDeviceDate(useNow());
  const [copyId] = useState(createId);

  function createCopy(values) {
    const documents = selectTripDocuments(store.getState(), tripId);
    for (const mutation of listDuplicateMutations(trip, documents, values)) {
      engine.enqueueMutation(copyId, mutation);
    }
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [homeRoute, { name: 'TripHub', params: { tripId: copyId } }],
    });
  }

  const form = useSchemaForm({
    schema: duplicateFormSchema,
    defaultValues: {
      title: trip.title,
      startDate: addDaysToDate(today, PROPOSED_START_DAY_OFFSET),
    },
    onSubmit: createCopy,
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const endDate = isCalendarDate(startDate) && addDaysToDate(startDate, trip.dayIds.length - 1);

  return (
    <FormScreen
      form={form}
      title={trip.journeyId ? 'Duplicate this part' : 'Duplicate trip'}
      submitLabel="Create copy"
    >
      <TextField control={form.control} name="title" label="Title" />
      <DateField
        control={form.control}
        name="startDate"
        label="Start date"
        hint={isCalendarDate(endDate) && describeDates({ startDate, endDate })}
      />
      <Banner
        icon="copy-outline"
        title="Same plan, new dates"
        message="The route, itinerary and packing list are copied. Members, bookings, confirmation codes and the journal stay with the original."
      />
    </FormScreen>
  );
}

export const DuplicateTripScreen = createTripScreen('Duplicate trip', DuplicateTrip);
