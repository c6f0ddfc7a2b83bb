import { useDispatch } from 'react-redux';
import { useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../hooks/useServices';
import { invalidateAfterAction } from '../socialApi';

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

export function useSocialAction() {
  return useServerAction(useActionCaller());
}
