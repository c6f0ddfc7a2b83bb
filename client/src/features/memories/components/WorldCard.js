import { getCountryFlag, getCountryName } from '@roamfold/domain/countries';
import { formatCount } from '@roamfold/domain/text';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { TripMap } from '../../../components/map/TripMap';
import { Row, Stack } from '../../../components/Stack';
import { createCountStat, StatRow } from '../../../components/StatRow';
import { spacing } from '../../../styles/tokens';

const MIN_SPAN_KM = 3000;

/** The personal map. `totals` come from `getTravelTotals`. */
export function WorldCard({ totals: { countries, stops, tripCount, dayCount, continentCount } }) {
  const stats = [
    createCountStat(countries.length, 'country', 'countries'),
    createCountStat(continentCount, 'continent'),
    createCountStat(tripCount, 'trip'),
    createCountStat(dayCount, 'day'),
  ];
  const markers = countries.map(({ countryCode }) => ({
    ...stops.find((stop) => stop.countryCode === countryCode),
    id: countryCode,
    isMinor: true,
  }));
  return (
    <Card isPadded={false}>
      <TripMap
        label="Map of the countries you have visited"
        isInteractive={false}
        hasLabels={false}
        minSpanKm={MIN_SPAN_KM}
        markers={markers}
        highlightedCountryCodes={countries.map(({ countryCode }) => countryCode)}
        style={styles.map}
      />
      <Stack gap="md" style={styles.body}>
        <StatRow stats={stats} />
        <Row gap="xs" style={styles.countries}>
          {countries.map((country) => (
            <Badge
              key={country.countryCode}
              label={`${getCountryFlag(country.countryCode)} ${getCountryName(country.countryCode)} · ${formatCount(country.dayCount, 'day')}`}
            />
          ))}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.6 },
  body: { padding: spacing.lg },
  countries: { flexWrap: 'wrap' },
});
