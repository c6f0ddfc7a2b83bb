import { Button } from '../../../components/Button';
import { useSocialAction } from '../../social/hooks/useSocialAction';

export function UnblockButton({ person: { id, displayName } }) {
  const { runAction, isRunning } = useSocialAction();
  const options = { successMessage: `Unblocked ${displayName}` };
  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${displayName}`}
      variant="secondary"
      isCompact
      isLoading={isRunning}
      onPress={() => runAction('setBlock', { userId: id, isBlocked: false }, options)}
    />
  );
}
