import { createProfile } from './accounts/createProfile.js';
import { claimInviteCode, joinTrip } from './invites/inviteCodes.js';
import { createActionRouter } from './platform/createActionRouter.js';
import { deleteTrip } from './trips/deleteTrip.js';

export const actions = {
  claimInviteCode,
  deleteTrip,
  joinTrip,

  createProfile,
};

export const routeAction = createActionRouter(actions);
