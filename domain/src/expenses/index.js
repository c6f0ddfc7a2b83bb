export { getTripAmount, listTransfers, summarizeExpenses } from './balances.js';
export {
  budgetFormSchema,
  createExpenseFormSchema,
  findLastRate,
  getExpenseFormValues,
  getTripCurrencyCode,
} from './expenseForms.js';
export { EXPENSE_CATEGORIES, expenseKind } from './expenseKind.js';
