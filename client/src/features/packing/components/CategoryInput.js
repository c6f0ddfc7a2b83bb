import { useState } from 'react';
import { ChipGroup } from '../../../components/Chip';
import { TextInput } from '../../../components/form/TextInput';
import { Stack } from '../../../components/Stack';

const NEW_CATEGORY_OPTION = { value: '', label: 'New category', icon: 'add' };

/** Chooses one of `categories`, or takes a new one as text. */
export function CategoryInput({ label, categories, value, onChange, hasError }) {
  const [isNew, setIsNew] = useState(Boolean(value) && !categories.includes(value));
  const options = categories.map((category) => ({ value: category, label: category }));

  function selectCategory(category) {
    setIsNew(category === NEW_CATEGORY_OPTION.value);
    onChange(category);
  }

  return (
    <Stack gap="sm">
      <ChipGroup
        label={label}
        options={[...options, NEW_CATEGORY_OPTION]}
        value={isNew ? NEW_CATEGORY_OPTION.value : value}
        onChange={selectCategory}
      />
      {isNew && (
        <TextInput
          autoFocus
          label="Category name"
          placeholder="Category name"
          value={value}
          onChangeText={onChange}
          hasError={hasError}
        />
      )}
    </Stack>
  );
}
