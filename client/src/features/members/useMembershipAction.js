import { useState } from 'react';
import { showErrorNotice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';

/**
 * `runAction(action, input)` calls the server, shows a failure as a notice, and resolves to whether
 * it succeeded. Listeners deliver the result. `pendingAction` names the call in flight.
 */
export function useMembershipAction() {
  const { backend } = useServices();
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(action, input) {
    setPendingAction(action);
    try {
      await backend.call(action, input);
      return true;
    } catch (error) {
      showErrorNotice(error);
      return false;
    } finally {
      setPendingAction(null);
    }
  }

  return { runAction, pendingAction };
}
