import { formatDistance } from '@roamfold/domain/geo';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Text } from '../Text';
import { getScaleBar } from './viewport';

const MAX_BAR_WIDTH = 72;

/** Below this scale Mercator distorts too much across the map for one bar to be true. */
const MIN_SCALE = 3000;

/** The corner that the bar covers, measured from the bottom left. */
export const SCALE_BAR_SIZE = { width: MAX_BAR_WIDTH + spacing.md, height: 30 };

export function ScaleBar({ viewport, colors }) {
  if (viewport.scale < MIN_SCALE) return null;
  const { distanceKm, width } = getScaleBar(viewport, MAX_BAR_WIDTH);
  return (
    <View aria-hidden style={styles.container}>
      <Text variant="caption" allowFontScaling={false} style={{ color: colors.label }}>
        {formatDistance(distanceKm)}
      </Text>
      <View style={[styles.bar, { width, borderColor: colors.label }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, bottom: 10, pointerEvents: 'none' },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0 },
});
