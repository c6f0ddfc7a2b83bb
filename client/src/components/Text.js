import { Text as NativeText } from 'react-native';
import { createStyles } from '../styles/theme';

/** `variant` is a typography token and `color` a colour token. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variantStyles[variant], colorStyles[color], align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}

const useVariantStyles = createStyles(({ typography }) => typography);

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
