import {
  estimateWeather,
  generationOptionSchemas,
  getQuotaPeriod,
  MAX_DAILY_GENERATION_COUNT,
} from '@roamfold/domain/generation';
import { formatDateRange } from '@roamfold/domain/time';
import { STYLE_TAGS } from '@roamfold/domain/tripForms';
import { Banner } from '../../../components/Banner';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useNow } from '../../../hooks/useNow';
import { useTrip } from '../../tripData/hooks/useTrip';

const createOptions = (values) =>
  values.map((value) => ({ value, label: value[0].toUpperCase() + value.slice(1) }));

const INTERESTS = [
  'Food',
  'History',
  'Art',
  'Nature',
  'Shopping',
  'Nightlife',
  'Beaches',
  'Family',
];
const ACTIVITIES = ['Hiking', 'Swimming', 'Camping', 'Skiing', 'Photography', 'Work', 'Dining out'];
const { itinerary, packing } = generationOptionSchemas;

const FORMS_BY_KIND = {
  itinerary: {
    title: 'Generate itinerary',
    getDefaultValues: ({ styleTags }) => ({
      interests: INTERESTS.filter((interest) => styleTags.includes(interest)),
      pace: 'balanced',
    }),
    choiceFields: [
      {
        name: 'interests',
        label: 'Interests',
        options: createOptions(INTERESTS),
        isMultiple: true,
      },
      { name: 'pace', label: 'Pace', options: createOptions(itinerary.shape.pace.options) },
    ],
  },
  packing: {
    title: 'Generate packing list',
    getDefaultValues: (trip) => ({
      weather: estimateWeather(trip),
      activities: [],
      style: trip.styleTags,
    }),
    choiceFields: [
      {
        name: 'weather',
        label: 'Expected weather',
        options: createOptions(packing.shape.weather.options),
      },
      {
        name: 'activities',
        label: 'Activities',
        options: createOptions(ACTIVITIES),
        isMultiple: true,
      },
      {
        name: 'style',
        label: 'Travel style',
        options: createOptions(STYLE_TAGS),
        isMultiple: true,
      },
    ],
  },
};

function QuotaText() {
  const { data: quota } = useLiveDocument(`users/${useAccount().userId}/quotas/generations`);
  const { periodStart } = getQuotaPeriod(useNow().getTime());
  const usedCount = quota?.periodStart === periodStart ? quota.usedCount : 0;
  return (
    <Text variant="meta" color="textMuted" align="center">
      You’ll see a preview first.
      {quota !== undefined &&
        ` ${MAX_DAILY_GENERATION_COUNT - usedCount} of ${MAX_DAILY_GENERATION_COUNT} left today.`}
    </Text>
  );
}

export function OptionsSheet({ tripId, kind, onSubmit, onClose }) {
  const trip = useTrip(tripId);
  const isOnline = useIsOnline();
  const { title, getDefaultValues, choiceFields } = FORMS_BY_KIND[kind];
  const form = useSchemaForm({
    schema: generationOptionSchemas[kind],
    defaultValues: { ...getDefaultValues(trip), wishes: '' },
    onSubmit,
  });
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={`${trip.destinationName} · ${formatDateRange(trip.startDate, trip.endDate)}`}
      submitLabel={title}
      onClose={onClose}
    >
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Generating needs a connection." />
      )}
      {choiceFields.map((field) => (
        <ChoiceField key={field.name} control={form.control} {...field} />
      ))}
      <TextField
        control={form.control}
        name="wishes"
        label="Anything else? (optional)"
        placeholder="Vegetarian, travelling with a toddler…"
      />
      <QuotaText />
    </FormSheet>
  );
}
