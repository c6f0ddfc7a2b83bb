import { getRelativeDate } from '../../api/trips.js';
import { DEMO_TRIPS } from '../demoTrips.js';

/** Each row is title, category, payer, days ago, minor units, and optionally currency and rate. */
const LEDGERS = {
  lisbon: {
    budgetAmount: 300_000,
    rows: [
      ['The flat in Alfama', 'Lodging', 'maya', 21, 118_000],
      ['Fado night deposit', 'Activities', 'tomas', 9, 18_700],
      ['Pena Palace tickets', 'Activities', 'hana', 4, 12_000],
      ['Airport minibus', 'Transport', 'priya', 1, 7200, 'GBP', '1.17'],
    ],
  },
  kyoto: {
    budgetAmount: 120_000,
    rows: [
      ['Shinkansen', 'Transport', 'maya', 3, 14_170, 'JPY', '0.0061'],
      ['Ryokan', 'Lodging', 'maya', 3, 96_000, 'JPY', '0.0061'],
      ['Tofu lunch', 'Food', 'maya', 1, 3800, 'JPY', '0.0061'],
    ],
  },
};

export async function seedExpenses({ accounts }) {
  for (const [tripKey, { budgetAmount, rows }] of Object.entries(LEDGERS)) {
    const { tripId, memberNames } = DEMO_TRIPS[tripKey];
    const shares = Object.fromEntries(memberNames.map((name) => [accounts[name].userId, 1]));
    await accounts.maya.pushMutation(tripId, 'updateTrip', {
      changes: { currencyCode: 'EUR', budgetAmount },
      base: {},
    });
    for (const [index, row] of rows.entries()) {
      const [title, category, payerName, dayCount, amount, currencyCode = 'EUR', rate = '1'] = row;
      const money = {
        amount,
        currencyCode,
        rate,
        rateCurrencyCode: 'EUR',
        splitMode: 'equal',
        shares,
      };
      await accounts[payerName].pushMutation(tripId, 'createExpense', {
        id: `expense-${index + 1}`,
        fields: {
          ...money,
          title,
          category,
          date: getRelativeDate(-dayCount),
          payerId: accounts[payerName].userId,
        },
      });
    }
  }
}
