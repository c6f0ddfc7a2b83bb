import { View } from 'react-native';
import { createStyles, useTheme } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTION_INSET = 3;
const VARIANTS = {
  surface: {
    track: 'surfaceMuted',
    text: 'primary',
    selected: 'primary',
    selectedText: 'onPrimary',
  },
  header: {
    track: 'headerControl',
    text: 'onHeader',
    selected: 'onHeader',
    selectedText: 'onAccent',
  },
};

/** Tabs within a screen. `options` are `{ value, label, accessory? }`. */
export function SegmentedControl({ label, options, value, onChange, variant = 'surface', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tokens = VARIANTS[variant];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[tokens.track] }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: colors[tokens.selected] }]} />
            )}
            <Text
              variant="label"
              color={isSelected ? tokens.selectedText : tokens.text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
            {option.accessory && <View style={styles.accessory}>{option.accessory}</View>}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs + SELECTION_INSET,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    zIndex: -1,
    inset: SELECTION_INSET,
    borderRadius: radii.md - SELECTION_INSET,
  },
  accessory: { position: 'absolute', top: 5, right: spacing.xs + SELECTION_INSET },
}));
