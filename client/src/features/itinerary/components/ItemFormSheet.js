import {
  createItemFormSchema,
  getItemFormValues,
  IDEAS_DAY_ID,
  itineraryItemKind,
} from '@roamfold/domain/itinerary';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ParticipantsField } from '../../participants/components/ParticipantsField';
import { EditingPresence } from '../../presence/components/EditingPresence';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { formatDayWithDate } from '../dayNames';
import { ItemFields } from './ItemFields';

const formSchema = createItemFormSchema(itineraryItemKind.fieldsSchema);

/** Edits `item`, which must not change while the form is open, or adds an item to `day`. */
export function ItemFormSheet({ tripId, day, item, onClose }) {
  const editor = useTripEditor(tripId);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: getItemFormValues(item),
    onSubmit(fields) {
      if (item) editor.updateRecord(itineraryItemKind, item, fields);
      else editor.createRecord(itineraryItemKind, { ...fields, dayId: day.id });
      onClose();
    },
  });
  const { control } = form;
  const noun = day.id === IDEAS_DAY_ID ? 'idea' : 'item';
  return (
    <FormSheet
      form={form}
      title={`${item ? 'Edit' : 'New'} ${noun}`}
      subtitle={formatDayWithDate(day)}
      submitLabel={item ? 'Save' : `Add ${noun}`}
      onClose={onClose}
    >
      {item && <EditingPresence tripId={tripId} recordId={item.id} />}
      <ItemFields control={control} near={day.leg} onSubmit={form.submit} />
      <ParticipantsField control={control} tripId={tripId} />
    </FormSheet>
  );
}
