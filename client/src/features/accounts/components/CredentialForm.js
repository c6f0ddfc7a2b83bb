import { SubmitButton } from '../../../components/form/SubmitButton';
import { Stack } from '../../../components/Stack';
import { useCredentialForm } from '../useCredentialForm';
import { AppleSignInButton } from './AppleSignInButton';
import { EmailField, PasswordField } from './credentialFields';

/** The form of Sign in and Sign up. `children` are further buttons, and the rest `useSchemaForm` options. */
export function CredentialForm({ submitLabel, passwordProps, children, ...formOptions }) {
  const form = useCredentialForm(formOptions);
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={form.submit} {...passwordProps} />
      <Stack gap="sm">
        <SubmitButton form={form} label={submitLabel} />
        <AppleSignInButton />
        {children}
      </Stack>
    </>
  );
}
