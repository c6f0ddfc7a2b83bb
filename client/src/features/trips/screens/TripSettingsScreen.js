import { assertCondition } from '@roamfold/domain/errors';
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
import { describeDates } from '../../journeys/journeyTexts';
import { useJourneyParts, useOpenParts } from '../../journeys/useJourneyParts';
import { CoverField } from '../../media/CoverField';
import { createTripScreen } from '../../tripData/TripGate';
import { useItineraryDays, useTrip } from '../../tripData/useTrip';
import { useTripEditor } from '../../tripData/useTripEditor';
import { DeleteTripButton } from '../components/DeleteTripButton';
import { DateRangeFields, StyleTagsField } from '../components/tripFields';
import { confirmDateChange } from '../confirmDateChange';

function TripSettings({ tripId, navigation }) {
  const { userId } = useAccount();
  const trip = useTrip(tripId);
  const days = useItineraryDays(tripId);
  const editor = useTripEditor(tripId);
  const { engine } = useSession();
  const parts = useJourneyParts(tripId);
  const arePartsAvailable = useOpenParts(parts);
  const [baseValues] = useState(() =>
    pickFields(trip, ['title', 'startDate', 'endDate', 'styleTags']),
  );

  /** A journey has one title, which each of its parts stores. */
  function renameOtherParts(title) {
    for (const part of parts.filter(({ id }) => id !== tripId)) {
      const args = getFieldChanges(tripKind, part, { title });
      if (args) engine.enqueueMutation(part.id, { name: 'updateTrip', args });
    }
  }

  async function saveSettings(values) {
    const fieldChanges = getFieldChanges(tripKind, baseValues, values);
    const newTitle = fieldChanges?.changes.title;
    assertCondition(!newTitle || arePartsAvailable, 'journey-part-unavailable');
    if (fieldChanges?.changes.startDate) {
      const dateOptions = await confirmDateChange(trip, days, values);
      if (!dateOptions) return;
      const mutationId = editor.runMutation('updateTrip', { ...fieldChanges, ...dateOptions });
      editor.offerUndo(mutationId, 'Dates changed');
    } else if (fieldChanges) {
      editor.runMutation('updateTrip', fieldChanges);
    }
    if (newTitle) renameOtherParts(newTitle);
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
