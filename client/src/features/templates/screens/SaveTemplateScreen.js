import { useNavigation } from '@react-navigation/native';
import { assertCondition } from '@roamfold/domain/errors';
import { MAX_DAY_ITEM_COUNT } from '@roamfold/domain/itinerary';
import {
  convertTripToTemplate,
  getTemplateTotals,
  templateFieldsSchema,
} from '@roamfold/domain/templates';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createId } from '../../../services/ids';
import { selectQueueSummary } from '../../../sync/selectors';
import { selectTripDocuments } from '../../../sync/tripView';
import { PostKindPicker } from '../../publishing/components/PostKindPicker';
import { useActionCaller } from '../../social/hooks/useSocialAction';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useItineraryDays, useTrip } from '../../tripData/hooks/useTrip';
import { VisibilityField } from '../components/VisibilityField';
import { describeTemplate, TEMPLATE_KINDS } from '../templateKinds';

const KIND_OPTIONS = ['itinerary', 'packing'].map((value) => ({ ...TEMPLATE_KINDS[value], value }));

/** With `kindPicker` it is the first step of Publish, and continues to the post's caption. */
export function SaveTemplateForm({ tripId, kindPicker }) {
  const navigation = useNavigation();
  const callAction = useActionCaller();
  const trip = useTrip(tripId);
  const documents = useSelector((state) => selectTripDocuments(state, tripId));
  const hasOverfullDay = useItineraryDays(tripId).some(
    ({ items }) => items.length > MAX_DAY_ITEM_COUNT,
  );
  const isSaved = useSelector((state) => selectQueueSummary(state, tripId).pendingCount === 0);
  const [templateId] = useState(createId);
  const form = useSchemaForm({
    schema: templateFieldsSchema,
    defaultValues: { kind: 'itinerary', title: trip.title, visibility: 'private' },
    errorFields: { 'template-empty': 'kind' },
    async onSubmit({ visibility, ...fields }) {
      // The server removes only the codes of bookings that have reached it.
      assertCondition(isSaved || (visibility === 'private' && !kindPicker), 'unsent-changes');
      const content = convertTripToTemplate(trip, documents, fields);
      assertCondition(
        content.kind === 'itinerary' || content.sections.length > 0,
        'template-empty',
      );
      await callAction('saveTemplate', { templateId, content, visibility, sourceTripId: tripId });
      navigation.replace(kindPicker ? 'PublishTemplate' : 'Template', { templateId });
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const totals = getTemplateTotals(convertTripToTemplate(trip, documents, { kind, title: '' }));

  return (
    <FormScreen
      form={form}
      title={kindPicker ? 'Publish' : 'Save as template'}
      subtitle={trip.journeyId ? `Part ${trip.partIndex + 1} of the journey` : undefined}
      submitLabel={kindPicker ? 'Save and continue' : 'Save template'}
      headerContent={
        kindPicker && <PostKindPicker {...kindPicker} value="template" isDirty={form.isDirty} />
      }
    >
      <Banner
        tone="teal"
        icon="shield-checkmark"
        message="Dates, people, bookings and private packing items are left out. Notes are kept, and any booking code in them is hidden if you publish."
      />
      <ChoiceField
        control={control}
        name="kind"
        label="What to save"
        options={KIND_OPTIONS}
        hint={describeTemplate({ kind, ...totals })}
      />
      {kind === 'itinerary' && hasOverfullDay && (
        <Banner
          tone="accent"
          message={`Only the first ${MAX_DAY_ITEM_COUNT} items of a day are saved.`}
        />
      )}
      <TextField control={control} name="title" label="Title" />
      {!kindPicker && <VisibilityField control={control} />}
    </FormScreen>
  );
}

export const SaveTemplateScreen = createTripScreen('Save as template', ({ tripId }) => (
  <SaveTemplateForm tripId={tripId} />
));
