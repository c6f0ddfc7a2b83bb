import { formatAmount } from '@roamfold/domain/money';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';

export function ExpenseSummary({
  trip: { type, budgetAmount },
  summary,
  currencyCode,
  onEditBudget,
}) {
  const { userId } = useAccount();
  const { total, categoryTotals, userTotals } = summary;
  const formatMoney = (amount) => formatAmount(amount, currencyCode);
  const isOverBudget = total > budgetAmount;
  return (
    <Card>
      <Stack gap="md">
        <Row style={styles.wrapping}>
          <View style={styles.total}>
            <Text variant="page">{formatMoney(total)}</Text>
            <Text variant="meta" color="textMuted">
              {type === 'group'
                ? `Your share is ${formatMoney(userTotals.get(userId) ?? 0)}`
                : 'Spent so far'}
            </Text>
          </View>
          <Button variant="secondary" isCompact label="Budget" onPress={onEditBudget} />
        </Row>
        {budgetAmount > 0 && (
          <Stack gap="xs">
            <ProgressBar
              label="Budget used"
              value={Math.min(total, budgetAmount)}
              max={budgetAmount}
              color={isOverBudget ? 'danger' : 'teal'}
            />
            <Text variant="meta" color={isOverBudget ? 'danger' : 'textMuted'}>
              {formatMoney(Math.abs(budgetAmount - total))} {isOverBudget ? 'over' : 'left of'} the
              budget of {formatMoney(budgetAmount)}
            </Text>
          </Stack>
        )}
        {categoryTotals.size > 0 && (
          <Row gap="xs" style={styles.wrapping}>
            {[...categoryTotals]
              .sort(([, first], [, second]) => second - first)
              .map(([category, amount]) => (
                <Badge key={category} label={`${category} ${formatMoney(amount)}`} />
              ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ wrapping: { flexWrap: 'wrap' }, total: { flexGrow: 1 } });
