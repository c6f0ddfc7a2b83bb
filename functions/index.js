import { routeAction } from './src/actions.js';
import { serveCallable } from './src/platform/serveCallable.js';

export const callAction = serveCallable(routeAction);
