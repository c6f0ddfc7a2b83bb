import { packingFormSchema, suggestPackingCategory } from '@roamfold/domain/packing';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EditingPresence } from '../../presence/components/EditingPresence';
import { useTrip } from '../../tripData/hooks/useTrip';
import { usePackingEditor } from '../hooks/usePackingEditor';
import { usePackingItems } from '../hooks/usePackingItems';
import { GroupPackingFields } from './GroupPackingFields';
import { PackingItemFields } from './PackingItemFields';

function getFormValues({ name, category, quantity, scope = 'shared', assigneeId = null }) {
  return { name, category, quantity, scope, assigneeId };
}

/** Edits `item`, which must not change while the form is open, or adds one from `initialValues`. */
export function PackingFormSheet({ tripId, item, initialValues, onSaved, onClose }) {
  const trip = useTrip(tripId);
  const editor = usePackingEditor(tripId);
  const listItems = usePackingItems(tripId);
  const [isCategoryChosen, setIsCategoryChosen] = useState(Boolean(item));
  const form = useSchemaForm({
    schema: packingFormSchema,
    defaultValues: getFormValues(item ?? initialValues),
    onSubmit(values) {
      if (item) editor.updateItem(item, values);
      else editor.createItem(values);
      onSaved?.();
      onClose();
    },
  });
  const { control, setValue } = form;
  const name = useWatch({ control, name: 'name' });

  useEffect(() => {
    if (!isCategoryChosen) setValue('category', suggestPackingCategory(name));
  }, [isCategoryChosen, name, setValue]);

  function deleteItem() {
    editor.deleteItem(item);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit item' : 'New item'}
      submitLabel={item ? 'Save' : 'Add item'}
      onDelete={item && deleteItem}
      onClose={onClose}
    >
      {item && item.scope !== 'private' && <EditingPresence tripId={tripId} recordId={item.id} />}
      <PackingItemFields
        control={control}
        listItems={listItems}
        onCategoryChange={() => setIsCategoryChosen(true)}
      />
      {trip.type === 'group' && <GroupPackingFields control={control} trip={trip} item={item} />}
    </FormSheet>
  );
}
