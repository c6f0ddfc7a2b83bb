import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@roamfold/domain/geo';
import { getJourneyTotals } from '@roamfold/domain/journeys';
import { formatCount } from '@roamfold/domain/text';
import { useMemo } from 'react';
import { Card } from '../../../components/Card';
import { TripMap } from '../../../components/map/TripMap';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';

const MIN_SPAN_KM = 2500;

/** `trips` are `{ id, title, places }`. A pin opens its post. */
export function PublishedTripsMap({ trips }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const mapContent = useMemo(() => {
    const routes = trips.map(({ places }) => places);
    return {
      markers: trips
        .map(({ id, title, places }) => ({ ...places.find(hasPosition), id, label: title }))
        .filter(hasPosition),
      routes,
      highlightedCountryCodes: getJourneyTotals(routes.flat()).countryCodes,
    };
  }, [trips]);
  if (mapContent.markers.length === 0) return null;
  const countryCount = mapContent.highlightedCountryCodes.length;
  return (
    <Card isPadded={false}>
      <TripMap
        {...mapContent}
        label="Map of published trips"
        isInteractive={false}
        hasLabels={false}
        minSpanKm={MIN_SPAN_KM}
        onMarkerPress={({ id }) => navigation.navigate('Post', { postId: id })}
        style={styles.map}
      />
      <Text variant="label" style={styles.caption}>
        {formatCount(trips.length, 'published trip')} ·{' '}
        {formatCount(countryCount, 'country', 'countries')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: { height: 170 },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
