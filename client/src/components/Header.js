import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../styles/theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

/** The navy header of tab screens. Its `actions` use the button variant `header`. */
export function HeroHeader({ title, subtitle, actions, children }) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View>
        <Row>
          <Text
            role="heading"
            variant="page"
            color="onHeader"
            numberOfLines={1}
            style={styles.titles}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {subtitle ? (
          <Text color="onHeaderMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </LinearGradient>
  );
}

/** The header of stacked screens. `subtitle` is a string or an element. */
export function DetailHeader({ title, subtitle, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.detail, { paddingTop: insets.top }]}>
      <StatusBar style="auto" />
      <Row gap="xs" style={styles.detailBar}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <View style={styles.titles}>
          <Text role="heading" variant="section" numberOfLines={1}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="meta" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </Row>
      {children && <View style={styles.detailContent}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: {
    padding: spacing.xl,
    gap: spacing.lg,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
  titles: { flex: 1 },
  detail: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  detailBar: { minHeight: 60, padding: spacing.sm, paddingLeft: spacing.xs },
  detailContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
}));
