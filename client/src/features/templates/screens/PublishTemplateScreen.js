import { buildTemplateContent, templateDraftSchema } from '@roamfold/domain/templates';
import { TextField } from '../../../components/form/fields';
import { Screen } from '../../../components/Screen';
import { PostCoverField } from '../../publishing/components/PostCoverField';
import { PublishForm } from '../../publishing/components/PublishForm';
import { usePostSources } from '../../publishing/hooks/usePostSources';
import { LoadState } from '../../social/components/LoadState';
import { useGetTemplateSourceQuery } from '../templatesApi';

const LIBRARY_NOTES_BY_VISIBILITY = {
  private: 'Posting to everyone also lists it in the Library.',
  public: 'It’s in the Library, where everyone can see it, even if you post to followers.',
};

export function PublishTemplateScreen({ route }) {
  const { templateId } = route.params;
  const query = useGetTemplateSourceQuery(templateId);
  const postSources = usePostSources([templateId]);
  const source = query.currentData;
  if (!source || !postSources) {
    return (
      <Screen title="Publish">
        <LoadState query={query} subject="Publishing" />
      </Screen>
    );
  }

  const { photoKeys, visibility } = source.template;
  const listCoverKeys = ({ uploadedCoverKey }) => [uploadedCoverKey, ...photoKeys].filter(Boolean);
  const resolveDraft = (draft) =>
    listCoverKeys(draft).includes(draft.coverKey) ? draft : { ...draft, coverKey: null };
  return (
    <PublishForm
      kind="template"
      schema={templateDraftSchema}
      buildContent={buildTemplateContent}
      source={source}
      postSource={postSources[0]}
      resolveDraft={resolveDraft}
      newDraft={{ templateId, coverKey: photoKeys[0] ?? null }}
      privacyNote={`Shares the template as it is now, without booking codes. ${LIBRARY_NOTES_BY_VISIBILITY[visibility]}`}
      renderFields={(control, coverUpload) => (
        <>
          <TextField
            control={control}
            name="caption"
            label="Caption"
            placeholder="Who is this good for?"
            multiline
          />
          <PostCoverField control={control} listCoverKeys={listCoverKeys} {...coverUpload} />
        </>
      )}
    />
  );
}
