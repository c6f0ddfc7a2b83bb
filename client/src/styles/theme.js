import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { durationsMs, fontFamilies, radii, sizes, spacing, tones, typography } from './tokens';

function createTheme(colors, isDark) {
  const shadows = { floating: { boxShadow: `0 6px 20px ${colors.shadow}` } };
  const tokens = { durationsMs, fontFamilies, radii, sizes, spacing, tones, typography };
  return { ...tokens, colors, shadows, isDark };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);
const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet `buildStyles(theme)`, built once per theme. */
export function createStyles(buildStyles) {
  const styleSheets = new Map();
  function getStyleSheet(theme) {
    if (!styleSheets.has(theme)) styleSheets.set(theme, StyleSheet.create(buildStyles(theme)));
    return styleSheets.get(theme);
  }
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
