import { signInSchema } from '@roamfold/domain/accounts';
import { Button } from '../../../components/Button';
import { useServices } from '../../../hooks/useServices';
import { AuthLayout } from '../components/AuthLayout';
import { CredentialForm } from '../components/CredentialForm';

export function SignInScreen({ navigation }) {
  const { auth } = useServices();
  return (
    <AuthLayout title="Welcome" message="Sign in to pick up your trips.">
      <CredentialForm
        schema={signInSchema}
        passwordProps={{ autoComplete: 'current-password' }}
        passwordLink={{
          label: 'Forgot your password?',
          onPress: () => navigation.navigate('PasswordReset'),
        }}
        submitLabel="Sign in"
        onSubmit={({ email, password }) => auth.signIn(email, password)}
      >
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => navigation.navigate('SignUp')}
        />
      </CredentialForm>
    </AuthLayout>
  );
}
