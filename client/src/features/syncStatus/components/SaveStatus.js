import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/tokens';
import { selectQueueSummary } from '../../../sync/selectors';
import { selectUploadError, selectUploadKeys } from '../../../sync/uploadState';
import { describeSaveStatus } from '../describeSaveStatus';

/** A header's subtitle: the text `children`, then whether the trip's edits are saved. */
export function SaveStatus({ tripId, children }) {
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
      <Text variant="meta" color="textMuted" numberOfLines={1} style={styles.prefix}>
        {children}
      </Text>
      <Icon name={icon} size={14} color={color} />
      <Text
        testID="save-status"
        variant="meta"
        color={color}
        numberOfLines={1}
        style={styles.status}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  prefix: { flexShrink: 1, marginRight: spacing.xs },
  status: { flexShrink: 0 },
});
