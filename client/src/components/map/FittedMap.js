import { hasPosition } from '@roamfold/domain/geo';
import { useMemo } from 'react';
import { CONTROLS_SIZE } from './MapControls';
import { PlatformMap } from './PlatformMap';
import { interpolateRoute } from './routeLines';
import { useEqualValue } from './useEqualValue';
import { fitPositions } from './viewport';

/** Leaves room for a pin above its position, and for the scale bar below. */
const PADDING = { top: 58, right: 32, bottom: 34, left: 32 };
const INTERACTIVE_PADDING = { ...PADDING, right: CONTROLS_SIZE.width + 28 };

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
  const { isInteractive } = mapProps;
  const routeStops = useEqualValue(routes.map(listPositions).filter(({ length }) => length > 1));
  const routeLines = useMemo(() => routeStops.map(interpolateRoute), [routeStops]);
  const positions = useEqualValue(listPositions(focusPlaces ?? markers));
  const shouldFitRoutes = !focusPlaces;
  const fittedViewport = useMemo(
    () =>
      fitPositions(shouldFitRoutes ? positions.concat(...routeLines) : positions, size, {
        padding: isInteractive ? INTERACTIVE_PADDING : PADDING,
        minSpanKm,
      }),
    [positions, routeLines, shouldFitRoutes, size, isInteractive, minSpanKm],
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
