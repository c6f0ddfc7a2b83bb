import { findLastRate } from '@roamfold/domain/expenses';
import {
  convertAmount,
  currencyCodeSchema,
  formatAmount,
  parseAmount,
  parseRate,
} from '@roamfold/domain/money';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/fields';
import { useTripRecords } from '../../tripData/hooks/useTrip';

function describeConversion(amountText, rateText, currencyCode, tripCurrencyCode) {
  try {
    const amount = convertAmount(
      parseAmount(amountText, currencyCode),
      parseRate(rateText, tripCurrencyCode),
      currencyCode,
      tripCurrencyCode,
    );
    return `That makes ${formatAmount(amount, tripCurrencyCode)}.`;
  } catch {
    return null;
  }
}

/** Appears for a foreign currency, filled with the last rate that was entered for it. */
export function RateField({ form: { control, setValue }, tripId, tripCurrencyCode }) {
  const expenses = useTripRecords(tripId, 'expenses');
  const [codeText, amountText, rateText] = useWatch({
    control,
    name: ['currencyCode', 'amount', 'rate'],
  });
  const { data: currencyCode } = currencyCodeSchema.safeParse(codeText);
  const ratedCodeRef = useRef(currencyCode);

  useEffect(() => {
    if (ratedCodeRef.current === currencyCode) return;
    ratedCodeRef.current = currencyCode;
    setValue('rate', findLastRate(expenses, currencyCode, tripCurrencyCode));
  }, [currencyCode, expenses, setValue, tripCurrencyCode]);

  if (!currencyCode || currencyCode === tripCurrencyCode) return null;
  return (
    <TextField
      control={control}
      name="rate"
      label={`Rate: ${tripCurrencyCode} for 1 ${currencyCode}`}
      inputMode="decimal"
      hint={describeConversion(amountText, rateText, currencyCode, tripCurrencyCode)}
    />
  );
}
