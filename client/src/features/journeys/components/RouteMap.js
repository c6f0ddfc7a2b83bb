import { getJourneyTotals } from '@roamfold/domain/journeys';
import { useMemo } from 'react';
import { TripMap } from '../../../components/map/TripMap';
import { radii } from '../../../styles/tokens';

const MIN_SPAN_KM = 400;

export function RouteMap({ legs, height = 200 }) {
  const mapContent = useMemo(
    () => ({
      markers: legs.map(({ destinationName, lat, lng }, index) => ({
        id: String(index),
        label: destinationName,
        number: index + 1,
        lat,
        lng,
      })),
      routes: [legs],
      highlightedCountryCodes: getJourneyTotals(legs).countryCodes,
    }),
    [legs],
  );
  return (
    <TripMap
      {...mapContent}
      label="Map of the route"
      isInteractive={false}
      minSpanKm={MIN_SPAN_KM}
      style={{ height, borderRadius: radii.lg }}
    />
  );
}
