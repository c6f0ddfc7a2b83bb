import { z } from 'zod/v3';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useServices } from '../../../hooks/useServices';

const emptySchema = z.object({});

/** Renders nothing in a build where Apple sign-in is not configured. */
export function AppleSignInButton() {
  const { appleSignIn, auth } = useServices();
  const form = useSchemaForm({
    schema: emptySchema,
    async onSubmit() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await auth.signInWithApple(credential);
    },
  });
  if (!appleSignIn) return null;
  return <SubmitButton form={form} label="Continue with Apple" icon="logo-apple" variant="apple" />;
}
