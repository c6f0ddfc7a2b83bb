import { convertAmount, splitAmount } from '../money/index.js';

/** Returns the amount in the trip's currency, or null if its rate is to a previous trip currency. */
export function getTripAmount({ amount, currencyCode, rate, rateCurrencyCode }, tripCurrencyCode) {
  if (currencyCode === tripCurrencyCode) return amount;
  return rateCurrencyCode === tripCurrencyCode
    ? convertAmount(amount, rate, currencyCode, rateCurrencyCode)
    : null;
}

function addAmount(totals, key, amount) {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

/**
 * Each expense is converted once and then split, so `balances` sum to zero. A positive balance is
 * owed to that user. Repayments change balances but are not spending.
 *
 * @returns {{total, categoryTotals: Map, userTotals: Map, balances: Map, unconvertedCount}}
 */
export function summarizeExpenses(expenses, tripCurrencyCode) {
  const summary = {
    total: 0,
    categoryTotals: new Map(),
    userTotals: new Map(),
    balances: new Map(),
    unconvertedCount: 0,
  };
  for (const expense of expenses) {
    const amount = getTripAmount(expense, tripCurrencyCode);
    if (amount === null) {
      summary.unconvertedCount += 1;
      continue;
    }
    // Sorted, so that every device gives leftover units to the same people.
    const userIds = Object.keys(expense.shares).sort();
    const shares = splitAmount(
      amount,
      userIds.map((userId) => expense.shares[userId]),
    );
    addAmount(summary.balances, expense.payerId, amount);
    userIds.forEach((userId, index) => addAmount(summary.balances, userId, -shares[index]));
    if (expense.category === 'Repayment') continue;
    summary.total += amount;
    addAmount(summary.categoryTotals, expense.category, amount);
    userIds.forEach((userId, index) => addAmount(summary.userTotals, userId, shares[index]));
  }
  return summary;
}

/** Returns fewer `{ payerId, recipientId, amount }` transfers than people, which settle `balances`. */
export function listTransfers(balances) {
  const listParties = (sign) =>
    [...balances]
      .map(([userId, balance]) => ({ userId, amount: sign * balance }))
      .filter(({ amount }) => amount > 0)
      .sort(
        (first, second) => second.amount - first.amount || (first.userId < second.userId ? -1 : 1),
      );
  const creditors = listParties(1);
  const transfers = [];
  for (const debtor of listParties(-1)) {
    while (debtor.amount > 0) {
      const creditor =
        creditors.find(({ amount }) => amount === debtor.amount) ??
        creditors.find(({ amount }) => amount > 0);
      const amount = Math.min(debtor.amount, creditor.amount);
      transfers.push({ payerId: debtor.userId, recipientId: creditor.userId, amount });
      debtor.amount -= amount;
      creditor.amount -= amount;
    }
  }
  return transfers;
}
