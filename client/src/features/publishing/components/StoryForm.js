import {
  buildStoryContent,
  canPublishEntry,
  createDraftChoices,
  listDefaultHighlights,
  storyDraftSchema,
} from '@roamfold/domain/publishing';
import { TextField } from '../../../components/form/fields';
import { useSession } from '../../../store/SessionProvider';
import { HighlightsField } from './HighlightsField';
import { PostCoverField } from './PostCoverField';
import { PublishForm } from './PublishForm';

export function StoryForm({ tripId, entryId, ...formProps }) {
  const { userId } = useSession();
  const { entries, listCoverKeys, resolveDraft, createDraft } = createDraftChoices(
    formProps,
    (entry) => canPublishEntry(entry, userId),
    formProps.source.parts.map(({ coverKey }) => coverKey),
  );
  return (
    <PublishForm
      {...formProps}
      kind="trip"
      schema={storyDraftSchema}
      buildContent={buildStoryContent}
      resolveDraft={resolveDraft}
      newDraft={createDraft({ tripId, highlights: listDefaultHighlights(entries, userId) })}
      privacyNote="Shares the route, the itinerary with its notes, and the highlights you choose. Bookings and their codes stay private."
      renderFields={(control, coverUpload) => (
        <>
          <TextField
            control={control}
            name="caption"
            label="Caption"
            placeholder="What made this trip?"
            multiline
          />
          <HighlightsField
            control={control}
            entries={entries}
            label="Journal highlights"
            hint="Other members’ entries are offered only if they allowed it. Private ones never are."
          />
          <PostCoverField control={control} listCoverKeys={listCoverKeys} {...coverUpload} />
        </>
      )}
    />
  );
}
