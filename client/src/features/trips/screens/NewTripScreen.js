import { createJourneyArguments, newJourneyFormSchema } from '@roamfold/domain/journeys';
import {
  createTripArguments,
  newTripFormSchema,
  suggestTripTitle,
} from '@roamfold/domain/tripForms';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '../../../components/Chip';
import { createLazyComponent } from '../../../components/createLazyComponent';
import { Field } from '../../../components/form/Field';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { PlaceField } from '../../../components/places/PlaceField';
import { Skeleton } from '../../../components/States';
import { getDeviceTimezone } from '../../../services/deviceTimezone';
import { createId } from '../../../services/ids';
import { RouteFields } from '../../journeys/components/RouteFields';
import { loadTemplateField } from '../../social/routes';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { DateRangeFields, StyleTagsField } from '../components/tripFields';

const TRIP_TYPE_OPTIONS = [
  { value: 'solo', label: 'Solo', icon: 'person-outline' },
  { value: 'group', label: 'Group', icon: 'people-outline' },
  { value: 'journey', label: 'Major journey', icon: 'earth-outline' },
];

const COMPANY_OPTIONS = [
  { value: 'solo', label: 'Just me' },
  { value: 'group', label: 'With others' },
];

const DEFAULT_VALUES = {
  type: 'solo',
  destination: null,
  startDate: '',
  endDate: '',
  title: '',
  styleTags: [],
  stops: [],
};

const TemplateField = createLazyComponent(loadTemplateField, {
  fallback: <Skeleton height={74} />,
});

/** The route's `templateId`, with a `postId` when it comes from a post, prefills the form. */
export function NewTripScreen({ route, navigation }) {
  const templateRef = useRef(null);
  const [tripId] = useState(createId);
  const editor = useTripEditor(tripId);
  const [isJourney, setIsJourney] = useState(false);
  const form = useSchemaForm({
    schema: isJourney ? newJourneyFormSchema : newTripFormSchema,
    defaultValues: DEFAULT_VALUES,
    hasErrorSummary: true,
    onSubmit(values) {
      const createArguments = isJourney ? createJourneyArguments : createTripArguments;
      const tripArguments = createArguments(values, getDeviceTimezone());
      const mutations = templateRef.current?.listMutations(tripArguments) ?? [
        { name: 'createTrip', args: tripArguments },
      ];
      for (const { name, args } of mutations) editor.runMutation(name, args);
      navigation.replace('TripHub', { tripId });
    },
  });
  const { control } = form;
  const [destination, type] = useWatch({ control, name: ['destination', 'type'] });

  function selectTripType(value) {
    setIsJourney(value === 'journey');
    if (value !== 'journey') form.setValue('type', value);
  }

  return (
    <FormScreen form={form} title="New trip" submitLabel="Create trip">
      <Field label="Trip type">
        <ChipGroup
          label="Trip type"
          options={TRIP_TYPE_OPTIONS}
          value={isJourney ? 'journey' : type}
          onChange={selectTripType}
        />
      </Field>
      {isJourney ? (
        <>
          <ChoiceField
            control={control}
            name="type"
            label="Who’s going?"
            options={COMPANY_OPTIONS}
          />
          <RouteFields control={control} />
        </>
      ) : (
        <>
          <PlaceField
            control={control}
            name="destination"
            label="Destination"
            placeholder="Where are you going?"
          />
          <DateRangeFields form={form} />
        </>
      )}
      <TemplateField
        ref={templateRef}
        form={form}
        initialLocator={route.params}
        isJourney={isJourney}
        onJourneyChange={setIsJourney}
      />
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
