import { MAX_PACKING_QUANTITY, PACKING_CATEGORIES } from '@roamfold/domain/packing';
import { ControlledField, StepperField, TextField } from '../../../components/form/fields';
import { CategoryInput } from './CategoryInput';

/** Name, quantity and category. The categories of `listItems` are offered after the built-in ones. */
export function PackingItemFields({ control, listItems, onCategoryChange }) {
  const usedCategories = listItems.map(({ category }) => category);
  return (
    <>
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
        onChange={onCategoryChange}
      />
    </>
  );
}
