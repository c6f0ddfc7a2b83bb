import { createProfile } from './accounts/createProfile.js';
import { createActionRouter } from './platform/createActionRouter.js';

export const actions = {
  createProfile,
};

export const routeAction = createActionRouter(actions);
