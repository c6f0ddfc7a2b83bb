import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';

/** A sheet for a `useSchemaForm` form. `footer` is rendered below the submit button. */
export function FormSheet({ form, submitLabel, footer, children, ...sheetProps }) {
  return (
    <Sheet isDirty={form.isDirty} {...sheetProps}>
      {children}
      <SubmitButton form={form} label={submitLabel} />
      {footer}
    </Sheet>
  );
}
