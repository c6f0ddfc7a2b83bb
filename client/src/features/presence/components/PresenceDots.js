import { View } from 'react-native';
import { createStyles } from '../../../styles/theme';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';
import { usePresentUserIds } from '../hooks/usePresence';

const MAX_DOT_COUNT = 3;

/** One dot in each member's colour for those whose location `field` ("tab" or "dayId") is `value`. */
export function PresenceDots({ tripId, field, value, style }) {
  const userIds = usePresentUserIds(tripId, field, value);
  return userIds.length > 0 && <MemberDots tripId={tripId} userIds={userIds} style={style} />;
}

function MemberDots({ tripId, userIds, style }) {
  const styles = useStyles();
  const members = useTripMembers(useTrip(tripId), userIds);
  const label = `Here: ${members.map(({ name }) => name).join(', ')}`;
  return (
    <View accessible role="img" aria-label={label} style={[styles.dots, style]}>
      {members.slice(0, MAX_DOT_COUNT).map(({ userId, color }) => (
        <View key={userId} style={[styles.dot, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  dots: { flexDirection: 'row' },
  dot: {
    width: 11,
    height: 11,
    marginLeft: -3,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onMember,
  },
}));
