import { useState } from 'react';
import { getErrorMessage } from '../../../services/errorMessages';

/** Runs one task at a time, and keeps the message of its failure. */
export function useFileTask() {
  const [state, setState] = useState({});
  async function runTask(task) {
    if (state.isRunning) return;
    setState({ isRunning: true });
    try {
      await task();
      setState({});
    } catch (error) {
      setState({ errorMessage: getErrorMessage(error) });
    }
  }
  return { ...state, runTask };
}
