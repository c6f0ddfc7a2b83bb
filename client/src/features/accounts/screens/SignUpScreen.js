import { MIN_PASSWORD_LENGTH, signUpSchema } from '@roamfold/domain/accounts';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useServices } from '../../../hooks/useServices';
import { AuthLayout } from '../components/AuthLayout';
import { CredentialForm } from '../components/CredentialForm';

const ERROR_FIELDS = {
  'email-taken': 'email',
  'invalid-email': 'email',
  'weak-password': 'password',
};

export function SignUpScreen({ navigation }) {
  const { auth } = useServices();
  return (
    <AuthLayout title="Create your account" message="Your plans, lists and memories in one place.">
      <CredentialForm
        schema={signUpSchema}
        errorFields={ERROR_FIELDS}
        passwordProps={{
          autoComplete: 'new-password',
          hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
        }}
        submitLabel="Create account"
        onSubmit={({ email, password }) => auth.signUp(email, password)}
      >
        <Button
          label="I already have an account"
          variant="plain"
          isCompact
          onPress={() => navigation.popTo('SignIn')}
        />
      </CredentialForm>
      <ButtonRow
        variant="plain"
        isCompact
        actions={[
          {
            label: 'Privacy',
            icon: 'lock-closed-outline',
            onPress: () => navigation.navigate('Privacy'),
          },
          {
            label: 'Community rules',
            icon: 'people-outline',
            onPress: () => navigation.navigate('CommunityRules'),
          },
        ]}
      />
    </AuthLayout>
  );
}
