import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH, newProfileSchema } from '@roamfold/domain/accounts';
import { Button } from '../../../components/Button';
import { confirmDiscard } from '../../../components/Dialog';
import { TextField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useUnloadWarning } from '../../../components/form/useUnloadWarning';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../hooks/useServices';
import { AUTH_TIMEOUT_MS } from '../../../services/authRequest';
import { AuthLayout } from '../components/AuthLayout';

export function ProfileSetupScreen() {
  const { auth, backend } = useServices();
  const form = useSchemaForm({
    schema: newProfileSchema,
    defaultValues: { displayName: '', handle: '' },
    onSubmit: (profile) => backend.call('createProfile', profile, { timeoutMs: AUTH_TIMEOUT_MS }),
    errorFields: { 'handle-taken': 'handle' },
  });
  useUnloadWarning(form.isDirty);

  async function signOut() {
    if (!form.isDirty || (await confirmDiscard())) await auth.signOut();
  }

  return (
    <AuthLayout title="Introduce yourself" message="This is how fellow travellers will see you.">
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <TextField
        control={form.control}
        name="handle"
        label="Handle"
        icon="at"
        hint={`${MIN_HANDLE_LENGTH}–${MAX_HANDLE_LENGTH} letters, digits or underscores. Friends use it to find you.`}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Stack gap="sm">
        <SubmitButton form={form} label="Continue" />
        <Button label="Sign out" variant="plain" isCompact onPress={signOut} />
      </Stack>
    </AuthLayout>
  );
}
