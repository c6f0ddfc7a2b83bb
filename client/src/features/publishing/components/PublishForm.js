import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { confirmDiscard } from '../../../components/Dialog';
import { ChoiceField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useUnloadWarning } from '../../../components/form/useUnloadWarning';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { createId } from '../../../services/ids';
import { usePhotoUpload } from '../../media/hooks/useSinglePhoto';
import { AUDIENCE_OPTIONS, describeAudience } from '../audiences';
import { PostKindPicker } from './PostKindPicker';
import { PublishPreview } from './PublishPreview';

const EMPTY_DRAFT = { caption: '', coverKey: null, uploadedCoverKey: null, audience: 'everyone' };

/**
 * The two steps of publishing any kind of post: its fields, then the exact preview.
 *
 * @param props.postSource The record of the post to republish. Without one, `newDraft` is used.
 * @param props.resolveDraft `(draft) => draft` without choices that `source` no longer offers.
 * @param props.renderFields `(control, coverUpload) => element` with the fields above the audience.
 * @param [props.kindPicker] `{ options, onChange }` of the kinds to switch between.
 */
export function PublishForm({
  schema,
  newDraft,
  postSource,
  resolveDraft,
  renderFields,
  privacyNote,
  kindPicker,
  ...previewProps
}) {
  const navigation = useNavigation();
  const { profile } = useAccount();
  // One id serves every attempt, so a retry cannot post twice.
  const [target] = useState(() => ({ postId: postSource?.id ?? createId(), isNew: !postSource }));
  const [previewedDraft, setPreviewedDraft] = useState(null);
  const isPublishedRef = useRef(false);
  const form = useSchemaForm({
    schema,
    defaultValues: { ...EMPTY_DRAFT, ...(postSource ? resolveDraft(postSource.draft) : newDraft) },
    onSubmit: setPreviewedDraft,
  });
  const audience = useWatch({ control: form.control, name: 'audience' });
  const coverUpload = usePhotoUpload();

  useUnloadWarning(form.isDirty);
  usePreventRemove(form.isDirty || Boolean(previewedDraft), async ({ data }) => {
    if (isPublishedRef.current) navigation.dispatch(data.action);
    else if (previewedDraft) setPreviewedDraft(null);
    else if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  function openPost(postId) {
    isPublishedRef.current = true;
    navigation.popTo('Post', { postId });
  }

  if (previewedDraft) {
    return (
      <PublishPreview
        {...previewProps}
        {...target}
        draft={resolveDraft(previewedDraft)}
        onPublished={openPost}
      />
    );
  }
  return (
    <Screen
      isScrollable
      title={target.isNew ? 'Publish' : 'Republish'}
      subtitle={target.isNew ? undefined : 'The post keeps its likes and comments'}
      headerContent={
        kindPicker && (
          <PostKindPicker {...kindPicker} value={previewProps.kind} isDirty={form.isDirty} />
        )
      }
      footer={<SubmitButton form={form} label="Preview" isDisabled={coverUpload.isBusy} />}
    >
      <Banner tone="teal" icon="shield-checkmark" message={privacyNote} />
      {renderFields(form.control, coverUpload)}
      <ChoiceField
        control={form.control}
        name="audience"
        label="Who can see it"
        options={AUDIENCE_OPTIONS}
        hint={describeAudience(audience, profile)}
      />
    </Screen>
  );
}
