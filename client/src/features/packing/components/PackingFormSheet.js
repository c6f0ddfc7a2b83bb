import {
  MAX_PACKING_QUANTITY,
  PACKING_CATEGORIES,
  packingFormSchema,
  suggestPackingCategory,
} from '@roamfold/domain/packing';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ControlledField, StepperField, TextField } from '../../../components/form/fields';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EditingPresence } from '../../presence/EditingPresence';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { useTrip } from '../../tripData/useTrip';
import { usePackingEditor } from '../hooks/usePackingEditor';
import { usePackingItems } from '../hooks/usePackingItems';
import { CategoryInput } from './CategoryInput';
import { GroupPackingFields } from './GroupPackingFields';

function getFormValues({ name, category, quantity, scope = 'shared', assigneeId = null }) {
  return { name, category, quantity, scope, assigneeId };
}

/** Edits `item`, which must not change while the form is open, or adds one from `initialValues`. */
export function PackingFormSheet({ tripId, item, initialValues, onSaved, onClose }) {
  const trip = useTrip(tripId);
  const editor = usePackingEditor(tripId);
  const usedCategories = usePackingItems(tripId).map(({ category }) => category);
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
    <Sheet title={item ? 'Edit item' : 'New item'} isDirty={form.isDirty} onClose={onClose}>
      {item && item.scope !== 'private' && <EditingPresence tripId={tripId} recordId={item.id} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        enterKeyHint="done"
        placeholder="What do you need?"
      />
      <StepperField
        control={control}
        name="quantity"
        label="Quantity"
        min={1}
        max={MAX_PACKING_QUANTITY}
      />
      <ControlledField
        as={CategoryInput}
        control={control}
        name="category"
        label="Category"
        categories={[...new Set([...PACKING_CATEGORIES, ...usedCategories])]}
        onChange={() => setIsCategoryChosen(true)}
      />
      {trip.type === 'group' && <GroupPackingFields control={control} trip={trip} item={item} />}
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Row>
        {item && (
          <Button variant="danger" icon="trash-outline" label="Delete" onPress={deleteItem} />
        )}
        <Button label={item ? 'Save' : 'Add item'} onPress={form.submit} style={styles.submit} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
