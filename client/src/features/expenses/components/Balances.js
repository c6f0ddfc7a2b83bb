import { listTransfers } from '@roamfold/domain/expenses';
import { formatAmount } from '@roamfold/domain/money';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';

function describeBalance(balance, currencyCode) {
  if (balance === 0) return 'Settled';
  return `${formatAmount(Math.abs(balance), currencyCode)} to ${balance > 0 ? 'get back' : 'pay'}`;
}

export function Balances({ balances, people, currencyCode, onSettle }) {
  const transfers = listTransfers(balances);
  const renderTransfer = (transfer) => {
    const [payer, recipient] = [transfer.payerId, transfer.recipientId].map((id) => people.get(id));
    const description = `${payer.label} → ${recipient.label}`;
    return (
      <ListRow
        key={`${payer.userId}/${recipient.userId}`}
        title={formatAmount(transfer.amount, currencyCode)}
        subtitle={description}
        trailing={
          <Button
            variant="secondary"
            isCompact
            label="Mark paid"
            accessibilityLabel={`Mark paid: ${description}`}
            onPress={() => onSettle(transfer)}
          />
        }
      />
    );
  };
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="card">
          {transfers.length > 0 ? 'To settle up' : 'Everyone is settled up'}
        </Text>
        {transfers.map(renderTransfer)}
      </Card>
      <Card>
        {[...people.values()].map((person) => (
          <ListRow
            key={person.userId}
            leading={<Avatar {...person} />}
            title={person.label}
            subtitle={describeBalance(balances.get(person.userId) ?? 0, currencyCode)}
          />
        ))}
      </Card>
    </>
  );
}
