export const syncStatusRoutes = [
  {
    name: 'ReviewChanges',
    path: 'changes',
    loadScreen: async () => (await import('./screens/ReviewChangesScreen')).ReviewChangesScreen,
  },
];
