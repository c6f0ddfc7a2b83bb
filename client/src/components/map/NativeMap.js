import { normalizeLongitude } from '@roamfold/domain/geo';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useTheme } from '../../styles/theme';
import { durationsMs } from '../../styles/tokens';
import { MapControls } from './MapControls';
import { MapPin, PIN_LAYOUT } from './MapPin';
import { layOutMarkers } from './overlayLayout';
import { fitBounds, getViewportBounds } from './viewport';

/** Google Maps positions a marker by `anchor`, Apple Maps by `centerOffset`. */
const PIN_ANCHOR = { x: 0.5, y: PIN_LAYOUT.anchorY / PIN_LAYOUT.height };
const PIN_CENTER_OFFSET = { x: 0, y: PIN_LAYOUT.height / 2 - PIN_LAYOUT.anchorY };

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: normalizeLongitude(lng) };
}

function convertToRegion(viewport) {
  const { south, north, west, east } = getViewportBounds(viewport);
  return {
    ...convertToCoordinate({ lat: (south + north) / 2, lng: (west + east) / 2 }),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(359, east - west),
  };
}

function convertToViewport({ latitude, longitude, latitudeDelta, longitudeDelta }, size) {
  // Android reports a negative delta for a region that crosses 180°.
  const halfSpan = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  const bounds = {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - halfSpan,
    east: longitude + halfSpan,
  };
  return fitBounds(bounds, size);
}

/** The platform's street map. Only the markers that do not cover each other are mounted. */
export function NativeMap({
  fittedViewport,
  markers,
  routeLines,
  selectedMarkerId,
  onMarkerPress,
  isInteractive,
}) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [region, setRegion] = useState(null);
  const viewport = region ? convertToViewport(region, fittedViewport) : fittedViewport;
  const showViewport = (nextViewport) =>
    mapRef.current.animateToRegion(convertToRegion(nextViewport), durationsMs.normal);

  useEffect(() => {
    if (isReady) showViewport(fittedViewport);
  }, [isReady, fittedViewport]);

  return (
    <>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(fittedViewport)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(nextRegion) => setRegion(nextRegion)}
      >
        {routeLines.map((positions, lineIndex) => (
          <Polyline
            key={lineIndex}
            geodesic
            coordinates={positions.map(convertToCoordinate)}
            strokeColor={colors.primary}
            strokeWidth={3}
          />
        ))}
        {layOutMarkers(markers, viewport, selectedMarkerId).pins.map(({ marker }) => (
          <Marker
            key={marker.id}
            coordinate={convertToCoordinate(marker)}
            anchor={PIN_ANCHOR}
            centerOffset={PIN_CENTER_OFFSET}
            zIndex={marker.id === selectedMarkerId ? 1 : 0}
            accessibilityLabel={marker.label}
            onPress={() => onMarkerPress?.(marker)}
          >
            <MapPin marker={marker} isSelected={marker.id === selectedMarkerId} />
          </Marker>
        ))}
      </MapView>
      {isInteractive && (
        <MapControls
          onChange={(getNextViewport) => showViewport(getNextViewport(viewport))}
          onReset={() => showViewport(fittedViewport)}
        />
      )}
    </>
  );
}
