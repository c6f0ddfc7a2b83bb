import { createActionRouter } from './platform/createActionRouter.js';

export const actions = {};

export const routeAction = createActionRouter(actions);
