import Papa from 'papaparse';
import { convertAmount, getCurrencyExponent, splitAmount } from '../money/index.js';

const BYTE_ORDER_MARK = '\ufeff';
const COLUMN_TITLES = [
  'Date',
  'Description',
  'Category',
  'Paid by',
  'Amount',
  'Currency',
  'Rate',
  'Converted',
  'Converted currency',
];

function formatDecimal(amountMinorUnits, currencyCode) {
  const exponent = getCurrencyExponent(currencyCode);
  return (amountMinorUnits / 10 ** exponent).toFixed(exponent);
}

/** One row per expense, and each person's converted share in a column of their own. */
export function createExpensesCsv({ expenses }, namesByUserId) {
  const userIds = [...new Set(expenses.flatMap(({ shares }) => Object.keys(shares)))].sort();
  const rows = [...expenses]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(
      ({
        date,
        title,
        category,
        payerId,
        amount,
        currencyCode,
        rate,
        rateCurrencyCode,
        shares,
      }) => {
        const convertedAmount = convertAmount(amount, rate, currencyCode, rateCurrencyCode);
        const [converted, ...convertedShares] = [
          convertedAmount,
          ...splitAmount(
            convertedAmount,
            userIds.map((userId) => shares[userId] ?? 0),
          ),
        ].map((value) => formatDecimal(value, rateCurrencyCode));
        const payment = [namesByUserId[payerId], formatDecimal(amount, currencyCode), currencyCode];
        return [
          date,
          title,
          category,
          ...payment,
          rate,
          converted,
          rateCurrencyCode,
          ...convertedShares,
        ];
      },
    );
  const header = [
    ...COLUMN_TITLES,
    ...userIds.map((userId) => `Share of ${namesByUserId[userId]}`),
  ];
  // Excel needs the mark to read UTF-8. The library's own pattern misses a cell with a line break.
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ });
}
