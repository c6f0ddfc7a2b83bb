import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@roamfold/domain/accounts';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { PasswordField } from '../../accounts/components/credentialFields';

export function ChangePasswordScreen({ navigation }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    errorFields: { 'wrong-password': 'password', 'weak-password': 'newPassword' },
    async onSubmit({ password, newPassword }) {
      await auth.reauthenticate(password);
      await auth.changePassword(newPassword);
      showNotice({ tone: 'success', message: 'Password changed.' });
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <PasswordField
        control={form.control}
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will ask for it.`}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
