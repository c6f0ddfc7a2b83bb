import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';

/** A sheet for a `useSchemaForm` form, whose submit button stays in view. */
export function FormSheet({ form, submitLabel, onDelete, ...sheetProps }) {
  return (
    <Sheet
      isDirty={form.isDirty}
      footer={<SubmitButton form={form} label={submitLabel} onDelete={onDelete} />}
      {...sheetProps}
    />
  );
}
