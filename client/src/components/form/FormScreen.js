import { Screen } from '../Screen';
import { DiscardGuard } from './DiscardGuard';
import { SubmitButton } from './SubmitButton';

/** A screen for a `useSchemaForm` form. Navigating from within `onSubmit` needs no confirmation. */
export function FormScreen({ form, submitLabel, isSubmitDisabled, ...screenProps }) {
  return (
    <>
      <DiscardGuard isDirty={form.isDirty} getIsSubmitting={form.getIsSubmitting} />
      <Screen
        isScrollable
        footer={<SubmitButton form={form} label={submitLabel} isDisabled={isSubmitDisabled} />}
        {...screenProps}
      />
    </>
  );
}
