import { getPlaceDetail } from '@roamfold/domain/itinerary';
import { joinDetails } from '@roamfold/domain/text';
import { convertToInstant, formatDuration } from '@roamfold/domain/time';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { useItemActions } from '../hooks/useItemActions';

function describeStart({ date, leg }, { time }, now) {
  if (!time) return 'Up next';
  const minuteCount = Math.ceil((convertToInstant(`${date}T${time}`, leg.timezone) - now) / 60_000);
  return minuteCount > 0 ? `Up next, in ${formatDuration(minuteCount)}` : 'Now';
}

export function NextItemCard({ tripId, day, item, now }) {
  const { colors } = useTheme();
  const { setIsDone, startEntry, openPlace } = useItemActions(tripId, item);
  const details = joinDetails(item.time, getPlaceDetail(item));
  return (
    <LinearGradient
      testID="next-item"
      colors={[colors.headerStart, colors.headerEnd]}
      style={styles.card}
    >
      <Text variant="label" color="onHeaderMuted">
        {describeStart(day, item, now)}
      </Text>
      <Text variant="page" color="onHeader">
        {item.title}
      </Text>
      {details ? (
        <Text variant="strong" color="onHeader">
          {details}
        </Text>
      ) : null}
      {item.note && (
        <Text color="onHeaderMuted" numberOfLines={6}>
          {item.note}
        </Text>
      )}
      <Row style={styles.actions}>
        <Button
          isCompact
          icon="checkmark"
          label="Mark as done"
          onPress={() => setIsDone(true)}
          style={styles.mainAction}
        />
        {item.placeName && (
          <IconButton
            variant="header"
            icon="navigate-outline"
            label="Open in Maps"
            onPress={openPlace}
          />
        )}
        <IconButton
          variant="header"
          icon="create-outline"
          label="Write about it"
          onPress={startEntry}
        />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.xs, borderRadius: radii.lg },
  actions: { marginTop: spacing.md },
  mainAction: { flex: 1 },
});
