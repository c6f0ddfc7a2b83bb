import { activityRoutes } from '../features/activity/routes';
import { discussionRoutes } from '../features/discussion/routes';
import { expenseRoutes } from '../features/expenses/routes';
import { ideaRoutes } from '../features/ideas/routes';
import { fileRoutes } from '../features/files/routes';
import { inviteRoutes } from '../features/invites/routes';
import { journeyRoutes } from '../features/journeys/routes';
import { memberRoutes } from '../features/members/routes';
import { memoryRoutes } from '../features/memories/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { pollRoutes } from '../features/polls/routes';
import { readinessRoutes } from '../features/readiness/routes';
import { settingsRoutes } from '../features/settings/routes';
import { socialRoutes } from '../features/social/routes';
import { syncStatusRoutes } from '../features/syncStatus/routes';
import { tripHubRoutes } from '../features/tripHub/routes';
import { tripRoutes } from '../features/trips/routes';

/**
 * Signed-in stack screens, as `{ name, path, loadScreen, options? }`. After a deep link, Back leads
 * through the routes whose `path` is a prefix of the linked one.
 */
export const STACK_ROUTES = [
  ...tripRoutes,
  ...tripHubRoutes,
  ...activityRoutes,
  ...inviteRoutes,
  ...memberRoutes,
  ...ideaRoutes,
  ...discussionRoutes,
  ...pollRoutes,
  ...notificationRoutes,
  ...syncStatusRoutes,
  ...journeyRoutes,
  ...memoryRoutes,
  ...readinessRoutes,
  ...expenseRoutes,
  ...socialRoutes,
  ...settingsRoutes,
  ...fileRoutes,
];
