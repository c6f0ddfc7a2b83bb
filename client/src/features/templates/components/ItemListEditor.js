import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ListRow } from '../../../components/ListRow';
import { useContentBottomPadding } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';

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

const getItemKey = (_item, index) => String(index);

/**
 * A virtualized page that adds, edits, reorders and removes items, with a card per section between
 * `header` and `footer`.
 *
 * @param props.sections `{ key, heading, data, context, onChange(items) }`
 * @param props.itemType `{ schema, getValues(item), describeItem(item), Fields }`. `Fields` gets
 *   `control`, `onSubmit` and the props in the section's `context`.
 */
export function ItemListEditor({ sections, itemType, maxCount, header, footer }) {
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  const [edit, setEdit] = useState(null);
  const editedSection = sections.find(({ key }) => key === edit?.key);
  const editedItem = editedSection?.data[edit.index];

  function spliceItems({ data, onChange }, index, removedCount, ...insertedItems) {
    onChange([...data.slice(0, index), ...insertedItems, ...data.slice(index + removedCount)]);
    setEdit(null);
  }

  function renderItem({ item, index, section }) {
    const texts = itemType.describeItem(item);
    const moveUp = () => spliceItems(section, index - 1, 2, item, section.data[index - 1]);
    return (
      <View style={styles.cardPart}>
        <ListRow
          {...texts}
          icon="create-outline"
          onPress={() => setEdit({ key: section.key, index })}
          trailing={
            index > 0 && (
              <IconButton icon="arrow-up" label={`Move ${texts.title} up`} onPress={moveUp} />
            )
          }
        />
      </View>
    );
  }

  const renderSectionHeader = ({ section }) => (
    <View style={styles.sectionStart}>
      <View style={[styles.cardPart, styles.cardTop]}>
        <Text variant="card">{section.heading}</Text>
      </View>
    </View>
  );

  const renderSectionFooter = ({ section: { key, heading, data } }) => (
    <View style={[styles.cardPart, styles.cardBottom]}>
      <Button
        label={data.length < maxCount ? 'Add item' : `Full: ${maxCount} items`}
        accessibilityLabel={`Add item to ${heading}`}
        icon="add"
        variant="secondary"
        isCompact
        isDisabled={data.length >= maxCount}
        onPress={() => setEdit({ key, index: data.length })}
      />
    </View>
  );

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        renderSectionFooter={renderSectionFooter}
        ListHeaderComponent={<Stack gap="xl">{header}</Stack>}
        ListFooterComponent={
          <Stack gap="xl" style={styles.sectionStart}>
            {footer}
          </Stack>
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        // Android would detach the header's focused input when it scrolls out of view.
        removeClippedSubviews={false}
        windowSize={7}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {editedSection && (
        <ItemSheet
          itemType={itemType}
          context={editedSection.context}
          subtitle={editedSection.heading}
          item={editedItem}
          onSave={(item) => spliceItems(editedSection, edit.index, 1, item)}
          onClose={() => setEdit(null)}
          onDelete={editedItem && (() => spliceItems(editedSection, edit.index, 1))}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { padding: spacing.lg, paddingTop: spacing.xl },
  sectionStart: { paddingTop: spacing.xl },
  cardPart: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  cardBottom: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
