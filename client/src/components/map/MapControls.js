import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { IconButton } from '../Button';
import { panViewport, zoomViewport } from './viewport';

/** The corner that the controls cover, measured from the top right. */
export const CONTROLS_SIZE = {
  width: sizes.touchTarget + spacing.sm,
  height: 4 * sizes.touchTarget + spacing.sm,
};

const ZOOM_FACTOR = 2;
const PAN_RATIO = 0.35;
const PAN_DIRECTIONS = [
  { label: 'Move west', icon: 'chevron-back', x: 1, y: 0 },
  { label: 'Move north', icon: 'chevron-up', x: 0, y: 1 },
  { label: 'Move south', icon: 'chevron-down', x: 0, y: -1 },
  { label: 'Move east', icon: 'chevron-forward', x: -1, y: 0 },
];

/** The button alternatives to pinching and dragging. `onChange` gets `(viewport) => viewport`. */
export function MapControls({ onChange, onReset }) {
  const styles = useStyles();
  const [isPanMenuOpen, setIsPanMenuOpen] = useState(false);
  const zoomMap = (factor) => onChange((viewport) => zoomViewport(viewport, factor));
  const panMap = ({ x, y }) =>
    onChange((viewport) =>
      panViewport(viewport, x * PAN_RATIO * viewport.width, y * PAN_RATIO * viewport.height),
    );

  return (
    <View style={styles.controls}>
      <View style={styles.group}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomMap(ZOOM_FACTOR)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomMap(1 / ZOOM_FACTOR)} />
        <IconButton icon="scan-outline" label="Show everything" onPress={onReset} />
        <IconButton
          icon="move-outline"
          label="Move the map"
          variant={isPanMenuOpen ? 'secondary' : 'plain'}
          aria-expanded={isPanMenuOpen}
          onPress={() => setIsPanMenuOpen(!isPanMenuOpen)}
        />
      </View>
      {isPanMenuOpen && (
        <View style={[styles.group, styles.panMenu]}>
          {PAN_DIRECTIONS.map(({ label, icon, ...direction }) => (
            <IconButton key={label} icon={icon} label={label} onPress={() => panMap(direction)} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  group: {
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
  panMenu: { flexDirection: 'row' },
}));
