import { isMajorJourney } from '@roamfold/domain/journeys';
import { getFieldChanges, pickFields } from '@roamfold/domain/records';
import { tripSettingsFormSchema } from '@roamfold/domain/tripForms';
import { tripKind } from '@roamfold/domain/trips';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';
import { enqueueJourneyMutation } from '../../journeys/enqueueJourneyMutation';
import { describeDates } from '../../journeys/journeyTexts';
import { CoverField } from '../../media/components/CoverField';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useItineraryDays, useTrip } from '../../tripData/hooks/useTrip';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { DeleteTripButton } from '../components/DeleteTripButton';
import { DateRangeFields, StyleTagsField } from '../components/tripFields';
import { confirmDateChange } from '../confirmDateChange';

function TripSettings({ tripId, navigation }) {
  const { userId } = useAccount();
  const trip = useTrip(tripId);
  const days = useItineraryDays(tripId);
  const editor = useTripEditor(tripId);
  const session = useSession();
  const [baseValues] = useState(() =>
    pickFields(trip, ['title', 'startDate', 'endDate', 'styleTags']),
  );

  async function saveSettings(values) {
    const fieldChanges = getFieldChanges(tripKind, baseValues, values);
    if (fieldChanges?.changes.startDate) {
      const dateOptions = await confirmDateChange(trip, days, values);
      if (!dateOptions) return;
      const mutationId = editor.runMutation('updateTrip', { ...fieldChanges, ...dateOptions });
      editor.offerUndo(mutationId, 'Dates changed');
    } else if (fieldChanges?.changes.title) {
      await enqueueJourneyMutation(session, tripId, { name: 'updateTrip', args: fieldChanges });
    } else if (fieldChanges) {
      editor.runMutation('updateTrip', fieldChanges);
    }
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: tripSettingsFormSchema,
    defaultValues: baseValues,
    onSubmit: saveSettings,
  });
  return (
    <FormScreen form={form} title="Trip settings">
      <TextField control={form.control} name="title" label="Title" />
      {isMajorJourney(trip) ? (
        // A date range alone would drop whole legs and leave later parts on their old dates.
        <Card style={{ paddingVertical: spacing.xs }}>
          <ListRow
            icon="calendar-outline"
            title="Route and days"
            subtitle={describeDates(trip)}
            hasChevron
            onPress={() => navigation.navigate('RouteEditor', { tripId })}
          />
        </Card>
      ) : (
        <DateRangeFields form={form} />
      )}
      <StyleTagsField control={form.control} extraTags={baseValues.styleTags} />
      <CoverField trip={trip} />
      {trip.ownerId === userId && <DeleteTripButton trip={trip} onConfirm={() => form.reset()} />}
    </FormScreen>
  );
}

export const TripSettingsScreen = createTripScreen('Trip settings', TripSettings);
