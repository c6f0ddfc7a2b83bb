import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '../components/Dialog';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { NoticeHost } from '../components/Notice';
import { createStyles, ThemeProvider } from '../styles/theme';

const FONTS = { Assistant_400Regular, Assistant_600SemiBold, Assistant_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/** Fonts, theme, gestures, dialogs and notices: everything that needs no service. */
export function AppFrame({ children }) {
  const [hasLoadedFonts, fontError] = useFonts(FONTS);
  const isReady = hasLoadedFonts || Boolean(fontError);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        <ContentColumn>{isReady && children}</ContentColumn>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function ContentColumn({ children }) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <View role="main" style={styles.column}>
        <ErrorBoundary>{children}</ErrorBoundary>
        <NoticeHost />
        <DialogHost />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.backgroundOuter },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
