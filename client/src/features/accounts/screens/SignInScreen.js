import { signInSchema } from '@roamfold/domain/accounts';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../hooks/useServices';
import { AppleSignInButton } from '../components/AppleSignInButton';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField, PasswordField } from '../components/credentialFields';

export function SignInScreen({ navigation }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => auth.signIn(email, password),
  });
  return (
    <AuthLayout title="Welcome" message="Sign in to pick up your trips.">
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <Stack gap="sm">
        <SubmitButton form={form} label="Sign in" />
        <AppleSignInButton />
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('PasswordReset')}
        />
      </Stack>
    </AuthLayout>
  );
}
