export const notificationRoutes = [
  {
    name: 'Inbox',
    path: 'inbox',
    loadScreen: async () => (await import('./InboxScreen')).InboxScreen,
  },
];
