import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@roamfold/domain/geo';
import { MAX_DAY_ITEM_COUNT } from '@roamfold/domain/itinerary';
import { formatCount } from '@roamfold/domain/text';
import { formatWeekdayDate } from '@roamfold/domain/time';
import { memo } from 'react';
import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { formatDayName } from '../dayNames';

export const DayHeader = memo(function DayHeader({ tripId, day, listedItemCount }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const itemCount = day.items.length;
  return (
    <Row style={styles.header}>
      <Text role="heading" aria-level={2} variant="section">
        {formatDayName(day)}
      </Text>
      <Text color="textMuted" numberOfLines={1} style={styles.date}>
        {formatWeekdayDate(day.date)}
      </Text>
      {itemCount > MAX_DAY_ITEM_COUNT ? (
        <Badge tone="accent" icon="warning" label="Over the limit" />
      ) : (
        <Text variant="meta" color="textMuted">
          {listedItemCount < itemCount && `${listedItemCount} of `}
          {itemCount === 0 ? 'No plans yet' : formatCount(itemCount, 'item')}
        </Text>
      )}
      {day.items.some(hasPosition) && (
        <IconButton
          icon="map-outline"
          color="teal"
          label={`Show ${formatDayName(day)} on the map`}
          onPress={() => navigation.navigate('TripMap', { tripId, date: day.date })}
          style={styles.mapButton}
        />
      )}
    </Row>
  );
});

export const DayFooter = memo(function DayFooter({ day, onAddItem }) {
  const styles = useStyles();
  const excessCount = day.items.length - MAX_DAY_ITEM_COUNT;
  if (excessCount >= 0) {
    return (
      <Text variant="meta" color="textMuted" align="center" numberOfLines={2} style={styles.limit}>
        A day holds {MAX_DAY_ITEM_COUNT} items.{' '}
        {excessCount > 0 ? `This one has ${excessCount} too many.` : 'This one is full.'}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      isCompact
      icon="add"
      label={`Add to ${formatDayName(day)}`}
      onPress={() => onAddItem(day)}
      style={styles.addButton}
    />
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { flex: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  date: { flex: 1, paddingTop: 3 },
  mapButton: { marginHorizontal: -spacing.xs },
  limit: { paddingTop: spacing.sm },
  addButton: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
