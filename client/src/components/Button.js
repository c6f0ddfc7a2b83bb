import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  apple: { background: 'appleButton', foreground: 'onAppleButton' },
  header: { background: 'headerControl', foreground: 'onHeader' },
};

/** `accessibilityLabel` replaces `label` for screen readers where `label` alone is ambiguous. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'accent',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text variant={isCompact ? 'label' : 'strong'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[styles.iconButton, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color ?? foreground} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
