import { createStyles } from '../../styles/theme';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="meta" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="meta" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** A control that looks like an input and opens a picker. */
export function PickerButton({ label, text, placeholder, icon, hasError, ...touchableProps }) {
  const styles = useInputStyles();
  return (
    <Touchable
      label={text ? `${label}: ${text}` : label}
      style={[styles.box, hasError && styles.invalid]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <Text color={text ? 'text' : 'textMuted'} numberOfLines={1} style={styles.value}>
        {text || placeholder}
      </Text>
    </Touchable>
  );
}

export const useInputStyles = createStyles(({ colors, fontFamilies, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  value: { flex: 1, fontSize: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.sm },
}));
