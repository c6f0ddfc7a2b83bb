import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { confirmAction } from '../../../components/Dialog';
import { copyWithNotice } from '../../../components/transferText';
import { selectTrip } from '../../../sync/selectors';
import { extractTypedText } from '../../syncStatus/extractTypedText';

async function offerTextCopy(text) {
  const shouldCopy = await confirmAction({
    title: 'Keep what you were typing?',
    message: text,
    confirmLabel: 'Copy text',
    cancelLabel: 'Discard',
  });
  if (shouldCopy) await copyWithNotice(text, 'Text');
}

/** Returns the `ChangedTextContext` value for forms that unmount when access to `tripId` ends. */
export function useTextRecovery(tripId) {
  const store = useStore();
  return useCallback(
    (values) => {
      const text = !selectTrip(store.getState(), tripId) && extractTypedText(values);
      // Deferred, so that it follows the dialog that explains the departure.
      if (text) queueMicrotask(() => offerTextCopy(text));
    },
    [store, tripId],
  );
}
