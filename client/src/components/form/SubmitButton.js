import { Banner } from '../Banner';
import { Button } from '../Button';

/** The submit button of a `useSchemaForm` form, below the reason of its last failure. */
export function SubmitButton({ form, label = 'Save', ...buttonProps }) {
  return (
    <>
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
