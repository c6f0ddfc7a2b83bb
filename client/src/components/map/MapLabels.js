import { findPlacesInBounds } from '@roamfold/domain/places';
import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { usePlaceIndex } from '../places/usePlaceIndex';
import { Text } from '../Text';
import { layOutLabels } from './overlayLayout';
import { getViewportBounds } from './viewport';

const MAX_CANDIDATE_COUNT = 80;
const QUERY_DELAY_MS = 150;
const DOT_SIZE = 4;

/** Names the best-known places in view, which is all that orients a reader at city scale. */
export function MapLabels({ viewport, colors, ...obstacles }) {
  const { placeIndex } = usePlaceIndex();
  const [settledViewport] = useDebounce(viewport, QUERY_DELAY_MS);
  const places = useMemo(
    () =>
      placeIndex
        ? findPlacesInBounds(placeIndex, getViewportBounds(settledViewport), MAX_CANDIDATE_COUNT)
        : [],
    [placeIndex, settledViewport],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {layOutLabels(places, viewport, obstacles).map(({ place, x, y, box }) => (
        <Fragment key={place.name}>
          <View style={[styles.dot, { left: x, top: y, backgroundColor: colors.label }]} />
          <Text
            variant="caption"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.name, box, { color: colors.label }]}
          >
            {place.name}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
  },
  name: { position: 'absolute', userSelect: 'none' },
});
