import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import { confirmAction } from './Dialog';
import { showErrorNotice, showNotice } from './Notice';

/**
 * For buttons outside forms. `runAction(action, input, { confirmation, successMessage })` shows its
 * outcome as a notice, and resolves to whether it succeeded. `pendingAction` names the call in
 * flight. `callAction` replaces `backend.call`.
 */
export function useServerAction(callAction) {
  const { backend } = useServices();
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(action, input, { confirmation, successMessage } = {}) {
    if (confirmation && !(await confirmAction({ isDestructive: true, ...confirmation }))) {
      return false;
    }
    setPendingAction(action);
    try {
      await (callAction ?? backend.call)(action, input);
      if (successMessage) showNotice({ message: successMessage, tone: 'success' });
      return true;
    } catch (error) {
      showErrorNotice(error);
      return false;
    } finally {
      setPendingAction(null);
    }
  }

  return { runAction, pendingAction, isRunning: pendingAction !== null };
}
