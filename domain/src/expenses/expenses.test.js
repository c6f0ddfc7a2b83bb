import fc from 'fast-check';
import { createTestTrip, getThrownReason } from '../testing/index.js';
import { createExpenseFormSchema, listTransfers, summarizeExpenses } from './index.js';

const USER_IDS = ['ana', 'ben', 'cleo', 'dev', 'eli'];
const FORM_VALUES = {
  title: 'Dinner',
  category: 'Food',
  date: '2027-06-01',
  amount: '30',
  currencyCode: 'eur',
  rate: '',
  payerId: 'ana',
  splitMode: 'equal',
  shares: { ana: '1', ben: '1', cleo: '' },
};

const parseForm = (overrides) =>
  createExpenseFormSchema('EUR').safeParse({ ...FORM_VALUES, ...overrides });

test('balances sum to zero, and fewer transfers than people settle them', () => {
  const userIds = fc.constantFrom(...USER_IDS);
  const expenses = fc.record({
    amount: fc.integer({ min: 1, max: 1e9 }),
    currencyCode: fc.constantFrom('EUR', 'JPY', 'KWD'),
    rate: fc.constantFrom('0.0062', '2.97'),
    rateCurrencyCode: fc.constant('EUR'),
    payerId: userIds,
    shares: fc.dictionary(userIds, fc.integer({ min: 1, max: 9 }), { minKeys: 1 }),
  });
  const property = fc.property(fc.array(expenses), (expenseList) => {
    const { balances, total } = summarizeExpenses(expenseList, 'EUR');
    expect([...balances.values()].reduce((sum, balance) => sum + balance, 0)).toBe(0);
    const repayments = listTransfers(balances).map(({ recipientId, ...transfer }) => ({
      ...transfer,
      category: 'Repayment',
      currencyCode: 'EUR',
      shares: { [recipientId]: 1 },
    }));
    const settled = summarizeExpenses([...expenseList, ...repayments], 'EUR');
    expect(repayments.length).toBeLessThan(USER_IDS.length);
    expect([settled.total, ...[...settled.balances.values()].filter(Boolean)]).toEqual([total]);
  });
  fc.assert(property, { seed: 9, numRuns: 200 });
});

test.each([
  [{ amount: '1.234' }, 'amount', /Do you mean/],
  [{ amount: '0' }, 'amount', /above zero/],
  [{ currencyCode: 'euro' }, 'currencyCode', /currency code/],
  [{ currencyCode: 'JPY' }, 'rate', /Enter a rate/],
  [{ shares: { ana: '0' } }, 'shares', /Choose who/],
  [{ splitMode: 'shares', shares: { ana: 'two' } }, 'shares', /as numbers/],
  [{ splitMode: 'exact', shares: { ana: '10', ben: '19,99' } }, 'shares', /€29.99, not €30.00/],
])('the form explains %j', (overrides, field, message) => {
  expect(parseForm(overrides).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

test('an expense whose rate is to another currency is counted as unconverted', () => {
  expect(summarizeExpenses([parseForm().data], 'USD')).toMatchObject({
    total: 0,
    unconvertedCount: 1,
  });
});

test('an expense names only people who have been members', () => {
  const trip = createTestTrip();
  const createExpense = (payerId) => () =>
    trip.runMutation('createExpense', { id: payerId, fields: parseForm({ payerId }).data });
  expect(['cleo', 'stranger'].map(createExpense).map(getThrownReason)).toEqual([
    null,
    'invalid-input',
  ]);
});

test('an empty form reports all of its invalid fields at once', () => {
  const { error } = parseForm({ title: '', amount: '', currencyCode: 'JPY', rate: '' });
  expect(error.issues.map(({ path }) => path)).toEqual([['title'], ['amount'], ['rate']]);
});
