import { confirmAction } from '../../../components/Dialog';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { describeUnsavedWork } from '../describeUnsavedWork';

function createDialog(state) {
  const unsavedWork = describeUnsavedWork(state);
  if (!unsavedWork) {
    return {
      title: 'Sign out?',
      message: 'Your trips are removed from this device. Signing back in needs a connection.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${unsavedWork} not saved yet`,
    message:
      'Signing out now deletes what is only on this device. To keep it, finish any drafts and stay online until it’s sent.',
    confirmLabel: 'Delete and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that, after a confirmation, erases the user's device data and signs out. */
export function useSignOut() {
  const { auth } = useServices();
  const session = useSession();
  return async function confirmSignOut() {
    if (!(await confirmAction(createDialog(session.store.getState())))) return;
    await session.eraseDeviceData().finally(auth.signOut);
  };
}
