import { listDatedLegs } from '@roamfold/domain/journeys';
import { buildTipContent, createDraftChoices, tipDraftSchema } from '@roamfold/domain/publishing';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { useSession } from '../../../store/SessionProvider';
import { HighlightsField } from './HighlightsField';
import { PostCoverField } from './PostCoverField';
import { PublishForm } from './PublishForm';

export function TipForm({ tripId, entryId, ...formProps }) {
  const { userId } = useSession();
  const { entries, listCoverKeys, resolveDraft, createDraft } = createDraftChoices(
    formProps,
    ({ authorId }) => authorId === userId,
  );
  const legs = formProps.source.parts.flatMap(listDatedLegs);
  const entryDate = entries.find(({ id }) => id === entryId)?.takenAt.slice(0, 10);
  const newDraft = createDraft({
    tripId,
    title: '',
    legIndex: Math.max(
      0,
      legs.findIndex(({ endDate }) => entryDate <= endDate),
    ),
    highlights: entryId ? [{ tripId, id: entryId }] : [],
  });
  return (
    <PublishForm
      {...formProps}
      kind="tip"
      schema={tipDraftSchema}
      buildContent={buildTipContent}
      resolveDraft={resolveDraft}
      newDraft={newDraft}
      privacyNote="Shares only what you put here and the destination, not the trip’s plan or dates."
      renderFields={(control, coverUpload) => (
        <>
          <TextField
            control={control}
            name="title"
            label="Title"
            placeholder="Take the first tram"
          />
          <TextField
            control={control}
            name="caption"
            label="Your tip"
            placeholder="What should the next traveller know?"
            multiline
          />
          {legs.length > 1 && (
            <ChoiceField
              control={control}
              name="legIndex"
              label="Destination"
              options={legs.map(({ destinationName }, value) => ({
                value,
                label: destinationName,
              }))}
            />
          )}
          {entries.length > 0 && (
            <HighlightsField
              control={control}
              entries={entries}
              label="Add a journal entry"
              isSingle
            />
          )}
          <PostCoverField control={control} listCoverKeys={listCoverKeys} {...coverUpload} />
        </>
      )}
    />
  );
}
