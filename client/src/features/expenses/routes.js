export const expenseRoutes = [
  {
    name: 'Expenses',
    path: 'trips/:tripId/expenses',
    loadScreen: async () => (await import('./screens/ExpensesScreen')).ExpensesScreen,
  },
];
