import { confirmAction } from '../../components/Dialog';
import { useServices } from '../../hooks/useServices';

/** Returns a function that signs out after a confirmation. */
export function useSignOut() {
  const { auth } = useServices();
  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        'You’ll need a connection to sign back in. Changes that haven’t been sent wait on this device until you do.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await auth.signOut();
  };
}
