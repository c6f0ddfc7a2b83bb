import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';
import { darkMapColors, lightMapColors } from '../../styles/mapColors';
import { useTheme } from '../../styles/theme';
import { Touchable } from '../Touchable';
import { MapArtwork } from './MapArtwork';
import { CONTROLS_SIZE, MapControls } from './MapControls';
import { MapLabels } from './MapLabels';
import { MapPin, PIN_LAYOUT } from './MapPin';
import { layOutMarkers } from './overlayLayout';
import { projectLine } from './routeLines';
import { SCALE_BAR_SIZE, ScaleBar } from './ScaleBar';
import { buildDotPath } from './svgPaths';
import { getOutlineResolution, useOutlines } from './useOutlines';
import { panViewport, zoomViewport } from './viewport';

/** The user's zoom and pan last until `fittedViewport` changes. */
function useViewport(fittedViewport) {
  const [adjustment, setAdjustment] = useState({});
  const getViewport = ({ base, viewport }) => (base === fittedViewport ? viewport : fittedViewport);
  return {
    viewport: getViewport(adjustment),
    resetViewport: () => setAdjustment({}),
    changeViewport: (getNextViewport) =>
      setAdjustment((previous) => ({
        base: fittedViewport,
        viewport: getNextViewport(getViewport(previous)),
      })),
  };
}

function createMapGesture(changeViewport) {
  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        changeViewport((viewport) => panViewport(viewport, changeX, changeY)),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        changeViewport((viewport) => zoomViewport(viewport, scaleChange, { x: focalX, y: focalY })),
      ),
  );
}

function PositionedPin({ marker, x, y, isSelected, onPress }) {
  const offset = { left: x - PIN_LAYOUT.anchorX, top: y - PIN_LAYOUT.anchorY };
  const style = [styles.pin, offset, isSelected && styles.selectedPin];
  const pin = <MapPin marker={marker} isSelected={isSelected} />;
  return onPress ? (
    <Touchable label={marker.label} style={style} onPress={() => onPress(marker)}>
      {pin}
    </Touchable>
  ) : (
    <View aria-hidden style={style}>
      {pin}
    </View>
  );
}

/** The map that needs no connection and no key: SVG drawn from the bundled outlines. */
export function OutlineMap({
  fittedViewport,
  markers,
  routeLines,
  highlightedCountryCodes,
  selectedMarkerId,
  onMarkerPress,
  isInteractive,
  hasLabels,
}) {
  const colors = useTheme().isDark ? darkMapColors : lightMapColors;
  const { viewport, changeViewport, resetViewport } = useViewport(fittedViewport);
  const rings = useOutlines(getOutlineResolution(viewport));
  const lines = useMemo(() => routeLines.map(projectLine), [routeLines]);
  const { pins, dots } = layOutMarkers(markers, viewport, selectedMarkerId);
  const reservedBoxes = [
    { ...SCALE_BAR_SIZE, left: 0, top: viewport.height - SCALE_BAR_SIZE.height },
    isInteractive && { ...CONTROLS_SIZE, left: viewport.width - CONTROLS_SIZE.width, top: 0 },
  ].filter(Boolean);

  const layers = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <MapArtwork
        viewport={viewport}
        rings={rings}
        countryCodes={highlightedCountryCodes}
        lines={lines}
        colors={colors}
      >
        <Path
          d={buildDotPath(dots, 4.5)}
          fill={colors.route}
          fillRule="nonzero"
          stroke={colors.routeCasing}
          strokeWidth={1.5}
        />
      </MapArtwork>
      {hasLabels && (
        <MapLabels
          viewport={viewport}
          pins={pins}
          routeLines={routeLines}
          reservedBoxes={reservedBoxes}
          colors={colors}
        />
      )}
      <ScaleBar viewport={viewport} colors={colors} />
      {pins.map((pin) => (
        <PositionedPin
          key={pin.marker.id}
          {...pin}
          isSelected={pin.marker.id === selectedMarkerId}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
  if (!isInteractive) return layers;
  return (
    <>
      <GestureDetector gesture={createMapGesture(changeViewport)}>{layers}</GestureDetector>
      <MapControls onChange={changeViewport} onReset={resetViewport} />
    </>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute' }, selectedPin: { zIndex: 1 } });
