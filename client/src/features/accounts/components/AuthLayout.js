import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Logo } from '../../../components/Logo';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles, useTheme } from '../../../styles/theme';

const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function AuthLayout({ title, message, children }) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const hasIllustration = useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.headerStart }} />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.hero}>
          <Row gap="md">
            <Logo size={44} />
            <Text variant="page" color="onHeader">
              Roamfold
            </Text>
          </Row>
          {hasIllustration && (
            <>
              <RouteIllustration />
              <Text variant="strong" color="onHeaderMuted">
                Plan it together. Keep it forever.
              </Text>
            </>
          )}
        </LinearGradient>
        <Stack style={[styles.form, { paddingBottom: insets.bottom + spacing.xxl }]}>
          <Stack gap="xs">
            <Text role="heading" variant="page">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function RouteIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={84} viewBox="0 0 340 84">
      <Path
        d="M12 62C50 62 66 22 112 26S170 72 222 62 280 14 322 18"
        fill="none"
        stroke={colors.logoFold}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.5 8"
      />
      <Circle cx={12} cy={62} r={5} fill={colors.onHeader} />
      <Circle cx={112} cy={26} r={5} fill={colors.onHeader} />
      <Circle cx={222} cy={62} r={5} fill={colors.onHeader} />
      <Circle cx={322} cy={18} r={16} fill={colors.headerControl} />
      <Circle cx={322} cy={18} r={8} fill={colors.accent} />
    </Svg>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: {
    padding: spacing.xxl,
    gap: spacing.md,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
  form: { padding: spacing.xxl },
}));
