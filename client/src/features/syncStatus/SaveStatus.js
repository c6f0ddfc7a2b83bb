import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectQueueSummary } from '../../sync/selectors';

function describeStatus({ pendingCount, rejectedEntries }, { isOnline, isFailing }) {
  const rejectedCount = rejectedEntries.length;
  if (pendingCount > 0 && (!isOnline || isFailing)) {
    const text = `${isOnline ? 'Retrying' : 'Offline'} · ${pendingCount} to send`;
    return { icon: 'cloud-offline-outline', color: 'accentText', text };
  }
  if (pendingCount > 0)
    return { icon: 'cloud-upload-outline', color: 'textMuted', text: 'Saving…' };
  if (rejectedCount > 0) {
    return { icon: 'alert-circle', color: 'danger', text: `${rejectedCount} not saved` };
  }
  return isOnline
    ? { icon: 'cloud-done-outline', color: 'textMuted', text: 'Saved' }
    : { icon: 'cloud-offline-outline', color: 'accentText', text: 'Offline' };
}

export function SaveStatus({ tripId }) {
  const queueSummary = useSelector((state) => selectQueueSummary(state, tripId));
  const isFailing = useSelector(({ sync }) => tripId in sync.failingTripIds);
  const isOnline = useIsOnline();
  const { icon, color, text } = describeStatus(queueSummary, { isOnline, isFailing });
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text testID="save-status" variant="meta" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}
