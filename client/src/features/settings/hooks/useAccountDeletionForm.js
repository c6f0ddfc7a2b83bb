import { accountDeletionSchema, passwordConfirmationSchema } from '@roamfold/domain/accounts';
import { confirmAction } from '../../../components/Dialog';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showNotice } from '../../../components/Notice';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';

const passwordDeletionSchema = accountDeletionSchema.merge(passwordConfirmationSchema);
const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete for good',
  isDestructive: true,
};

/** Signs in again, with Apple where the account uses it, and then deletes the account. */
export function useAccountDeletionForm() {
  const { appleSignIn, auth, backend } = useServices();
  const { providerIds } = useAccount();
  const isAppleAccount = Boolean(appleSignIn && providerIds?.includes('apple.com'));

  async function deleteAccount(input) {
    if (!(await confirmAction(CONFIRMATION))) return;
    await backend.callFunction('deleteAccount', input);
    showNotice({ tone: 'success', message: 'Your account was deleted.' });
  }

  async function deleteWithPassword({ password, ...input }) {
    await auth.reauthenticate(password);
    await deleteAccount(input);
  }

  async function deleteWithApple(input) {
    const credential = await appleSignIn.requestCredential();
    if (!credential) return;
    await auth.reauthenticateWithApple(credential);
    await deleteAccount({ ...input, appleAuthorizationCode: credential.authorizationCode });
  }

  const form = useSchemaForm({
    schema: isAppleAccount ? accountDeletionSchema : passwordDeletionSchema,
    defaultValues: { password: '', shouldDeleteJournalEntries: false },
    errorFields: { 'wrong-password': 'password' },
    onSubmit: isAppleAccount ? deleteWithApple : deleteWithPassword,
  });
  return { form, isAppleAccount };
}
