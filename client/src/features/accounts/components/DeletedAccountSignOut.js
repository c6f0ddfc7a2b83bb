import { useEffect } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';

/** Every device of a deleted account erases its copy, not only the one that deleted it. */
export function DeletedAccountSignOut() {
  const { auth } = useServices();
  const session = useSession();
  useEffect(() => {
    session.eraseDeviceData().finally(auth.signOut);
  }, [auth, session]);
  return null;
}
