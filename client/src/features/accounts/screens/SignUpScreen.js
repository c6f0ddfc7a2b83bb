import { MIN_PASSWORD_LENGTH, signUpSchema } from '@roamfold/domain/accounts';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../hooks/useServices';
import { AppleSignInButton } from '../components/AppleSignInButton';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField, PasswordField } from '../components/credentialFields';

export function SignUpScreen({ navigation }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => auth.signUp(email, password),
    errorFields: { 'email-taken': 'email', 'invalid-email': 'email', 'weak-password': 'password' },
  });
  return (
    <AuthLayout title="Create your account" message="Your plans, lists and memories in one place.">
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmitEditing={form.submit}
      />
      <Stack gap="sm">
        <SubmitButton form={form} label="Create account" />
        <AppleSignInButton />
        <Button
          label="I already have an account"
          variant="plain"
          isCompact
          onPress={() => navigation.popTo('SignIn')}
        />
      </Stack>
    </AuthLayout>
  );
}
