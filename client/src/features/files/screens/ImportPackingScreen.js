import { parsePackingList } from '@roamfold/domain/formats';
import { planPackingAddition } from '@roamfold/domain/packing';
import { useRef, useState } from 'react';
import { z } from 'zod/v3';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { pickTextFile } from '../../../services/documentPicker';
import { usePackingEditor } from '../../packing/hooks/usePackingEditor';
import { formatPackingItem } from '../../packing/packingTexts';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTripRecords } from '../../tripData/hooks/useTrip';
import { attemptEdit } from '../../tripData/hooks/useTripEditor';
import { ImportPreview } from '../components/ImportPreview';
import { useFileTask } from '../hooks/useFileTask';

const TITLE = 'Import a packing list';
const formSchema = z.object({ text: z.string().trim().min(1, 'Paste a list, or choose a file.') });

function listPreviewRows(existingItems, items) {
  const plan = planPackingAddition(
    existingItems,
    items.filter(({ problem }) => !problem),
  );
  const problems = new Map([
    ...plan.duplicateItems.map((item) => [item, 'It’s on the list already.']),
    ...plan.overflowItems.map((item) => [item, 'The list is full.']),
  ]);
  return items.map((item) => ({
    title: formatPackingItem(item),
    details: item.category,
    problem: item.problem ?? problems.get(item),
  }));
}

function ImportPacking({ tripId, navigation }) {
  const existingItems = useTripRecords(tripId, 'packingItems');
  const editor = usePackingEditor(tripId);
  const [items, setItems] = useState(null);
  const isAddedRef = useRef(false);
  const { errorMessage, isRunning, runTask } = useFileTask();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) => setItems(parsePackingList(text)),
  });

  async function chooseFile() {
    const text = await pickTextFile();
    if (text !== null) setItems(parsePackingList(text));
  }

  function addItems() {
    editor.addItems(items.filter(({ problem }) => !problem));
    isAddedRef.current = true;
    navigation.popTo('TripHub', { tripId, tab: 'packing' });
  }

  if (items) {
    return (
      <>
        <DiscardGuard isDirty={form.isDirty} getIsSubmitting={() => isAddedRef.current} />
        <ImportPreview
          noun="item"
          rows={listPreviewRows(existingItems, items)}
          onAccept={() => attemptEdit(addItems)}
          onCancel={() => setItems(null)}
        />
      </>
    );
  }
  return (
    <FormScreen form={form} title={TITLE} submitLabel="Preview">
      <TextField
        control={form.control}
        name="text"
        label="Your list"
        hint="Paste from notes or a spreadsheet. Headings become categories."
        placeholder={'Clothes:\n5 x Socks\nRain jacket'}
        multiline
      />
      <Button
        variant="secondary"
        icon="document-outline"
        label="Choose a CSV or text file"
        isLoading={isRunning}
        onPress={() => runTask(chooseFile)}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </FormScreen>
  );
}

export const ImportPackingScreen = createTripScreen(TITLE, ImportPacking);
