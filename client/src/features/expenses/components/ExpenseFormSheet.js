import {
  createExpenseFormSchema,
  EXPENSE_CATEGORIES,
  expenseKind,
  getExpenseFormValues,
} from '@roamfold/domain/expenses';
import { tripKind } from '@roamfold/domain/trips';
import { ChoiceField, DateField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EditingPresence } from '../../presence/components/EditingPresence';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useExpensePeople } from '../hooks/useExpensePeople';
import { AmountFields } from './AmountFields';
import { RateField } from './RateField';
import { SplitFields } from './SplitFields';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: category,
}));

/** Edits `expense`, which must not change while the form is open, or adds it when it has no id. */
export function ExpenseFormSheet({ trip, expense, currencyCode, onClose }) {
  const editor = useTripEditor(trip.id);
  const namedUserIds = [expense.payerId, ...Object.keys(expense.shares)];
  const people = useExpensePeople(trip, namedUserIds);
  const isRepayment = expense.category === 'Repayment';
  const form = useSchemaForm({
    schema: createExpenseFormSchema(currencyCode),
    defaultValues: getExpenseFormValues(expense, currencyCode),
    hasErrorSummary: true,
    onSubmit(fields) {
      // The default currency follows the first leg, so it is fixed before a rate refers to it.
      if (!trip.currencyCode)
        editor.updateRecord(tripKind, trip, { currencyCode, budgetAmount: null });
      if (expense.id) editor.updateRecord(expenseKind, expense, fields);
      else editor.createRecord(expenseKind, fields);
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={isRepayment ? 'Repayment' : `${expense.id ? 'Edit' : 'New'} expense`}
      subtitle={isRepayment && namedUserIds.map((id) => people.get(id).label).join(' → ')}
      onClose={onClose}
      onDelete={expense.id && (() => editor.deleteRecord(expenseKind, expense) && onClose())}
    >
      {expense.id && <EditingPresence tripId={trip.id} recordId={expense.id} />}
      <AmountFields control={control} />
      <RateField form={form} tripId={trip.id} tripCurrencyCode={currencyCode} />
      {!isRepayment && (
        <>
          <TextField
            control={control}
            name="title"
            label="What for?"
            placeholder="Dinner, taxi, tickets…"
          />
          <ChoiceField
            control={control}
            name="category"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
          {people.size > 1 && <SplitFields form={form} people={people} />}
        </>
      )}
      <DateField control={control} name="date" label="Date" />
    </FormSheet>
  );
}
