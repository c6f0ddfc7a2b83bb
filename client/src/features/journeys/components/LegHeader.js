import { useNavigation } from '@react-navigation/native';
import { getCountryFlag } from '@roamfold/domain/countries';
import { formatCount } from '@roamfold/domain/text';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';

/** Starts a leg's days in the itinerary, and opens the journey's overview. */
export function LegHeader({ tripId, leg: { destinationName, countryCode, dayCount } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dayText = formatCount(dayCount, 'day');
  return (
    <Touchable
      label={`${destinationName}, ${dayText}. Open the overview`}
      onPress={() => navigation.navigate('JourneyOverview', { tripId })}
      style={styles.header}
    >
      <Text variant="card" color="teal" numberOfLines={1} style={styles.name}>
        {getCountryFlag(countryCode)} {destinationName}
      </Text>
      <Text variant="label" color="teal">
        {dayText}
      </Text>
      <Icon name="map-outline" size={18} color="teal" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: {
    flex: 1,
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.tealTint,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
}));
