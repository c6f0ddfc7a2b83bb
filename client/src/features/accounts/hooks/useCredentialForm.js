import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { CredentialDraftContext } from '../components/CredentialDraft';

/** A `useSchemaForm` form whose `email` and `password` follow the user between screens. */
export function useCredentialForm(formOptions) {
  const draftRef = useContext(CredentialDraftContext);
  const form = useSchemaForm({ defaultValues: { email: '', password: '' }, ...formOptions });
  const { reset, watch } = form;
  useFocusEffect(
    useCallback(() => {
      reset(draftRef.current);
      return watch((values) => {
        draftRef.current = { ...draftRef.current, ...values };
      }).unsubscribe;
    }, [draftRef, reset, watch]),
  );
  return form;
}
