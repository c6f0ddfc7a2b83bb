import {
  buildStoryContent,
  buildTipContent,
  storyDraftSchema,
  tipDraftSchema,
} from '@roamfold/domain/publishing';
import { buildTemplateContent, templateDraftSchema } from '@roamfold/domain/templates';
import { addPostedTemplateToLibrary } from '../templates/storeTemplate.js';
import { loadTemplateSource } from '../templates/templateSource.js';
import { loadStorySource, loadTipSource } from './tripSource.js';

/**
 * `loadSource(dependencies, { userId, draft })` authorizes the author and resolves to what
 * `buildContent` reads, with `bookings` (codes to remove), `entries` (the journal entries shown),
 * `coverKeys` (further photos that may be the cover) and `sourceIds` (what the post is made from).
 * With `isOnePerSource`, publishing the same source again updates its post. `onPublished` takes the
 * arguments of `loadSource` and runs once the post is stored.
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
  template: {
    draftSchema: templateDraftSchema,
    loadSource: loadTemplateSource,
    buildContent: buildTemplateContent,
    isOnePerSource: true,
    onPublished: addPostedTemplateToLibrary,
  },
};
