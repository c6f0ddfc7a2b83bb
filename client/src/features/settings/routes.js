import { createChunkRoutes } from '../chunkRoutes';

export const settingsRoutes = createChunkRoutes(() => import('./lazyScreens'), {
  Settings: 'settings',
  NotificationSettings: 'settings/notifications',
  ChangePassword: 'settings/password',
  DeleteAccount: 'settings/delete-account',
  Privacy: 'settings/privacy',
  CommunityRules: 'settings/community-rules',
  DataCredits: 'settings/data-credits',
});
