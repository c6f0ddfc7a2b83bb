import { useTheme } from '../../styles/theme';

/** Without a `max`, browsers accept six-digit years. */
const LATEST_DATE = '9999-12-31';

/** `value` and `minDate` are `YYYY-MM-DD` strings. */
export function DateInput({ label, value, onChange, minDate, hasError }) {
  const { colors, fontFamilies, isDark, radii, sizes, spacing } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={hasError}
      value={value ?? ''}
      min={minDate}
      max={LATEST_DATE}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: sizes.control,
        padding: `0 ${spacing.md}px`,
        border: hasError ? `2px solid ${colors.danger}` : `1px solid ${colors.borderStrong}`,
        borderRadius: radii.md,
        outlineColor: colors.primary,
        background: colors.surface,
        color: value ? colors.text : colors.textMuted,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fontFamilies.regular,
        fontSize: 16,
      }}
    />
  );
}
