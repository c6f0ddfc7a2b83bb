import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { confirmAction } from '../../components/Dialog';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { invalidateAfterAction } from './socialApi';

/** Returns `callAction(action, input, options)`, which reloads what the action changes. */
export function useActionCaller() {
  const { backend } = useServices();
  const dispatch = useDispatch();
  return async function callAction(action, input, options) {
    const result = await backend.call(action, input, options);
    dispatch(invalidateAfterAction(action, input));
    return result;
  };
}

/**
 * For buttons outside forms. `runAction(action, input, { confirmation, successMessage })` shows its
 * outcome as a notice, and resolves to whether it succeeded.
 */
export function useSocialAction() {
  const callAction = useActionCaller();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action, input, { confirmation, successMessage } = {}) {
    if (confirmation && !(await confirmAction({ isDestructive: true, ...confirmation }))) {
      return false;
    }
    setIsRunning(true);
    try {
      await callAction(action, input);
      if (successMessage) showNotice({ message: successMessage, tone: 'success' });
      return true;
    } catch (error) {
      showErrorNotice(error);
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
