import { getDistanceKm, hasPosition, projectPosition, unprojectPoint } from '@roamfold/domain/geo';
import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getCoverColors } from '../../styles/mapColors';
import { useTheme } from '../../styles/theme';
import { MapArtwork } from './MapArtwork';
import { interpolateRoute, projectLine } from './routeLines';
import { buildDotPath } from './svgPaths';
import { useOutlines } from './useOutlines';
import { fitPositions, getScreenPoint } from './viewport';

const MIN_SPAN_KM = 260;
const MIN_ROUTE_SPAN_KM = 500;
const MAX_SPAN_KM = 3200;

/** A smaller land mass would hide under its pin, so the cover shows the sea around it. */
const MIN_LAND_DIAGONAL_KM = 70;
const SMALL_ISLAND_SPAN_KM = 1400;

const PADDING_RATIO = 0.2;
const HALO_RADII = [12, 20];

/** Returns the diagonal of the land mass around `place`, so that its shape can be recognized. */
function getLandSpanKm(rings, place) {
  const { x, y } = projectPosition(place);
  const getBoxDistance = ({ minX, minY, maxX, maxY }) =>
    Math.max(0, minX - x, x - maxX) + Math.max(0, minY - y, y - maxY);
  const [ring] = rings
    .filter(({ countryCode }) => countryCode === place.countryCode)
    .sort((a, b) => getBoxDistance(a) - getBoxDistance(b));
  if (!ring) return SMALL_ISLAND_SPAN_KM;
  const diagonalKm = getDistanceKm(
    unprojectPoint({ x: ring.minX, y: ring.minY }),
    unprojectPoint({ x: ring.maxX, y: ring.maxY }),
  );
  if (diagonalKm < MIN_LAND_DIAGONAL_KM) return SMALL_ISLAND_SPAN_KM;
  return Math.min(MAX_SPAN_KM, Math.max(MIN_SPAN_KM, diagonalKm));
}

export const CoverArtwork = memo(function CoverArtwork({ size, places }) {
  const { colors } = useTheme();
  const rings = useOutlines('medium');
  const stops = places.filter(hasPosition);
  const routeLine = interpolateRoute(stops);
  const inset = Math.min(size.width, size.height) * PADDING_RATIO;
  const viewport = fitPositions(routeLine, size, {
    padding: { top: inset, right: inset, bottom: inset, left: inset },
    minSpanKm: stops.length === 1 ? getLandSpanKm(rings, stops[0]) : MIN_ROUTE_SPAN_KM,
  });
  const points = stops.map((stop) => getScreenPoint(viewport, stop));

  return (
    <MapArtwork
      viewport={viewport}
      rings={rings}
      countryCodes={stops.map(({ countryCode }) => countryCode)}
      lines={stops.length > 1 ? [projectLine(routeLine)] : []}
      colors={getCoverColors(stops[0]?.lat ?? 0)}
    >
      {stops.length === 1 &&
        HALO_RADII.map((radius) => (
          <Path key={radius} d={buildDotPath(points, radius)} fill={colors.onImage} opacity={0.2} />
        ))}
      <Path
        d={buildDotPath(points, stops.length === 1 ? 6 : 4)}
        fill={colors.accent}
        stroke={colors.onImage}
        strokeWidth={stops.length === 1 ? 2 : 1.5}
      />
    </MapArtwork>
  );
}, dequal);
