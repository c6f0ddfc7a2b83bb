import { z } from 'zod/v3';
import { getCountryCurrency } from '../countries/index.js';
import { assertCondition } from '../errors/index.js';
import {
  currencyCodeSchema,
  formatPlainAmount,
  formatPlainRate,
  parseAmount,
  parseRate,
} from '../money/index.js';
import { parseInput } from '../validation/index.js';
import { expenseSchema, getExpenseProblem } from './expenseKind.js';

export function getTripCurrencyCode(trip) {
  return trip.currencyCode ?? getCountryCurrency(trip.legs[0].countryCode) ?? 'USD';
}

/** Returns the rate that any member last entered for `currencyCode`, or an empty string. */
export function findLastRate(expenses, currencyCode, tripCurrencyCode) {
  const [latestExpense] = expenses
    .filter(
      (expense) =>
        expense.currencyCode === currencyCode && expense.rateCurrencyCode === tripCurrencyCode,
    )
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return formatPlainRate(latestExpense?.rate ?? '', tripCurrencyCode);
}

/** A transform in which each thrown `invalid-input` becomes an issue, at most one per field. */
function createFormTransform(convertValues) {
  return (values, context) => {
    const invalidFields = new Set();
    function catchInvalidInput(parseValue, defaultField) {
      try {
        return parseValue();
      } catch (error) {
        if (error.reason !== 'invalid-input') throw error;
        const { field: fieldPath = defaultField, message } = error.details;
        const [field] = fieldPath.split('.');
        if (!invalidFields.has(field)) context.addIssue({ code: 'custom', path: [field], message });
        invalidFields.add(field);
        return z.NEVER;
      }
    }
    const parseField = (field, parseText) =>
      catchInvalidInput(() => parseText(values[field]), field);
    return catchInvalidInput(() => convertValues(values, parseField));
  };
}

export const budgetFormSchema = z
  .object({ currencyCode: currencyCodeSchema, budgetAmount: z.string().trim() })
  .transform(
    createFormTransform(({ currencyCode }, parseField) => ({
      currencyCode,
      budgetAmount: parseField(
        'budgetAmount',
        (text) => (text && parseAmount(text, currencyCode)) || null,
      ),
    })),
  );

const DETAIL_FIELDS = { title: true, category: true, date: true, payerId: true };
const moneySchema = expenseSchema.omit(DETAIL_FIELDS);

/** The form holds `amount`, `rate` and each share as text. An empty or zero share is left out. */
export function createExpenseFormSchema(tripCurrencyCode) {
  const textFields = { amount: z.string(), rate: z.string(), shares: z.record(z.string()) };
  const moneyFormSchema = moneySchema
    .omit({ rateCurrencyCode: true })
    .extend(textFields)
    .transform(
      createFormTransform((values, parseField) => {
        const { currencyCode, splitMode } = values;
        const parseMoney = (text) => parseAmount(text, currencyCode);
        const parseShare = splitMode === 'exact' ? parseMoney : parseWeight;
        const expense = parseInput(moneySchema, {
          ...values,
          amount: parseField('amount', parseMoney),
          rate:
            currencyCode === tripCurrencyCode
              ? '1'
              : parseField('rate', (text) => parseRate(text, tripCurrencyCode)),
          rateCurrencyCode: tripCurrencyCode,
          shares: parseField('shares', (texts) =>
            Object.fromEntries(
              Object.entries(texts)
                .map(([userId, text]) => [userId, text.trim() && parseShare(text)])
                .filter(([, share]) => share),
            ),
          ),
        });
        const problem = getExpenseProblem(expense);
        assertCondition(!problem, 'invalid-input', problem?.message, problem);
        return expense;
      }),
    );
  // zod skips the transform of an invalid object, so the details are parsed separately.
  return z.intersection(expenseSchema.pick(DETAIL_FIELDS), moneyFormSchema);
}

function parseWeight(text) {
  const message = 'Enter shares as numbers, such as 1, 2 or 0.5.';
  assertCondition(
    /^\s*\d{1,4}([.,]\d{1,2})?\s*%?$/.test(text),
    'invalid-input',
    `invalid share ${text}`,
    { message },
  );
  return Number.parseFloat(text.replace(',', '.'));
}

export function getExpenseFormValues(expense, tripCurrencyCode) {
  const { title, category, date, amount, currencyCode, payerId, splitMode } = expense;
  const formatShare = (share) =>
    splitMode === 'exact' ? formatPlainAmount(share, currencyCode) : String(share);
  return {
    title,
    category,
    date,
    currencyCode,
    payerId,
    splitMode,
    amount: amount ? formatPlainAmount(amount, currencyCode) : '',
    rate:
      expense.rateCurrencyCode === tripCurrencyCode
        ? formatPlainRate(expense.rate, tripCurrencyCode)
        : '',
    shares: Object.fromEntries(
      Object.entries(expense.shares).map(([userId, share]) => [userId, formatShare(share)]),
    ),
  };
}
