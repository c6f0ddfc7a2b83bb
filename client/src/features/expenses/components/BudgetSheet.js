import { budgetFormSchema } from '@roamfold/domain/expenses';
import { formatPlainAmount } from '@roamfold/domain/money';
import { tripKind } from '@roamfold/domain/trips';
import { useState } from 'react';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { AmountFields } from './AmountFields';

export function BudgetSheet({ trip, currencyCode, onClose }) {
  const [baseTrip] = useState(trip);
  const editor = useTripEditor(trip.id);
  const budgetAmount = trip.budgetAmount ? formatPlainAmount(trip.budgetAmount, currencyCode) : '';
  const form = useSchemaForm({
    schema: budgetFormSchema,
    defaultValues: { currencyCode, budgetAmount },
    onSubmit(fields) {
      editor.updateRecord(tripKind, baseTrip, fields);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Budget and currency"
      subtitle="Totals and balances use this currency. If you change it, expenses in other currencies need a new rate."
      onClose={onClose}
    >
      <AmountFields control={form.control} name="budgetAmount" label="Budget (optional)" />
    </FormSheet>
  );
}
