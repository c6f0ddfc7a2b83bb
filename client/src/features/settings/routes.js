const PATHS_BY_ROUTE_NAME = {
  Settings: 'settings',
  NotificationSettings: 'settings/notifications',
  ChangePassword: 'settings/password',
  DeleteAccount: 'settings/delete-account',
  Privacy: 'settings/privacy',
  CommunityRules: 'settings/community-rules',
  DataCredits: 'settings/data-credits',
};

export const settingsRoutes = Object.entries(PATHS_BY_ROUTE_NAME).map(([name, path]) => ({
  name,
  path,
  loadScreen: async () => (await import('./screens'))[`${name}Screen`],
}));
