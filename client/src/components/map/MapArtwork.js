import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { buildGridPath, buildLandPath, buildRoutePath } from './svgPaths';

const ROUND_STROKE = { strokeLinejoin: 'round', strokeLinecap: 'round' };

/** Draws water, land, highlighted countries and route lines. `children` are SVG elements on top. */
export function MapArtwork({ viewport, rings, countryCodes, lines, colors, children }) {
  const { width, height } = viewport;
  const landPath = useMemo(() => buildLandPath(rings, viewport), [rings, viewport]);
  const highlightPath = useMemo(() => {
    const highlightedCodes = new Set(countryCodes);
    const highlightedRings = rings.filter((ring) => highlightedCodes.has(ring.countryCode));
    return buildLandPath(highlightedRings, viewport);
  }, [rings, countryCodes, viewport]);
  const routeProps = { d: buildRoutePath(lines, viewport), fill: 'none', ...ROUND_STROKE };
  const outlineProps = { stroke: colors.outline, strokeWidth: 0.75, ...ROUND_STROKE };

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} fill={rings.length > 0 ? colors.water : colors.land} />
      <Path d={landPath} fill="none" stroke={colors.shallows} strokeWidth={9} {...ROUND_STROKE} />
      <Path d={landPath} fill={colors.land} {...outlineProps} />
      <Path d={highlightPath} fill={colors.highlight} {...outlineProps} />
      <Path d={buildGridPath(viewport)} fill="none" stroke={colors.grid} />
      <Path stroke={colors.routeCasing} strokeWidth={5.5} {...routeProps} />
      <Path stroke={colors.route} strokeWidth={2.5} strokeDasharray="5 6" {...routeProps} />
      {children}
    </Svg>
  );
}
