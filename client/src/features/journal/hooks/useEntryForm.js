import { getJournalKind, listEntryEditMutations } from '@roamfold/domain/journal';
import { convertValuesToEntry, entryFormSchema } from '@roamfold/domain/journalViews';
import { dequal } from 'dequal/lite';
import { useEffect, useRef } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useSession } from '../../../store/SessionProvider';
import { selectIsUploadQueued } from '../../../sync/uploadState';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { getDraftKey, getVisibilityKey } from '../drafts';

/**
 * The form of a `draft` (see `createDraft`), which is stored on the device at every change. With
 * `isBaseDeleted`, saving an edit brings the deleted entry back.
 */
export function useEntryForm({ trip, draft, isBaseDeleted, onFinish }) {
  const { deviceValues, media, store } = useSession();
  const editor = useTripEditor(trip.id);
  const isFinishedRef = useRef(false);
  const { baseEntry } = draft;
  const draftKey = getDraftKey(draft.params);
  const baseKeys = baseEntry?.photoKeys ?? [];
  const listAddedKeys = (photoKeys) => photoKeys.filter((key) => !baseKeys.includes(key));

  /** A crash can leave the draft of a saved entry behind, whose queued photos must stay. */
  function discardPhotos(keys) {
    const state = store.getState();
    media.discardPhotos(listAddedKeys(keys).filter((key) => !selectIsUploadQueued(state, key)));
  }

  function finishDraft() {
    isFinishedRef.current = true;
    deviceValues.setValue(draftKey, null);
    onFinish();
  }

  function saveEntry(values) {
    if (isFinishedRef.current) return;
    const fields = convertValuesToEntry(values, { trip, baseEntry });
    const mutations =
      baseEntry && !isBaseDeleted
        ? listEntryEditMutations(baseEntry, fields)
        : [getJournalKind(fields.visibility).createInsertMutation({ ...fields, id: draft.id })];
    mutations.forEach(({ name, args }) => editor.runMutation(name, args));
    media.enqueueUploads(listAddedKeys(fields.photoKeys));
    media.discardPhotos(baseKeys.filter((key) => !fields.photoKeys.includes(key)));
    if (!baseEntry) deviceValues.setValue(getVisibilityKey(trip.id), fields.visibility);
    finishDraft();
  }

  const form = useSchemaForm({
    schema: entryFormSchema,
    defaultValues: draft.values,
    onSubmit: saveEntry,
  });

  const { subscribe } = form;
  useEffect(() => {
    function storeDraft({ values }) {
      if (isFinishedRef.current) return;
      const hasContent = Boolean(values.text.trim()) || values.photoKeys.length > 0;
      const isWorthKeeping = hasContent && !dequal(values, draft.initialValues);
      // The form library changes its values in place.
      const storedDraft = { ...draft, values: JSON.parse(JSON.stringify(values)) };
      deviceValues.setValue(draftKey, isWorthKeeping ? storedDraft : null);
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, deviceValues, draft, draftKey]);

  return {
    ...form,
    discardPhoto: (key) => discardPhotos([key]),
    discardDraft() {
      discardPhotos(form.getValues('photoKeys'));
      finishDraft();
    },
  };
}
