import {
  buildStoryContent,
  buildTipContent,
  storyDraftSchema,
  tipDraftSchema,
} from '@roamfold/domain/publishing';
import { loadStorySource, loadTipSource } from './tripSource.js';

/**
 * `loadSource(dependencies, { userId, draft })` authorizes the author and resolves to what
 * `buildContent` reads, with `bookings` (codes to remove), `entries` (the journal entries shown),
 * `coverKeys` (further photos that may be the cover) and `sourceIds` (what the post is made from).
 * With `isOnePerSource`, publishing the same source again updates its post.
 */
export const POST_KINDS = {
  trip: {
    draftSchema: storyDraftSchema,
    loadSource: loadStorySource,
    buildContent: buildStoryContent,
    isOnePerSource: true,
  },
  tip: {
    draftSchema: tipDraftSchema,
    loadSource: loadTipSource,
    buildContent: buildTipContent,
    isOnePerSource: false,
  },
};
