import { createProfile } from './accounts/createProfile.js';
import { startGeneration } from './generation/startGeneration.js';
import { claimInviteCode, joinTrip } from './invites/inviteCodes.js';
import { continueJourney } from './journeys/continueJourney.js';
import { removeMedia } from './media/uploadMedia.js';
import { listAnniversaryEntries, searchJournal } from './memories/journalQueries.js';
import { createActionRouter } from './platform/createActionRouter.js';
import { deleteTrip } from './trips/deleteTrip.js';

export const actions = {
  claimInviteCode,
  continueJourney,
  deleteTrip,
  joinTrip,

  createProfile,

  listAnniversaryEntries,
  removeMedia,
  searchJournal,
  startGeneration,
};

export const routeAction = createActionRouter(actions);
