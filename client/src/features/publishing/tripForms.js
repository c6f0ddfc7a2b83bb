import { listDatedLegs } from '@roamfold/domain/journeys';
import {
  buildStoryContent,
  buildTipContent,
  canPublishEntry,
  listDefaultHighlights,
  sortEntries,
  storyDraftSchema,
  tipDraftSchema,
} from '@roamfold/domain/publishing';
import { ChoiceField, TextField } from '../../components/form/fields';
import { useSession } from '../../store/SessionProvider';
import { PostCoverField } from './PostCoverField';
import { HighlightsField } from './HighlightsField';
import { PublishForm } from './PublishForm';

/** The trip is live, so a chosen entry or cover may stop being available while the form is open. */
function createChoices({ source, postSource }, isAllowed, tripCoverKeys = []) {
  const entries = sortEntries(source.entries).filter(
    (entry) => isAllowed(entry) && !postSource?.withdrawnEntryIds.includes(entry.id),
  );
  const listChosenEntries = ({ highlights }) =>
    entries.filter((entry) => highlights.some(({ id }) => id === entry.id));
  const listCoverKeys = (draft) =>
    [
      draft.uploadedCoverKey,
      ...tripCoverKeys,
      ...listChosenEntries(draft).flatMap(({ photoKeys }) => photoKeys),
    ].filter(Boolean);
  const resolveDraft = (draft) => ({
    ...draft,
    highlights: listChosenEntries(draft).map(({ tripId, id }) => ({ tripId, id })),
    coverKey: listCoverKeys(draft).includes(draft.coverKey) ? draft.coverKey : null,
  });
  const createDraft = (draft) => ({ ...draft, coverKey: listCoverKeys(draft)[0] ?? null });
  return { entries, listCoverKeys, resolveDraft, createDraft };
}

export function StoryForm({ tripId, entryId, ...formProps }) {
  const { userId } = useSession();
  const { entries, listCoverKeys, resolveDraft, createDraft } = createChoices(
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
      renderFields={(control) => (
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
          <PostCoverField control={control} listCoverKeys={listCoverKeys} />
        </>
      )}
    />
  );
}

export function TipForm({ tripId, entryId, ...formProps }) {
  const { userId } = useSession();
  const { entries, listCoverKeys, resolveDraft, createDraft } = createChoices(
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
      renderFields={(control) => (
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
          <PostCoverField control={control} listCoverKeys={listCoverKeys} />
        </>
      )}
    />
  );
}
