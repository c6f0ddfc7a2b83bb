import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

function ItemSheet({
  itemType: { schema, getValues, Fields },
  item,
  context,
  onSave,
  ...sheetProps
}) {
  const form = useSchemaForm({ schema, defaultValues: getValues(item), onSubmit: onSave });
  return (
    <FormSheet
      form={form}
      title={item ? 'Edit item' : 'New item'}
      submitLabel="Done"
      {...sheetProps}
    >
      <Fields control={form.control} onSubmit={form.submit} {...context} />
    </FormSheet>
  );
}

/**
 * Adds, edits, reorders and removes `items`. `itemType` is `{ schema, getValues(item),
 * describeItem(item), Fields }`, and `Fields` gets `control`, `onSubmit` and the props in `context`.
 */
export function ItemListEditor({ heading, items, maxCount, onChange, ...sheetProps }) {
  const [editedIndex, setEditedIndex] = useState(null);

  function spliceItems(index, removedCount, ...insertedItems) {
    onChange([...items.slice(0, index), ...insertedItems, ...items.slice(index + removedCount)]);
    setEditedIndex(null);
  }

  function renderItem(item, index) {
    const texts = sheetProps.itemType.describeItem(item);
    const moveUp = () => spliceItems(index - 1, 2, item, items[index - 1]);
    return (
      <ListRow
        key={index}
        {...texts}
        icon="create-outline"
        onPress={() => setEditedIndex(index)}
        trailing={
          index > 0 && (
            <IconButton icon="arrow-up" label={`Move ${texts.title} up`} onPress={moveUp} />
          )
        }
      />
    );
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="card">{heading}</Text>
        {items.map(renderItem)}
        <Button
          label={items.length < maxCount ? 'Add item' : `Full: ${maxCount} items`}
          accessibilityLabel={`Add item to ${heading}`}
          icon="add"
          variant="secondary"
          isCompact
          isDisabled={items.length >= maxCount}
          onPress={() => setEditedIndex(items.length)}
        />
      </Stack>
      {editedIndex !== null && (
        <ItemSheet
          {...sheetProps}
          subtitle={heading}
          item={items[editedIndex]}
          onSave={(item) => spliceItems(editedIndex, 1, item)}
          onClose={() => setEditedIndex(null)}
          onDelete={items[editedIndex] && (() => spliceItems(editedIndex, 1))}
        />
      )}
    </Card>
  );
}
