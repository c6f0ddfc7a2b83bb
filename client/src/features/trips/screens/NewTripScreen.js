import {
  createTripArguments,
  newTripFormSchema,
  suggestTripTitle,
} from '@roamfold/domain/tripForms';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { PlaceField } from '../../../components/places/PlaceField';
import { getDeviceTimezone } from '../../../services/deviceTimezone';
import { createId } from '../../../services/ids';
import { useTripEditor } from '../../tripData/useTripEditor';
import { DateRangeFields, StyleTagsField } from '../components/tripFields';

const TRIP_TYPE_OPTIONS = [
  { value: 'solo', label: 'Solo', icon: 'person-outline' },
  { value: 'group', label: 'Group', icon: 'people-outline' },
];

const DEFAULT_VALUES = {
  type: 'solo',
  destination: null,
  startDate: '',
  endDate: '',
  title: '',
  styleTags: [],
};

export function NewTripScreen({ navigation }) {
  const [tripId] = useState(createId);
  const editor = useTripEditor(tripId);
  const form = useSchemaForm({
    schema: newTripFormSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit(values) {
      editor.runMutation('createTrip', createTripArguments(values, getDeviceTimezone()));
      navigation.replace('TripHub', { tripId });
    },
  });
  const { control } = form;
  const destination = useWatch({ control, name: 'destination' });
  return (
    <FormScreen form={form} title="New trip" submitLabel="Create trip">
      <ChoiceField control={control} name="type" label="Trip type" options={TRIP_TYPE_OPTIONS} />
      <PlaceField
        control={control}
        name="destination"
        label="Destination"
        placeholder="Where are you going?"
      />
      <DateRangeFields form={form} />
      <TextField
        control={control}
        name="title"
        label="Title (optional)"
        placeholder={destination ? suggestTripTitle(destination.name) : 'Name your trip'}
      />
      <StyleTagsField control={control} />
    </FormScreen>
  );
}
