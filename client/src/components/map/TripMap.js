import { View } from 'react-native';
import { createStyles } from '../../styles/theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { useMapFrame } from './useMapFrame';

/**
 * A map fitted to its content. Records without coordinates are ignored, and with none it shows the
 * world. `style` sets the size; the buttons of an interactive map need a height of 200 points.
 *
 * @param {string} props.label The accessible name.
 * @param [props.markers] `{ id, lat, lng, label, number?, content? }`. `content` is an element of
 *   38 points, such as a photo. A marker with neither `number` nor `content` is a dot, and one
 *   that `isMinor` is a smaller dot on the outline map only.
 * @param [props.routes] Lists of `{ lat, lng }`, each joined by great circles.
 * @param {string[]} [props.highlightedCountryCodes]
 * @param [props.focusPlaces] Positions to fit instead of the markers and routes.
 * @param {number} [props.minSpanKm] The closest that fitting zooms in.
 * @param {string} [props.selectedMarkerId]
 * @param [props.onMarkerPress] `(marker) => void`
 * @param {boolean} [props.isInteractive] False gives a still preview for a scrolling list.
 * @param {boolean} [props.hasLabels] False omits town names, and so the place index's download.
 */
export function TripMap({ label, isInteractive = true, style, children, ...mapProps }) {
  const styles = useStyles();
  const { renderers, size, handleLayout, error, retry } = useMapFrame();
  const isInert = !isInteractive && !mapProps.onMarkerPress;
  return (
    <View role="group" aria-label={label} style={[styles.frame, style]} onLayout={handleLayout}>
      <View style={[styles.map, isInert && styles.inert]}>
        {renderers && (
          <renderers.FittedMap size={size} isInteractive={isInteractive} {...mapProps} />
        )}
        {error && <Text color="textMuted">The map didn’t load.</Text>}
        {error && !isInert && <Button label="Try again" variant="plain" onPress={retry} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  map: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
}));
