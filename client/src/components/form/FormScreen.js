import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../Dialog';
import { Screen } from '../Screen';
import { SubmitButton } from './SubmitButton';

/** A screen for a `useSchemaForm` form. Navigating from within `onSubmit` needs no confirmation. */
export function FormScreen({ form, submitLabel, ...screenProps }) {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (form.getIsSubmitting() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return (
    <Screen
      isScrollable
      footer={<SubmitButton form={form} label={submitLabel} />}
      {...screenProps}
    />
  );
}
