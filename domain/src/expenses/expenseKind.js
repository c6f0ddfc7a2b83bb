import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { convertAmount, currencyCodeSchema, formatAmount, MAX_AMOUNT } from '../money/index.js';
import { defineRecordKind } from '../records/index.js';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../validation/index.js';

export const EXPENSE_CATEGORIES = [
  'Food',
  'Transport',
  'Lodging',
  'Activities',
  'Shopping',
  'Other',
];

/**
 * `amount` is in minor units of `currencyCode`, and `rate` converts it to `rateCurrencyCode`.
 * `shares` maps user ids to weights, which are minor units in an exact split. A repayment is paid
 * by one member for the one who receives it.
 */
export const expenseSchema = z.object({
  title: createRequiredTextSchema('A description', 120, 'Say what it was for.'),
  category: z.enum([...EXPENSE_CATEGORIES, 'Repayment']),
  date: calendarDateSchema,
  amount: z.number().int().min(1, 'Enter an amount above zero.').max(MAX_AMOUNT),
  currencyCode: currencyCodeSchema,
  rate: z.string().regex(/^(?=.*[1-9])\d{1,10}(\.\d{1,10})?$/),
  rateCurrencyCode: currencyCodeSchema,
  payerId: idSchema,
  splitMode: z.enum(['equal', 'shares', 'exact']),
  shares: z
    .record(idSchema, z.number().min(0.001, 'A share must be above zero.').max(MAX_AMOUNT))
    .refine((shares) => Object.keys(shares).length > 0, 'Choose who it was for.'),
});

/** Returns `{ field, message }` for valid fields that do not fit together, or null. */
export function getExpenseProblem({
  amount,
  currencyCode,
  rate,
  rateCurrencyCode,
  splitMode,
  shares,
}) {
  const shareTotal = Object.values(shares).reduce((sum, share) => sum + share, 0);
  if (splitMode === 'exact' && shareTotal !== amount) {
    const [actualText, expectedText] = [shareTotal, amount].map((value) =>
      formatAmount(value, currencyCode),
    );
    return { field: 'shares', message: `These add up to ${actualText}, not ${expectedText}.` };
  }
  const isTooLarge = convertAmount(amount, rate, currencyCode, rateCurrencyCode) > MAX_AMOUNT;
  return isTooLarge ? { field: 'rate', message: 'That rate makes the amount too large.' } : null;
}

const listUserIds = ({ payerId, shares }) => [payerId, ...Object.keys(shares)];

/** Former members stay valid, so that their balances can be corrected and settled. */
function validateExpense(transaction, expense) {
  const problem = getExpenseProblem(expense);
  assertCondition(!problem, 'invalid-input', `${problem?.field}: ${problem?.message}`, problem);
  const { memberIds, memberColorIndexes } = transaction.getTrip();
  const unknownUserId = listUserIds(expense).find(
    (id) => !memberIds.includes(id) && !(id in memberColorIndexes),
  );
  assertCondition(!unknownUserId, 'invalid-input', `user ${unknownUserId} was never a member`, {
    field: 'shares',
    message: 'An expense can only name people from this trip.',
  });
}

export const expenseKind = defineRecordKind({
  name: 'Expense',
  collectionName: 'expenses',
  fieldsSchema: expenseSchema,
  fieldGroups: [['amount', 'currencyCode', 'rate', 'rateCurrencyCode', 'splitMode', 'shares']],
  maxCount: 2000,
  pluralNoun: 'expenses',
  getLabel: ({ title, category }) =>
    category === 'Repayment' ? 'a repayment' : `the expense “${title}”`,
  validate: validateExpense,
});
