import { createProfile } from './accounts/createProfile.js';
import { exportAccountData } from './accounts/exportAccountData.js';
import { startGeneration } from './generation/startGeneration.js';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  findInvitee,
  sendInvitation,
} from './invites/invitations.js';
import { claimInviteCode, joinTrip, previewInvite } from './invites/inviteCodes.js';
import { continueJourney } from './journeys/continueJourney.js';
import { removeMedia } from './media/uploadMedia.js';
import { leaveTrip, removeMember, transferOwnership } from './members/memberActions.js';
import { listAnniversaryEntries, searchJournal } from './memories/journalQueries.js';
import { createActionRouter } from './platform/createActionRouter.js';
import * as socialActions from './socialActions.js';
import { deleteTrip } from './trips/deleteTrip.js';

export const actions = {
  claimInviteCode,
  continueJourney,
  deleteTrip,
  exportAccountData,
  joinTrip,

  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  findInvitee,
  leaveTrip,
  previewInvite,
  removeMember,
  sendInvitation,
  transferOwnership,

  createProfile,
  ...socialActions,

  listAnniversaryEntries,
  removeMedia,
  searchJournal,
  startGeneration,
};

export const routeAction = createActionRouter(actions);
