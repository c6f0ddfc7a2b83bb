import { getTripCurrencyCode, summarizeExpenses } from '@roamfold/domain/expenses';
import { formatCount } from '@roamfold/domain/text';
import { convertFromDeviceDate } from '@roamfold/domain/time';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../styles/tokens';
import { SaveStatus } from '../../syncStatus/components/SaveStatus';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useTrip, useTripRecords } from '../../tripData/hooks/useTrip';
import { Balances } from '../components/Balances';
import { BudgetSheet } from '../components/BudgetSheet';
import { ExpenseFormSheet } from '../components/ExpenseFormSheet';
import { ExpenseRow } from '../components/ExpenseRow';
import { ExpenseSummary } from '../components/ExpenseSummary';
import { useExpensePeople } from '../hooks/useExpensePeople';

const VIEW_OPTIONS = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'balances', label: 'Balances' },
];

function useLedger(tripId, currencyCode) {
  const expenses = useTripRecords(tripId, 'expenses');
  return useMemo(
    () => ({
      summary: summarizeExpenses(expenses, currencyCode),
      expenses: [...expenses].sort(
        (a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt,
      ),
      userIds: new Set(
        expenses.flatMap(({ payerId, shares }) => [payerId, ...Object.keys(shares)]),
      ),
    }),
    [expenses, currencyCode],
  );
}

function Expenses({ tripId }) {
  const { userId } = useAccount();
  const trip = useTrip(tripId);
  const currencyCode = getTripCurrencyCode(trip);
  const { summary, expenses, userIds } = useLedger(tripId, currencyCode);
  const people = useExpensePeople(trip, userIds);
  const [selectedView, setView] = useState('expenses');
  const view = people.size > 1 ? selectedView : 'expenses';
  const [editedExpense, setEditedExpense] = useState(null);
  const [isEditingBudget, setIsEditingBudget] = useState(false);

  function startExpense(fields, sharingUserIds) {
    const shares = Object.fromEntries(sharingUserIds.map((id) => [id, 1]));
    const date = convertFromDeviceDate(new Date());
    setEditedExpense({ ...fields, date, currencyCode, splitMode: 'equal', shares });
  }

  const startRepayment = ({ recipientId, ...transfer }) =>
    startExpense({ ...transfer, title: 'Repayment', category: 'Repayment' }, [recipientId]);

  const header = (
    <Stack gap="md">
      <ExpenseSummary
        trip={trip}
        summary={summary}
        currencyCode={currencyCode}
        onEditBudget={() => setIsEditingBudget(true)}
      />
      {summary.unconvertedCount > 0 && (
        <Banner
          tone="accent"
          message={`Not counted yet: ${formatCount(summary.unconvertedCount, 'expense')} without a rate to ${currencyCode}.`}
        />
      )}
      {people.size > 1 && (
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      )}
      {view === 'balances' && (
        <Balances
          balances={summary.balances}
          people={people}
          currencyCode={currencyCode}
          onSettle={startRepayment}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      title="Expenses"
      subtitle={<SaveStatus tripId={tripId}>{trip.title}</SaveStatus>}
      footer={
        <Button
          icon="add"
          label="Add expense"
          onPress={() =>
            startExpense({ title: '', category: 'Food', payerId: userId }, trip.memberIds)
          }
        />
      }
    >
      <FlatList
        data={view === 'expenses' ? expenses : []}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          view === 'expenses' ? (
            <EmptyState
              icon="wallet-outline"
              title="No expenses yet"
              message="Add what you spend in any currency, even with no signal."
            />
          ) : null
        }
        renderItem={({ item }) => (
          <ExpenseRow
            tripId={tripId}
            expense={item}
            people={people}
            tripCurrencyCode={currencyCode}
            onSelect={setEditedExpense}
          />
        )}
      />
      {editedExpense && (
        <ExpenseFormSheet
          trip={trip}
          expense={editedExpense}
          currencyCode={currencyCode}
          onClose={() => setEditedExpense(null)}
        />
      )}
      {isEditingBudget && (
        <BudgetSheet
          trip={trip}
          currencyCode={currencyCode}
          onClose={() => setIsEditingBudget(false)}
        />
      )}
    </Screen>
  );
}

export const ExpensesScreen = createTripScreen('Expenses', Expenses);

const styles = StyleSheet.create({ list: { flexGrow: 1, padding: spacing.lg } });
