import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../styles/theme';
import { sizes, spacing } from '../styles/tokens';
import { DetailHeader, HeroHeader } from './Header';

const HEADERS = { hero: HeroHeader, detail: DetailHeader };

/** Returns the bottom padding that keeps a list's last row clear of the home bar and tab bar. */
export function useContentBottomPadding() {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + spacing.xxl + (isInsideTabs ? sizes.tabBar + spacing.md : 0);
}

/** A bar of main actions, fixed below the content. */
export function ScreenFooter({ style, ...viewProps }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

/** `header` is `detail` or `hero`. Without `isScrollable`, `children` fill the screen. */
export function Screen({
  header = 'detail',
  title,
  subtitle,
  actions,
  headerContent,
  footer,
  isScrollable = false,
  children,
}) {
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  const Header = HEADERS[header];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} subtitle={subtitle} actions={actions}>
        {headerContent}
      </Header>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.xl },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
