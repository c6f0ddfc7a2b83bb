export const notificationRoutes = [
  {
    name: 'Inbox',
    path: 'inbox',
    loadScreen: async () => (await import('./screens/InboxScreen')).InboxScreen,
  },
];
