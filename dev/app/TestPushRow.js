import { ListRow } from '@roamfold/client/src/components/ListRow';
import { useAccount } from '@roamfold/client/src/hooks/useAccount';
import { useServices } from '@roamfold/client/src/hooks/useServices';

export function TestPushRow() {
  const { pushGateway } = useServices();
  const { userId } = useAccount();
  return (
    <ListRow
      icon="notifications-outline"
      title="Send a test push message"
      isDisabled={!userId}
      onPress={() => pushGateway.emitTestMessage(userId)}
    />
  );
}
