import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectQueueSummary } from '../../sync/selectors';
import { selectUploadError, selectUploadKeys } from '../../sync/uploadState';
import { describeSaveStatus } from './describeSaveStatus';

export function SaveStatus({ tripId }) {
  const queueSummary = useSelector((state) => selectQueueSummary(state, tripId));
  const isFailing = useSelector(({ sync }) => tripId in sync.failingTripIds);
  const uploadCount = useSelector((state) => selectUploadKeys(state).length);
  const hasUploadError = Boolean(useSelector(selectUploadError));
  const isOnline = useIsOnline();
  const { icon, color, text } = describeSaveStatus(queueSummary, {
    isOnline,
    isFailing,
    uploadCount,
    hasUploadError,
  });
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text testID="save-status" variant="meta" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}
