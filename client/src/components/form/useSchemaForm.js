import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../services/errorMessages';

/** A function that receives the changed text fields of each form that unmounts with any. */
export const ChangedTextContext = createContext(null);

/**
 * react-hook-form with a zod `schema`. `submit()` validates and calls `onSubmit(parsedValues)`,
 * ignoring calls while one is running. If `onSubmit` throws, the input is kept and the message
 * appears in `submitError`, or under the field that `errorFields[error.reason]` names.
 * With `hasErrorSummary`, for forms taller than the screen, `submitError` also reports invalid fields.
 */
export function useSchemaForm({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
  hasErrorSummary = false,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);
  const { errors, isDirty, isSubmitting } = form.formState;

  const onChangedText = useContext(ChangedTextContext);
  const reportChangedText = useEffectEvent(() => {
    const changedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) =>
        typeof value === 'string' && value !== form.formState.defaultValues?.[name],
    );
    if (changedEntries.length > 0) onChangedText?.(Object.fromEntries(changedEntries));
  });
  useEffect(() => () => reportChangedText(), []);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(errorFields[error.reason] ?? 'root.submit', {
        message: getErrorMessage(error),
      });
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const hasFieldError = Object.values(errors).some(({ message }) => message);
  const errorSummary = hasErrorSummary && hasFieldError ? 'Check the marked fields above.' : null;
  return {
    ...form,
    submit: submitForm,
    isDirty,
    isSubmitting,
    getIsSubmitting: () => isSubmittingRef.current,
    submitError: errorSummary ?? errors.root?.submit?.message,
  };
}
