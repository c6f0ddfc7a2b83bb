import { View } from 'react-native';
import { createStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `children` are shown beside the box and toggle it too. */
export function Checkbox({ label, isChecked, onChange, children, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, !children && styles.centered, style]}
      {...touchableProps}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  centered: { justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
