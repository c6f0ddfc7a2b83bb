import { sortEntries } from './highlights.js';

/** The trip is live, so a chosen entry or cover may stop being available while the form is open. */
export function createDraftChoices({ source, postSource }, isAllowed, tripCoverKeys = []) {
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
