import { getTripAmount } from '@roamfold/domain/expenses';
import { formatAmount } from '@roamfold/domain/money';
import { formatShortDate } from '@roamfold/domain/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../styles/tokens';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';

const ICONS_BY_CATEGORY = {
  Food: 'restaurant-outline',
  Transport: 'train-outline',
  Lodging: 'bed-outline',
  Activities: 'ticket-outline',
  Shopping: 'bag-outline',
  Other: 'receipt-outline',
  Repayment: 'swap-horizontal',
};

export const ExpenseRow = memo(function ExpenseRow({
  tripId,
  expense,
  people,
  tripCurrencyCode,
  onSelect,
}) {
  const { title, category, date, amount, currencyCode, payerId, shares } = expense;
  const isRepayment = category === 'Repayment';
  const payerText = people.size > 1 && `${people.get(payerId).label} paid`;
  const recipientText = isRepayment ? ` ${people.get(Object.keys(shares)[0]).name}` : '';
  const tripAmount = getTripAmount(expense, tripCurrencyCode);
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable testID="expense-row" onPress={() => onSelect(expense)} style={styles.main}>
        <IconCircle name={ICONS_BY_CATEGORY[category]} tone={isRepayment ? 'success' : 'teal'} />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" color="textMuted" numberOfLines={2}>
            {formatShortDate(date)}
            {payerText && ` · ${payerText}${recipientText}`}
          </Text>
        </View>
        <View>
          <Text variant="strong" align="right">
            {formatAmount(amount, currencyCode)}
          </Text>
          {currencyCode !== tripCurrencyCode && (
            <Text variant="meta" align="right" color={tripAmount === null ? 'danger' : 'textMuted'}>
              {tripAmount === null ? 'Needs a rate' : formatAmount(tripAmount, tripCurrencyCode)}
            </Text>
          )}
        </View>
      </Touchable>
      <RecordMarks tripId={tripId} record={expense} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, overflow: 'visible' },
  main: { padding: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
