import { hasPosition } from '@roamfold/domain/geo';
import { useMemo } from 'react';
import { CONTROLS_SIZE } from './MapControls';
import { isDotMarker, PIN_LAYOUT } from './MapPin';
import { PlatformMap } from './PlatformMap';
import { interpolateRoute } from './routeLines';
import { useEqualValue } from './useEqualValue';
import { fitPositions } from './viewport';

const EDGE_PADDING = 28;

function listPositions(records) {
  return records.filter(hasPosition).map(({ lat, lng }) => ({ lat, lng }));
}

/** Fits the map to its content. It refits only when positions change, not on every render. */
export function FittedMap({
  size,
  markers = [],
  routes = [],
  highlightedCountryCodes = [],
  focusPlaces,
  minSpanKm = 4,
  hasLabels = true,
  ...mapProps
}) {
  const routeStops = useEqualValue(routes.map(listPositions).filter(({ length }) => length > 1));
  const routeLines = useMemo(() => routeStops.map(interpolateRoute), [routeStops]);
  const positions = useEqualValue(listPositions(focusPlaces ?? markers));
  const shouldFitRoutes = !focusPlaces;
  const top = markers.every(isDotMarker) ? EDGE_PADDING : PIN_LAYOUT.height;
  const right = EDGE_PADDING + (mapProps.isInteractive ? CONTROLS_SIZE.width : 0);
  const fittedViewport = useMemo(
    () =>
      fitPositions(shouldFitRoutes ? positions.concat(...routeLines) : positions, size, {
        padding: { top, right, bottom: EDGE_PADDING, left: EDGE_PADDING },
        minSpanKm,
      }),
    [positions, routeLines, shouldFitRoutes, size, top, right, minSpanKm],
  );
  const countryCodes = useEqualValue(highlightedCountryCodes);

  return (
    <PlatformMap
      fittedViewport={fittedViewport}
      markers={markers.filter(hasPosition)}
      routeLines={routeLines}
      highlightedCountryCodes={countryCodes}
      hasLabels={hasLabels}
      {...mapProps}
    />
  );
}
