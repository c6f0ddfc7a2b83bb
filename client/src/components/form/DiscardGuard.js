import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../Dialog';
import { useUnloadWarning } from './useUnloadWarning';

/** While `isDirty`, asks before its screen is removed, unless `getIsSubmitting()` is true. */
export function DiscardGuard({ isDirty, getIsSubmitting }) {
  const navigation = useNavigation();
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (getIsSubmitting?.() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return null;
}
