import { Banner } from '../Banner';
import { ButtonRow } from '../ButtonRow';

/**
 * The submit button of a `useSchemaForm` form, below the reason of its last failure. `onDelete`
 * adds a Delete button beside it.
 */
export function SubmitButton({ form, label = 'Save', onDelete, ...buttonProps }) {
  const action = { label, isLoading: form.isSubmitting, onPress: form.submit, ...buttonProps };
  return (
    <>
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <ButtonRow actions={[action]} onDelete={onDelete} />
    </>
  );
}
