import { passwordResetSchema } from '@roamfold/domain/accounts';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../hooks/useServices';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/credentialFields';
import { useCredentialForm } from '../hooks/useCredentialForm';

export function PasswordResetScreen({ navigation }) {
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useCredentialForm({
    schema: passwordResetSchema,
    async onSubmit({ email }) {
      await auth.sendPasswordReset(email);
      setRecipientEmail(email);
    },
  });
  const openSignIn = () => navigation.popTo('SignIn');

  if (recipientEmail) {
    return (
      <AuthLayout
        title="Check your inbox"
        message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
      >
        <Stack gap="sm">
          <Button label="Back to sign in" onPress={openSignIn} />
          <Button
            label="Use another address"
            variant="plain"
            isCompact
            onPress={() => setRecipientEmail(null)}
          />
        </Stack>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Reset your password" message="We’ll e-mail you a link to choose a new one.">
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submit} />
      <Stack gap="sm">
        <SubmitButton form={form} label="Send reset link" />
        <Button label="Back to sign in" variant="plain" isCompact onPress={openSignIn} />
      </Stack>
    </AuthLayout>
  );
}
