import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { formatDateRange } from '@roamfold/domain/time';
import { memo } from 'react';
import { View } from 'react-native';
import { AvatarStack } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';
import { TripCover } from '../../media/components/TripCover';
import { TripShortcut } from '../../today/components/TripShortcut';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

export const TripCard = memo(function TripCard({ trip, progressText, isOngoing, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const members = useTripMembers(trip);
  const dateRange = formatDateRange(trip.startDate, trip.endDate);
  const currentPart = trip.parts?.find(({ id }) => id === trip.id) ?? trip;
  return (
    <Card testID="trip-card" isPadded={false} style={style}>
      <Touchable
        label={`${trip.title}, ${dateRange}`}
        onPress={() => navigation.navigate('TripHub', { tripId: trip.id })}
      >
        <TripCover trip={trip} style={isOngoing ? styles.ongoingCover : styles.cover}>
          <Row style={styles.badges}>
            <Badge
              tone="teal"
              icon="location"
              label={
                trip.legs.length > 1
                  ? `${trip.destinationName} + ${trip.legs.length - 1} more`
                  : trip.destinationName
              }
              style={styles.destination}
            />
            {progressText && (
              <Badge
                tone={isOngoing ? 'accent' : 'neutral'}
                label={progressText}
                style={!isOngoing && styles.countdown}
              />
            )}
          </Row>
        </TripCover>
        <Row gap="md" style={styles.body}>
          <View style={styles.texts}>
            <Text variant="card" numberOfLines={2}>
              {trip.title}
            </Text>
            <Text variant="meta" color="textMuted">
              {dateRange} · {formatCount(trip.dayIds.length, 'day')}
            </Text>
          </View>
          <AvatarStack people={members} maxCount={3} />
        </Row>
      </Touchable>
      {isOngoing && <TripShortcut trip={currentPart} style={styles.shortcut} />}
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  cover: { height: 148 },
  ongoingCover: { height: 200 },
  shortcut: { margin: spacing.sm, marginTop: 0 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'space-between',
  },
  destination: { flexShrink: 1, backgroundColor: colors.surface },
  countdown: { backgroundColor: colors.surface },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1 },
}));
